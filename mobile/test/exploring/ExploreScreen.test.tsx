import { fireEvent, screen } from '@testing-library/react-native';

import { readCoarsePosition } from '~/platform/location';
import { loadLastArea, saveLastArea } from '~/stores/lastArea';
import { updatePreferences } from '~/stores/preferences';

import { renderRoute } from './renderRoute';
import { seedEntries } from '../../../dev/app/seedEntries';
import { RED_FOX } from '../../../dev/stand-ins/taxa';
import { getRequests, setScenario } from '../support/standIns';

jest.mock('~/platform/location', () => ({
  hasLocationPermission: async () => true,
  readCoarsePosition: jest.fn(async () => ({ lat: 55.9, lon: -3.2 })),
}));

const LONDON_AREA = { centre: { lat: 51.5, lon: -0.2 }, radiusKm: 50 };

async function renderLondon(): Promise<void> {
  await saveLastArea(LONDON_AREA);
  renderRoute('Explore');
}

beforeEach(() => jest.mocked(readCoarsePosition).mockClear());

it('does not read the device position when location is off', async () => {
  renderRoute('Explore');

  expect(await screen.findByRole('button', { name: 'Choose an area' })).toBeOnTheScreen();
  expect(readCoarsePosition).not.toHaveBeenCalled();
});

it('starts from the device position and the current month when location is on', async () => {
  await updatePreferences({ locationEnabled: true });
  renderRoute('Explore');
  await screen.findByText('Red Fox');

  expect(getRequests('exploreArea')).toEqual([
    { lat: 55.9, lon: -3.2, radiusKm: 50, month: new Date().getMonth() + 1 },
  ]);
});

it('rounds a typed centre before it is stored or sent', async () => {
  renderRoute('Explore');

  fireEvent.press(await screen.findByRole('button', { name: 'Choose an area' }));
  fireEvent.changeText(screen.getByLabelText('Latitude'), '51,5237');
  fireEvent.changeText(screen.getByLabelText('Longitude'), '-0.1585');
  fireEvent.press(screen.getByRole('button', { name: 'Explore this area' }));
  await screen.findByText('Red Fox');

  expect(await loadLastArea()).toEqual(LONDON_AREA);
  expect(getRequests('exploreArea')).toMatchObject([LONDON_AREA.centre]);
});

it('marks the species that are not in the Dex', async () => {
  await seedEntries([{ taxon: RED_FOX }]);
  await renderLondon();
  await screen.findAllByText('Not in Dex');

  expect(screen.getByRole('button', { name: /Grey Heron/ })).toHaveTextContent(/Not in Dex/);
  expect(screen.getByRole('button', { name: /Red Fox/ })).not.toHaveTextContent(/Not in Dex/);
});

it('filters the list by group', async () => {
  await renderLondon();

  fireEvent.press(await screen.findByRole('radio', { name: 'Birds' }));

  expect(await screen.findByText('Grey Heron')).toBeOnTheScreen();
  expect(screen.queryByText('Red Fox')).toBeNull();
});

it('requests the selected group from the backend', async () => {
  await renderLondon();

  fireEvent.press(await screen.findByRole('radio', { name: 'Birds' }));
  await screen.findByText('Grey Heron');

  expect(getRequests('exploreArea').at(-1)).toMatchObject({ group: 'birds' });
});

it('explains a group without records', async () => {
  await renderLondon();

  fireEvent.press(await screen.findByRole('radio', { name: 'Fish' }));

  expect(await screen.findByText(/No records of this group/)).toBeOnTheScreen();
});

it.each([
  [
    'a truncated list',
    { taxa: [{ taxon: RED_FOX, recordCount: 9 }], taxonCount: 1500 },
    /most recorded of 1,500/,
  ],
  ['a month without records', {}, /none dated in this month/],
  ['an area without records', { hasAreaRecords: false }, /holds no published records/],
])('explains %s', async (_description, overrides, expectedText) => {
  const response = { taxa: [], taxonCount: 0, hasAreaRecords: true, credits: [], ...overrides };
  setScenario({ exploreArea: { response } });
  await renderLondon();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
