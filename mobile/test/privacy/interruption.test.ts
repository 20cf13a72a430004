import { isDeepStrictEqual } from 'node:util';

import { listWipeMarkers } from '~/platform/wipeMarkers';
import { checkFollowsNow } from '~/stores/followChecks';
import { createFollow } from '~/stores/follows';
import { getInstallId } from '~/stores/installId';
import { useNetworkStore } from '~/stores/network';
import { sweepPhotoStore } from '~/stores/photos';
import { openStorage } from '~/stores/startup';
import { deleteEverything, sendPendingDeletions } from '~/stores/wipe';

import { instrumentWrites, runInterrupted } from './writeInterruption';
import { BADGER } from '../../../dev/stand-ins/taxa';
import { exportArchive, readDeviceState, restoreArchive } from '../support/archives';
import { LONDON_AREA, seedEntriesWithPhotos, seedUserData } from '../support/userData';

beforeAll(instrumentWrites);

it('restores all or nothing, and loses nothing, when interrupted at any write', async () => {
  await seedUserData();
  const archive = await exportArchive();
  await deleteEverything();
  useNetworkStore.setState({ isOnline: false });
  await seedEntriesWithPhotos([{ taxon: BADGER, photoCount: 1 }]);
  const deviceArchive = await exportArchive();
  const resetDevice = () => deleteEverything().then(() => restoreArchive(deviceArchive));
  await resetDevice();
  const initialState = await readDeviceState();
  await restoreArchive(archive);
  const restoredState = await readDeviceState();
  await resetDevice();

  let writeCount = 0;
  while (await runInterrupted(writeCount, () => restoreArchive(archive))) {
    await sweepPhotoStore();
    const state = await readDeviceState();
    if (!isDeepStrictEqual(state, initialState)) {
      expect(state).toEqual(restoredState);
      await resetDevice();
    }
    writeCount += 1;
  }

  expect(writeCount).toBeGreaterThan(30);
});

it('finishes a wipe at the next launch when interrupted at any write after the first', async () => {
  const emptyState = await readDeviceState();

  let wasInterrupted = true;
  for (let writeCount = 1; wasInterrupted; writeCount++) {
    await sendPendingDeletions();
    useNetworkStore.setState({ isOnline: false });
    await seedEntriesWithPhotos([{ taxon: BADGER, photoCount: 1 }]);
    await createFollow(BADGER, LONDON_AREA);
    await checkFollowsNow();
    const installId = await getInstallId();

    wasInterrupted = await runInterrupted(writeCount, deleteEverything);
    await openStorage();

    expect(await readDeviceState()).toEqual(emptyState);
    expect(await listWipeMarkers()).toEqual([installId]);
  }
});
