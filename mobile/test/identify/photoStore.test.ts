import { File, Paths } from 'expo-file-system';

import { writeDatabase } from '~/db/database';
import { insertPhoto } from '~/db/photos';
import { appendTrayPhoto } from '~/db/tray';
import { readImageMetadata } from '~/lib/imageMetadata';
import { getPhotoFileName } from '~/lib/photo';
import { listPhotoFileNames, readPhotoFile, writePhotoFile } from '~/platform/photoFiles';
import { describeRejections } from '~/stores/imageChecks';
import { loadJob } from '~/stores/jobs';
import { importPhotos, releasePhotos, sweepPhotoStore, withPhotoStoreLock } from '~/stores/photos';
import { dismissToast, pressToastAction } from '~/stores/toast';
import {
  addFilesToTray,
  loadTrayPhotos,
  removeTrayPhoto,
  returnJobToTray,
  submitTray,
} from '~/stores/tray';
import { abortWorkInFlight } from '~/stores/wipeSignal';

import { createGeotaggedImage, createImage, createImageFile, sharp } from '../support/images';
import { addTrayPhoto, createQueuedJob, waitUntil } from '../support/jobs';
import { requireValue } from '../support/requireValue';

const PDF = Buffer.from('%PDF-1.7\n1 0 obj\n<<>>\nendobj\n');
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

function createImageFiles(count: number) {
  return Promise.all(Array.from({ length: count }, () => createImageFile()));
}

async function getRejectionMessage(...fileParameters: Parameters<typeof createImageFile>) {
  const { rejections } = await addFilesToTray([await createImageFile(...fileParameters)]);
  return describeRejections(rejections).join();
}

afterEach(() => jest.restoreAllMocks());

