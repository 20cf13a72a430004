import { BackgroundTaskResult } from 'expo-background-task';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { defineBackgroundTask } from '~/platform/backgroundTask';
import * as sqlite from '~/platform/sqlite';
import { createWipeMarker, listWipeMarkers } from '~/platform/wipeMarkers';
import { syncInBackground } from '~/stores/backgroundSync';
import { createFollow } from '~/stores/follows';
import { loadJob } from '~/stores/jobs';
import { updatePreferences, usePreferenceStore } from '~/stores/preferences';

import { createIdentifyResponse } from '../../../dev/stand-ins/identifyApi';
import { COYOTE, GREY_WOLF, RED_FOX } from '../../../dev/stand-ins/taxa';
import { createQueuedJob } from '../support/jobs';
import { requireValue } from '../support/requireValue';
import { getRequests, setScenario } from '../support/standIns';
import { LONDON_AREA } from '../support/userData';

/** Runs the task as the system does after a cold start, when no preference has been loaded. */
function runBackgroundTask() {
  usePreferenceStore.setState(usePreferenceStore.getInitialState());
  defineBackgroundTask(syncInBackground);
  const [taskName, executeTask] = requireValue(jest.mocked(defineTask).mock.lastCall);
  return executeTask({ data: undefined, error: null, executionInfo: { eventId: '1', taskName } });
}

function getNotifications() {
  return jest.mocked(scheduleNotificationAsync).mock.calls.map(([request]) => request.content);
}

beforeEach(() => jest.clearAllMocks());

it('sends a queued job', async () => {
  const jobId = await createQueuedJob();

  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success);
  expect(await loadJob(jobId)).toMatchObject({ status: 'done' });
});

it('notifies once that a result is ready', async () => {
  await updatePreferences({ notificationsEnabled: true });
  const jobId = await createQueuedJob();

  await runBackgroundTask();
  await runBackgroundTask();

  expect(getNotifications()).toEqual([
    {
      title: 'Your result is ready',
      body: 'Best match: Red Fox, 82%',
      data: { url: `spoorbook://result/${jobId}` },
    },
  ]);
});

it('names no species in the notification of an unsure result', async () => {
  const response = createIdentifyResponse([
    [RED_FOX, 0.35],
    [COYOTE, 0.3],
    [GREY_WOLF, 0.25],
  ]);
  setScenario({ identifyPhotos: { response } });
  await updatePreferences({ notificationsEnabled: true });
  await createQueuedJob();

  await runBackgroundTask();

  expect(getNotifications()).toMatchObject([{ body: 'Not sure of species. Family: Canidae, 90%' }]);
});

it('does not notify when notifications are off', async () => {
  await createQueuedJob();

  await runBackgroundTask();

  expect(getNotifications()).toEqual([]);
});

it('checks follows only when the check is due', async () => {
  await createFollow(RED_FOX, LONDON_AREA);

  await runBackgroundTask();
  await runBackgroundTask();

  expect(getRequests('getUpdates')).toHaveLength(1);
});

it('completes the backend deletion of an earlier wipe', async () => {
  await createWipeMarker(crypto.randomUUID());

  await runBackgroundTask();

  expect(getRequests('deleteAllFollows')).toHaveLength(1);
  expect(await listWipeMarkers()).toEqual([]);
});

it('reports a failure when storage cannot be opened', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.spyOn(sqlite, 'openSqliteConnection').mockRejectedValueOnce(new Error('disk I/O error'));

  expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed);
});
