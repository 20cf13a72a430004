import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { toCalendarDate } from '~/lib/wallClock';
import { loadEntryForm } from '~/stores/entryForm';
import { loadJob } from '~/stores/jobs';
import { sendDueJobs } from '~/stores/jobSender';
import { setLocationEnabled } from '~/stores/location';
import { usePreferenceStore } from '~/stores/preferences';
import { addCameraPhotoToTray, submitTray } from '~/stores/tray';

import { createGeotaggedImage, createImage, createImageFile } from '../support/images';
import { addTrayPhoto, createQueuedJob } from '../support/jobs';
import { requireValue } from '../support/requireValue';
import { getRequests } from '../support/standIns';

const LONDON = { lat: 51.5, lon: -0.2 };
const readPositionMock = getCurrentPositionAsync as jest.Mock;

function createDatedImage(DateTimeOriginal: string, OffsetTimeOriginal = '+00:00') {
  return createImage().withExif({ IFD2: { DateTimeOriginal, OffsetTimeOriginal } });
}

async function createCameraJob(): Promise<string> {
  await addCameraPhotoToTray(await createImageFile());
  return requireValue(await submitTray());
}

async function getSentPosition() {
  await sendDueJobs();
  return getRequests('identifyPhotos')[0]?.position;
}

beforeEach(() => readPositionMock.mockClear());

describe('the time of a photo', () => {
  it.each(['-11:00', '+14:00'])('is its wall-clock time at the offset %s', async (offset) => {
    const photo = await addTrayPhoto(createDatedImage('2019:05:31 23:30:00', offset));
    expect(photo.takenAt).toBe('2019-05-31T23:30:00');
  });

  it.each(['0000:00:00 00:00:00', '    :  :     :  :  ', '2019:02:31 10:00:00'])(
    'is the present if the EXIF date is "%s"',
    async (exifDate) => {
      const earliestDate = toCalendarDate(new Date());
      const { takenAt } = await addTrayPhoto(createDatedImage(exifDate));
      expect(takenAt >= earliestDate).toBe(true);
    },
  );

  it('becomes the date of the Entry', async () => {
    const jobId = await createQueuedJob(createDatedImage('2019:05:31 23:30:00'));
    expect((await loadEntryForm({ jobId }))?.baseValues.date).toBe('2019-05-31');
  });
});

describe('with location off', () => {
  it('does not read the position of the device', async () => {
    await createCameraJob();
    expect(readPositionMock).not.toHaveBeenCalled();
  });

  it('neither sends nor keeps the position of a library photo', async () => {
    const jobId = await createQueuedJob(createGeotaggedImage(-33.8568, 151.2153));
    expect(await getSentPosition()).toBeNull();
    expect(await loadJob(jobId)).toMatchObject({ position: null, photos: [{ position: null }] });
  });

  it('stays off if the permission is denied', async () => {
    (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });
    await setLocationEnabled(true);
    expect(usePreferenceStore.getState().locationEnabled).toBe(false);
  });
});

describe('with location on', () => {
  beforeEach(() => setLocationEnabled(true));

  it('stores only the rounded position of a camera photo', async () => {
    expect(await loadJob(await createCameraJob())).toMatchObject({
      position: LONDON,
      photos: [{ position: LONDON }],
    });
  });

  it('reads the position when the photo is taken, not when it is sent', async () => {
    await createCameraJob();
    readPositionMock.mockClear();
    expect(await getSentPosition()).toEqual(LONDON);
    expect(readPositionMock).not.toHaveBeenCalled();
  });

  it('waits for a position that is still being read when the tray is submitted', async () => {
    const addition = addCameraPhotoToTray(await createImageFile());
    await Promise.all([submitTray(), addition]);
    expect(await getSentPosition()).toEqual(LONDON);
  });

  it('sends a camera photo without a position if the device has no fix', async () => {
    readPositionMock.mockRejectedValueOnce(new Error('Location is unavailable'));
    await createCameraJob();
    expect(await getSentPosition()).toBeNull();
  });

  it('sends the rounded GPS position of a library photo', async () => {
    await createQueuedJob(createGeotaggedImage(-33.8568, 151.2153));
    expect(await getSentPosition()).toEqual({ lat: -33.9, lon: 151.2 });
  });

  it('does not give a library photo the position of the device', async () => {
    await createQueuedJob();
    expect(await getSentPosition()).toBeNull();
  });

  it('treats the GPS position 0, 0 as missing', async () => {
    await createQueuedJob(createGeotaggedImage(0, 0));
    expect(await getSentPosition()).toBeNull();
  });

  it('strips queued Jobs permanently when it is turned off', async () => {
    await createCameraJob();
    await setLocationEnabled(false);
    await setLocationEnabled(true);
    expect(await getSentPosition()).toBeNull();
  });

  it('sends no position after the permission has been revoked', async () => {
    await createCameraJob();
    (getForegroundPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });
    expect(await getSentPosition()).toBeNull();
  });
});