describe('the stored copy', () => {
  it('has no GPS position', async () => {
    const { id } = await addTrayPhoto(createGeotaggedImage(51.5237, -0.1585));
    const bytes = await readPhotoFile(getPhotoFileName(id, 'full'));
    expect(readImageMetadata(requireValue(bytes).buffer)).toMatchObject({
      format: 'JPEG',
      position: null,
    });
  });

  it('is upright', async () => {
    const photo = await addTrayPhoto(createImage(400, 300).withMetadata({ orientation: 6 }));
    expect(photo).toMatchObject({ width: 300, height: 400 });
  });

  it.each(['png', 'webp'] as const)('is white where a %s was transparent', async (format) => {
    const { id } = await addTrayPhoto(createImage(300, 300, 'transparent').toFormat(format));
    const bytes = await readPhotoFile(getPhotoFileName(id, 'full'));
    const { channels } = await sharp(Buffer.from(requireValue(bytes))).stats();
    expect(channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  });
});

describe('the source file', () => {
  it('is deleted from the cache, as is every intermediate file', async () => {
    const previousCount = Paths.cache.list().length;
    await addTrayPhoto(createImage(300, 300, 'transparent').png());
    expect(Paths.cache.list()).toHaveLength(previousCount);
  });

  it('is kept if it is outside the cache', async () => {
    const original = new File(Paths.document, 'original.jpg');
    original.write(new Uint8Array(await createImage().toBuffer()));
    await addFilesToTray([{ uri: original.uri }]);
    expect(original.exists).toBe(true);
  });
});

describe('checks', () => {
  it('accept a photo with the name of a document', async () => {
    expect(await getRejectionMessage(createImage().png(), 'notes.pdf')).toBe('');
  });

  it('reject a document with the name of a photo', async () => {
    expect(await getRejectionMessage(PDF, 'fox.jpg')).toMatch('fox.jpg isn’t a photo');
  });

  it('reject an empty file', async () => {
    expect(await getRejectionMessage(Buffer.alloc(0))).toMatch('isn’t a photo');
  });

  it('name a format that the platform cannot decode', async () => {
    expect(await getRejectionMessage(HEIC_HEADER)).toMatch('is in HEIC format');
  });

  it('call an undecodable JPEG damaged', async () => {
    const truncatedJpeg = (await createImage().toBuffer()).subarray(0, 100);
    expect(await getRejectionMessage(truncatedJpeg)).toMatch('may be damaged');
  });

  it('accept a short side of 224 px', async () => {
    expect(await getRejectionMessage(createImage(900, 224))).toBe('');
  });

  it('reject a short side of 223 px', async () => {
    expect(await getRejectionMessage(createImage(900, 223))).toMatch('at least 224 pixels');
  });
});

describe('the tray', () => {
  it('keeps the first five good images of a mixed selection and explains the rest', async () => {
    const widths = [301, 302, 303, 304, 305, 306, 307];
    const images = await Promise.all(widths.map((width) => createImageFile(createImage(width))));

    const { rejections } = await addFilesToTray([await createImageFile(PDF, 'map.pdf'), ...images]);

    expect((await loadTrayPhotos()).map(({ width }) => width)).toEqual(widths.slice(0, 5));
    expect(describeRejections(rejections)).toEqual([
      expect.stringContaining('map.pdf isn’t a photo'),
      expect.stringContaining('2 more files'),
    ]);
  });

  it('holds five photos after concurrent imports', async () => {
    const selections = [await createImageFiles(3), await createImageFiles(3)];
    await Promise.all(selections.map(addFilesToTray));
    expect(await loadTrayPhotos()).toHaveLength(5);
  });

  it('makes one Job when it is submitted twice', async () => {
    await addTrayPhoto();
    expect(await Promise.all([submitTray(), submitTray()])).toEqual([
      expect.any(String),
      undefined,
    ]);
  });

  it('restores a removed photo on Undo', async () => {
    const photo = await addTrayPhoto();
    await removeTrayPhoto(photo);
    pressToastAction();
    await waitUntil(async () => (await loadTrayPhotos()).length > 0);
    expect(await listPhotoFileNames()).toContain(getPhotoFileName(photo.id, 'full'));
  });

  it('deletes the files of a removed photo when Undo expires', async () => {
    await removeTrayPhoto(await addTrayPhoto());
    expect(await listPhotoFileNames()).toHaveLength(2);
    dismissToast();
    await waitUntil(async () => (await listPhotoFileNames()).length === 0);
  });

  it('does not take back the photos of a Job when it is full', async () => {
    const job = await loadJob(await createQueuedJob());
    await addFilesToTray(await createImageFiles(5));
    expect(await returnJobToTray(requireValue(job))).toBe(false);
    expect(await loadJob(requireValue(job).id)).toEqual(job);
  });
});

describe('cleanup', () => {
  it('leaves no photo and no file when the disk fills during an import', async () => {
    const file = await createImageFile();
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, content) {
      if (this.name.includes('thumbnail')) {
        throw new Error('ENOSPC');
      }
      write.call(this, content);
    });

    await expect(addFilesToTray([file])).rejects.toThrow('ENOSPC');

    expect(await loadTrayPhotos()).toEqual([]);
    expect(await listPhotoFileNames()).toEqual([]);
  });

  it('reports a full disk, not a damaged file, when decoding needs a temporary file', async () => {
    const file = await createImageFile(createImage().png());
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await expect(addFilesToTray([file])).rejects.toThrow('ENOSPC');
  });

  it('keeps nothing of an import that was in flight when all data was deleted', async () => {
    const result = addFilesToTray([await createImageFile()]);
    abortWorkInFlight();
    await result;
    expect(await loadTrayPhotos()).toEqual([]);
    expect(await listPhotoFileNames()).toEqual([]);
  });

  it('does not release a photo that is still referenced', async () => {
    await releasePhotos([(await addTrayPhoto()).id]);
    expect(await listPhotoFileNames()).toHaveLength(2);
  });

  it('sweeps stray files and unreferenced photos only', async () => {
    await createQueuedJob();
    await addTrayPhoto();
    const expectedFileNames = await listPhotoFileNames();
    await importPhotos([await createImageFile()], { maxCount: 1 });
    await writePhotoFile('stray.jpg', new Uint8Array(1));

    await sweepPhotoStore();

    expect(await listPhotoFileNames()).toEqual(expectedFileNames);
  });

  it('does not sweep a file whose row a task with the lock has yet to insert', async () => {
    const photo = {
      id: 'restored',
      takenAt: '2026-01-01T12:00:00',
      width: 1,
      height: 1,
      position: null,
    };
    let sweep: Promise<void> | undefined;
    await withPhotoStoreLock(async () => {
      await writePhotoFile('restored.jpg', new Uint8Array(1));
      sweep = sweepPhotoStore();
      await writeDatabase((db) => insertPhoto(db, photo));
      await writeDatabase((db) => appendTrayPhoto(db, photo.id));
    });
    await sweep;
    expect(await listPhotoFileNames()).toEqual(['restored.jpg']);
  });
});
