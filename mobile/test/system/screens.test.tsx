import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '~/App';
import { linking } from '~/navigation/linking';
import { loadEntriesUnderTaxon } from '~/stores/dex';
import { loadFollows } from '~/stores/follows';
import { loadJobSummaries } from '~/stores/jobs';
import { sendDueJobs } from '~/stores/jobSender';
import { saveLastArea } from '~/stores/lastArea';
import { loadNotebook } from '~/stores/notebook';
import { loadTrayPhotos } from '~/stores/tray';

import { openSystemLink } from './linking';
import { RED_FOX } from '../../../dev/stand-ins/taxa';
import { LONDON_AREA, seedUserData } from '../support/userData';

jest.mock('expo-linking', () => jest.requireActual('./linking'));

/** For each screen: its link, and text that it shows once its data has loaded. */
const SCREEN_CASES: [name: string, path: string, expectedText: RegExp][] = [
  ['Identify', 'identify', /^1 of 5 photos/],
  ['Explore', 'explore', /^Red Fox$/],
  ['Dex', 'dex', /^Grey Heron$/],
  ['More', 'more', /^Privacy centre$/],
  ['About', 'about', /Natural Earth/],
  ['Ask', 'species/:taxonId/ask', /^What does it eat\?$/],
  ['Badges', 'badges', /^Week streak$/],
  ['Crop', 'crop/:photoId', /^Use crop$/],
  ['Entry', 'entry/:entryId', /^Vixen with cubs/],
  ['EntryEdit', 'edit-entry?entryId=:entryId', /^Red Fox$/],
  ['FollowCreate', 'species/:taxonId/follow', /Red Fox/],
  ['FollowRecords', 'follow/:followId', /^Red Fox$/],
  ['Follows', 'follows', /^Red Fox$/],
  ['Notebook', 'notebook', /^Dawn walk$/],
  ['NotebookPage', 'notebook/page?pageId=:pageId', /^Grey Heron$/],
  ['Privacy', 'privacy', /^Export all$/],
  ['Queue', 'queue', /^Red Fox, 100%$/],
  ['Result', 'result/:jobId', /^100%$/],
  ['Settings', 'settings', /^Notifications$/],
  ['Simulator', 'simulator', /Simulation only/],
  ['Species', 'species/:taxonId', /Least Concern/],
  ['SpeciesSearch', 'species', /^Search by name$/],
];

async function loadParameters(): Promise<Record<string, string | undefined>> {
  return {
    entryId: (await loadEntriesUnderTaxon(RED_FOX.id))[0]?.id,
    followId: (await loadFollows())[0]?.id,
    jobId: (await loadJobSummaries()).find((job) => job.status === 'done')?.id,
    pageId: (await loadNotebook()).pages[0]?.id,
    photoId: (await loadTrayPhotos())[0]?.id,
    taxonId: RED_FOX.id,
  };
}

it('has a case for every stack screen', () => {
  const { Tabs, ...stackScreens } = linking.config?.screens ?? {};
  expect(SCREEN_CASES.map(([name]) => name)).toEqual(
    expect.arrayContaining(Object.keys(stackScreens)),
  );
});

it.each(SCREEN_CASES)('renders %s from spoorbook://%s', async (_name, path, expectedText) => {
  await seedUserData();
  await saveLastArea(LONDON_AREA);
  const parameters = await loadParameters();
  // Otherwise the app would still be sending the seeded job when the test ends.
  await sendDueJobs();
  openSystemLink(`spoorbook://${path.replace(/:(\w+)/, (_match, name) => parameters[name] ?? '')}`);

  await renderAsync(<App />);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(screen.queryByText(/^Something went wrong/)).toBeNull();
});
