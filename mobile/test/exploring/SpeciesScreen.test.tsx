import { act, fireEvent, screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { writeDatabase } from '~/db/database';
import { saveFetchedTaxon } from '~/db/facts';
import { useNetworkStore } from '~/stores/network';
import { loadAllRecords } from '~/stores/records';

import { renderRoute } from './renderRoute';
import { seedEntries } from '../../../dev/app/seedEntries';
import { RED_FOX_FACTS } from '../../../dev/stand-ins/facts';
import { getSampleRecords } from '../../../dev/stand-ins/records';
import { COYOTE, RED_FOX, VULPES } from '../../../dev/stand-ins/taxa';
import { setScenario } from '../support/standIns';

const SERVER_FAILURE = { reason: 'http', status: 500, message: 'Internal error' } as const;

function renderRedFox(): void {
  renderRoute('Species', { taxonId: RED_FOX.id });
}

function cacheRedFox(): Promise<void> {
  const fetchedAt = subDays(new Date(), 3).toISOString();
  return writeDatabase((db) =>
    saveFetchedTaxon(db, { taxon: RED_FOX, facts: RED_FOX_FACTS, fetchedAt }),
  );
}

describe('facts', () => {
  it('labels a record lifespan as a record', async () => {
    renderRedFox();

    expect(await screen.findByLabelText('Size, weight and lifespan')).toHaveTextContent(
      /Longest recorded life21.3 yearsNot typical/,
    );
  });

  it('shows a source and licence for every Fact', async () => {
    renderRedFox();

    expect(await screen.findAllByText('Sample trait table · CC0 1.0')).toHaveLength(
      RED_FOX_FACTS.length,
    );
  });

  it('shows only the first figure of a topic', async () => {
    const weight = RED_FOX_FACTS.find(({ topic }) => topic === 'adultWeight');
    const facts = [weight, { ...weight, id: 'second', value: '7000' }];
    setScenario({ getTaxon: { response: { taxon: RED_FOX, facts } } });
    renderRedFox();

    expect(await screen.findByText('5.48 kg')).toBeOnTheScreen();
    expect(screen.queryByText('7 kg')).toBeNull();
  });

  it('says why a section is empty', async () => {
    renderRoute('Species', { taxonId: COYOTE.id });

    expect(await screen.findByText(/holds no published records/)).toBeOnTheScreen();
    expect(screen.getByText(/publish no size, weight or lifespan/)).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('opens a higher taxon from the classification', async () => {
    renderRedFox();

    fireEvent.press(await screen.findByText('Canidae'));

    expect(await screen.findByText(/published for single species/)).toBeOnTheScreen();
  });

  it('opens a species from name search', async () => {
    renderRoute('SpeciesSearch');

    fireEvent.changeText(screen.getByRole('searchbox'), 'red fox');
    fireEvent.press(await screen.findByText('Red Fox'));

    expect(await screen.findByText('5.48 kg')).toBeOnTheScreen();
  });

  it('lists a sighting of a species on the page of its genus', async () => {
    await seedEntries([{ taxon: RED_FOX, placeName: 'Back garden' }]);
    renderRoute('Species', { taxonId: VULPES.id });

    expect(await screen.findByText(/Back garden/)).toBeOnTheScreen();
  });
});

describe('records', () => {
  it('filters by month and year', async () => {
    renderRedFox();

    fireEvent.press(await screen.findByLabelText('May'));
    fireEvent.changeText(screen.getByDisplayValue('2020'), '2022');

    expect(await screen.findByText('30 of 936 records')).toBeOnTheScreen();
  });

  it('says that the map is unfiltered when a filter request fails', async () => {
    renderRedFox();
    const mayChip = await screen.findByLabelText('May');

    setScenario({ getRecords: { failure: SERVER_FAILURE } });
    fireEvent.press(mayChip);

    expect(await screen.findByText(/the map shows all records/)).toBeOnTheScreen();
  });

  it('says when the backend has coarsened the map', async () => {
    setScenario({
      getRecords: { response: { ...getSampleRecords(RED_FOX.id, {}), cellSizeDegrees: 0.4 } },
    });
    renderRedFox();

    expect(await screen.findByText(/grouped about every 44 km/)).toBeOnTheScreen();
  });
});

describe('cache', () => {
  it('shows the cached Facts with their age when offline', async () => {
    await cacheRedFox();
    useNetworkStore.setState({ isOnline: false });
    renderRedFox();

    expect(
      await screen.findByText('You’re offline. This page was saved 3 days ago.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('5.48 kg')).toBeOnTheScreen();
  });

  it('shows the cached records when offline', async () => {
    await cacheRedFox();
    await loadAllRecords(RED_FOX.id, new AbortController().signal);
    useNetworkStore.setState({ isOnline: false });
    renderRedFox();

    expect(await screen.findByText('936 records')).toBeOnTheScreen();
  });

  it('names a failing backend as the reason for the cached copy', async () => {
    await cacheRedFox();
    setScenario({ getTaxon: { failure: SERVER_FAILURE } });
    renderRedFox();

    expect(
      await screen.findByText(/Spoorbook isn’t answering. This page was saved/),
    ).toBeOnTheScreen();
  });

  it('shows the cached Facts while a request is pending', async () => {
    await cacheRedFox();
    setScenario({ getTaxon: { delayMs: 600_000 } });
    renderRedFox();

    expect(await screen.findByText('5.48 kg')).toBeOnTheScreen();
  });

  it('replaces the cached copy when the device reconnects', async () => {
    await cacheRedFox();
    useNetworkStore.setState({ isOnline: false });
    setScenario({ getTaxon: { response: { taxon: RED_FOX, facts: [] } } });
    renderRedFox();
    await screen.findByText(/This page was saved/);

    act(() => useNetworkStore.setState({ isOnline: true }));

    expect(await screen.findByText(/publish no size, weight or lifespan/)).toBeOnTheScreen();
  });

  it('offers a retry when offline with no cached copy', async () => {
    useNetworkStore.setState({ isOnline: false });
    renderRedFox();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
