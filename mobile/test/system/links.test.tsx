import { act, renderAsync, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as QuickActions from 'expo-quick-actions';

import { App } from '~/App';

import { openSystemLink } from './linking';
import { seedEntries } from '../../../dev/app/seedEntries';
import { GREY_HERON, RED_FOX } from '../../../dev/stand-ins/taxa';
import { readDeviceState } from '../support/archives';
import { requireValue } from '../support/requireValue';

jest.mock('expo-linking', () => jest.requireActual('./linking'));

const IDENTIFY_TEXT = 'What did you see?';
const BADGES_TEXT = 'First find';
const BADGES_URL = 'spoorbook://badges';

const NOTIFICATION_RESPONSE = {
  notification: { request: { content: { data: { url: BADGES_URL } } } },
} as Notifications.NotificationResponse;

const QUICK_ACTION = { id: 'dex', title: 'Show my Dex', params: { url: 'spoorbook://dex' } };

async function launchOnIdentify(): Promise<void> {
  await renderAsync(<App />);
  await screen.findByText(IDENTIFY_TEXT);
}

afterEach(() => Object.assign(QuickActions, { initial: undefined }));

it('opens a link while the app is running', async () => {
  await launchOnIdentify();
  act(() => openSystemLink(BADGES_URL));
  expect(await screen.findByText(BADGES_TEXT)).toBeOnTheScreen();
});

it('opens the link of the notification that launched the app', async () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(NOTIFICATION_RESPONSE);
  await renderAsync(<App />);
  expect(await screen.findByText(BADGES_TEXT)).toBeOnTheScreen();
});

it('opens the link of a notification while the app is running', async () => {
  await launchOnIdentify();
  const { lastCall } = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock;
  act(() => requireValue(lastCall)[0](NOTIFICATION_RESPONSE));
  expect(await screen.findByText(BADGES_TEXT)).toBeOnTheScreen();
});

it('opens the quick action that launched the app', async () => {
  Object.assign(QuickActions, { initial: QUICK_ACTION });
  await renderAsync(<App />);
  expect(await screen.findByText(/^No animals yet/)).toBeOnTheScreen();
});

it('opens a quick action while the app is running', async () => {
  await launchOnIdentify();
  act(() => requireValue(jest.mocked(QuickActions.addListener).mock.lastCall)[0](QUICK_ACTION));
  expect(await screen.findByText(/^No animals yet/)).toBeOnTheScreen();
});

it('does not replay a link when the app is mounted again', async () => {
  openSystemLink(BADGES_URL);
  const { unmountAsync } = await renderAsync(<App />);
  await screen.findByText(BADGES_TEXT);
  await unmountAsync();

  await launchOnIdentify();
  expect(screen.queryByText(BADGES_TEXT)).toBeNull();
});

it('replaces the open entry with the linked one', async () => {
  const [foxId, heronId] = await seedEntries([
    { taxon: RED_FOX, note: 'In the garden' },
    { taxon: GREY_HERON, note: 'By the canal' },
  ]);
  openSystemLink(`spoorbook://entry/${foxId}`);
  await renderAsync(<App />);
  await screen.findByText('In the garden');

  act(() => openSystemLink(`spoorbook://entry/${heronId}`));
  expect(await screen.findByText('By the canal')).toBeOnTheScreen();
});

it.each([
  'no-such-screen',
  'entry',
  'entry/%E0%A4%A',
  'species/red fox',
  'edit-entry?entryId=a&entryId=b',
])('opens Identify for the malformed link spoorbook://%s', async (path) => {
  openSystemLink(`spoorbook://${path}`);
  await renderAsync(<App />);
  expect(await screen.findByText(IDENTIFY_TEXT)).toBeOnTheScreen();
});

it.each([
  ['entry', 'This sighting isn’t here'],
  ['follow', 'This follow is gone'],
  ['result', 'This identification is no longer here'],
])('explains a link to a missing %s', async (path, expectedText) => {
  openSystemLink(`spoorbook://${path}/missing`);
  await renderAsync(<App />);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('changes no data for links that carry commands', async () => {
  const [entryId] = await seedEntries([{ taxon: RED_FOX, note: 'In the garden' }]);
  await launchOnIdentify();
  const readState = () => readDeviceState(['settings']);
  const expectedState = await act(readState);

  act(() => openSystemLink(`spoorbook://edit-entry?entryId=${entryId}&note=changed&save=true`));
  await screen.findByDisplayValue('In the garden');
  act(() => openSystemLink('spoorbook://privacy?action=delete&confirmation=DELETE'));
  await screen.findByRole('button', { name: 'Export all' });

  expect(await act(readState)).toEqual(expectedState);
});
