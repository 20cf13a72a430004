import { waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { dismissAllNotificationsAsync } from 'expo-notifications';
import { shareAsync } from 'expo-sharing';

import { listWipeMarkers } from '~/platform/wipeMarkers';
import { getApiClients } from '~/stores/apiClients';
import { DATA_TOPICS, subscribeToChanges } from '~/stores/changes';
import { exportAll } from '~/stores/exportAll';
import { checkFollowsNow } from '~/stores/followChecks';
import { createFollow, deleteFollow, loadFollows } from '~/stores/follows';
import { getInstallId } from '~/stores/installId';
import { sendDueJobs } from '~/stores/jobSender';
import { useNetworkStore } from '~/stores/network';
import { usePreferenceStore } from '~/stores/preferences';
import { openStorage } from '~/stores/startup';
import { useToastStore } from '~/stores/toast';
import {
  deleteEverything,
  sendPendingDeletions,
  startPrivacyServices,
  useWipeStore,
} from '~/stores/wipe';

import { RED_FOX } from '../../../dev/stand-ins/taxa';
import { exportArchive, readDeviceState, restoreArchive } from '../support/archives';
import { createImageFile } from '../support/images';
import { getRequests, setScenario, transport } from '../support/standIns';
import { LONDON_AREA, seedEntriesWithPhotos, seedUserData } from '../support/userData';

const NETWORK_FAILURE = { failure: { reason: 'network', message: 'Network Error' } } as const;

let emptyState: Awaited<ReturnType<typeof readDeviceState>>;

beforeEach(async () => {
  await sendPendingDeletions();
  transport.requestLog.length = 0;
  jest.clearAllMocks();
  emptyState = await readDeviceState();
});

function waitForStatus(status: string): Promise<void> {
  return waitFor(() => expect(useWipeStore.getState().status).toBe(status), { timeout: 10_000 });
}

describe('on the device', () => {
  beforeEach(seedUserData);

  it('deletes every row and photo', async () => {
    await deleteEverything();

    expect(await readDeviceState()).toEqual(emptyState);
  });

  it('deletes exports and cached files', async () => {
    await exportAll();
    await createImageFile();

    await deleteEverything();

    expect(Paths.cache.list()).toEqual([]);
  });

  it('dismisses notifications', async () => {
    await deleteEverything();

    expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it('resets the preferences in memory', async () => {
    await deleteEverything();

    expect(usePreferenceStore.getState()).toEqual(usePreferenceStore.getInitialState());
  });

  it('publishes every topic', async () => {
    const listener = jest.fn();
    const unsubscribeFunctions = DATA_TOPICS.map((topic) => subscribeToChanges([topic], listener));

    await deleteEverything();

    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    expect(listener).toHaveBeenCalledTimes(DATA_TOPICS.length);
  });

  it('drops a pending Undo', async () => {
    await deleteFollow((await loadFollows())[0]?.id ?? '');

    await deleteEverything();

    expect(useToastStore.getState().toast).toBeNull();
  });

  it.each([
    ['identifyPhotos', sendDueJobs],
    ['getUpdates', checkFollowsNow],
  ] as const)('stores nothing from a %s request in flight', async (operation, startWork) => {
    transport.requestLog.length = 0;
    setScenario({ [operation]: { delayMs: 60_000 } });
    const work = startWork();
    await waitFor(() => expect(getRequests(operation)).toHaveLength(1), { timeout: 10_000 });

    await deleteEverything();
    await work;

    expect(await readDeviceState()).toEqual(emptyState);
  });

  it('cancels an export in flight', async () => {
    await Promise.all([exportAll(), deleteEverything()]);

    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('cancels a restore in flight', async () => {
    const archive = await exportArchive();
    await deleteEverything();

    await Promise.all([restoreArchive(archive), deleteEverything()]);

    expect(await readDeviceState()).toEqual(emptyState);
  });
});

it('keeps data saved after a failed wipe when the next launch finishes it', async () => {
  jest.mocked(dismissAllNotificationsAsync).mockRejectedValueOnce(new Error('Unavailable'));
  await expect(deleteEverything()).rejects.toThrow('Unavailable');
  await seedEntriesWithPhotos([{ taxon: RED_FOX, photoCount: 1 }]);
  const expectedState = await readDeviceState();

  await openStorage();

  expect(await readDeviceState()).toEqual(expectedState);
  expect(await listWipeMarkers()).toEqual([]);
});

describe('on the backend', () => {
  it('deletes the rows of the old install ID, then forgets that ID', async () => {
    await seedUserData();
    const oldInstallId = await getInstallId();

    await deleteEverything();
    await waitForStatus('done');

    expect(getRequests('deleteAllFollows')).toEqual([{ installId: oldInstallId }]);
    expect(await listWipeMarkers()).toEqual([]);
    expect(await getInstallId()).not.toBe(oldInstallId);
  });

  it('sends nothing for an install that never sent a follow', async () => {
    await seedEntriesWithPhotos([{ taxon: RED_FOX }]);
    await getInstallId();

    await deleteEverything();

    expect(useWipeStore.getState().status).toBe('done');
    expect(transport.requestLog).toEqual([]);
  });

  it('stays pending across a restart while the backend is unreachable', async () => {
    await seedUserData();
    setScenario({ deleteAllFollows: NETWORK_FAILURE });
    await deleteEverything();
    await expect(sendPendingDeletions()).rejects.toThrow('Network Error');

    useWipeStore.setState(useWipeStore.getInitialState());
    await openStorage();

    expect(useWipeStore.getState().status).toBe('pending');
  });

  it('sends the deletions of two offline wipes on reconnection', async () => {
    const installIds: string[] = [];
    useNetworkStore.setState({ isOnline: false });
    for (let wipeIndex = 0; wipeIndex < 2; wipeIndex++) {
      await seedUserData();
      installIds.push(await getInstallId());
      await deleteEverything();
    }
    const stopServices = startPrivacyServices();

    useNetworkStore.setState({ isOnline: true });
    await waitForStatus('done').finally(stopServices);

    expect(getRequests('deleteAllFollows')).toEqual(installIds.map((installId) => ({ installId })));
  });

  it('waits for a follow in flight before it deletes', async () => {
    let finishPut = () => {};
    const putFollow = jest
      .spyOn(getApiClients().follow, 'putFollow')
      .mockReturnValue(new Promise((resolve) => (finishPut = resolve)));
    await createFollow(RED_FOX, LONDON_AREA);
    await waitFor(() => expect(putFollow).toHaveBeenCalled());

    await deleteEverything();
    await readDeviceState();
    expect(getRequests('deleteAllFollows')).toHaveLength(0);
    finishPut();

    await waitForStatus('done');
    expect(getRequests('deleteAllFollows')).toHaveLength(1);
  });
});
