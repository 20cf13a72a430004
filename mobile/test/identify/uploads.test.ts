import { File, Paths } from 'expo-file-system';

import { type CroppedPhoto, getPhotoFileName } from '~/lib/photo';
import { getImageUri } from '~/platform/imageFiles';
import { deletePhotoFile } from '~/platform/photoFiles';
import { loadJob } from '~/stores/jobs';
import { sendDueJobs } from '~/stores/jobSender';
import { submitTray } from '~/stores/tray';
import { withUploadParts } from '~/stores/uploads';

import { createGeotaggedImage, createImage, sharp } from '../support/images';
import { addTrayPhoto, createQueuedJob } from '../support/jobs';
import { requireValue } from '../support/requireValue';
import { getRequests } from '../support/standIns';

async function getUploadMetadata(image = createImage(), crop: CroppedPhoto['crop'] = null) {
  const photo = await addTrayPhoto(image);
  return withUploadParts([{ ...photo, crop }], async ([part]) =>
    sharp(Buffer.from(await new File(getImageUri(requireValue(part))).bytes())).metadata(),
  );
}

it('is a JPEG of at most 1024 px', async () => {
  expect(await getUploadMetadata(createImage(1200, 1600).png())).toMatchObject({
    format: 'jpeg',
    width: 768,
    height: 1024,
  });
});

it('does not enlarge a small photo', async () => {
  expect(await getUploadMetadata(createImage(320, 240))).toMatchObject({ width: 320, height: 240 });
});

it('applies the crop before the downscale', async () => {
  const crop = { x: 1100, y: 0, width: 900, height: 900 };
  expect(await getUploadMetadata(createImage(2048, 1024), crop)).toMatchObject({
    width: 900,
    height: 900,
  });
});

it('has no metadata, not even that of the encoder', async () => {
  const { exif, icc, xmp, iptc } = await getUploadMetadata(createGeotaggedImage(51.5237, -0.1585));
  expect({ exif, icc, xmp, iptc }).toEqual({});
});

it('leaves no file in the cache after it is sent', async () => {
  await createQueuedJob();
  await sendDueJobs();
  expect(Paths.cache.list()).toEqual([]);
});

it('omits a photo whose file is missing', async () => {
  await deletePhotoFile(getPhotoFileName((await addTrayPhoto()).id, 'full'));
  await createQueuedJob();
  await sendDueJobs();
  expect(getRequests('identifyPhotos')[0]?.photos).toHaveLength(1);
});

it('fails a Job whose files are all missing', async () => {
  await deletePhotoFile(getPhotoFileName((await addTrayPhoto()).id, 'full'));
  const jobId = await submitTray();
  await sendDueJobs();
  expect(await loadJob(requireValue(jobId))).toMatchObject({
    status: 'failed',
    errorCode: 'photoUnreadable',
  });
});
