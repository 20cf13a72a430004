import { waitFor } from '@testing-library/react-native';

import { MAX_NOTE_LENGTH } from '~/lib/entry';
import { findEntryErrors, getPhotoChanges } from '~/lib/entryForm';
import { listPhotoFileNames } from '~/platform/photoFiles';
import { chooseLibraryImages } from '~/platform/photoLibrary';
import { createDraftWriter, discardDraft } from '~/stores/drafts';
import { deleteEntryPermanently, deleteEntryWithUndo, loadEntryDetails } from '~/stores/entries';
import { chooseEntryPhotos, loadEntryForm, saveEntryForm } from '~/stores/entryForm';
import { cancelJob, enqueueReidentification } from '~/stores/jobs';
import { deletePageWithUndo, loadNewPageForm, loadNotebook } from '~/stores/notebook';
import { sweepPhotoStore } from '~/stores/photos';
import { cacheTaxon } from '~/stores/taxonSearch';
import { dismissToast, pressToastAction } from '~/stores/toast';

import { addPage, addSighting, createJob, openForm, readEntries, submitForm } from './support';
import { seedEntries } from '../../../dev/app/seedEntries';
import { COYOTE, RED_FOX } from '../../../dev/stand-ins/taxa';
import { createImage, createImageFile } from '../support/images';

jest.mock('~/platform/photoLibrary');

describe('saving from a Job', () => {
  test('takes the photo, its wall-clock time and the position', async () => {
    const position = { lat: 51.5, lon: -0.2 };
    const { jobId, photoId } = await createJob('2019-05-31T23:30:00', position);
    await submitForm({ jobId, taxonId: RED_FOX.id });
    expect(await readEntries()).toMatchObject([
      { taxonId: RED_FOX.id, observedAt: '2019-05-31T23:30:00', position, photoIds: [photoId] },
    ]);
  });

  test('consumes the Job', async () => {
    const { jobId } = await createJob();
    await submitForm({ jobId, taxonId: RED_FOX.id });
    expect(await loadEntryForm({ jobId, taxonId: RED_FOX.id })).toBeUndefined();
  });

  test('makes one entry when the form is saved twice', async () => {
    const form = await openForm({ ...(await createJob()), taxonId: RED_FOX.id });
    await Promise.all([saveEntryForm(form, form.baseValues), saveEntryForm(form, form.baseValues)]);
    expect(await readEntries()).toHaveLength(1);
  });

  test('deletes the files of a photo that was removed in the form', async () => {
    await submitForm({ ...(await createJob()), taxonId: RED_FOX.id }, { photoIds: [] });
    expect(await listPhotoFileNames()).toEqual([]);
  });
});

describe('re-identifying', () => {
  async function startReidentification() {
    const [entryId] = await seedEntries([{ taxon: RED_FOX, photoCount: 2, note: 'By the gate' }]);
    const [entry] = await readEntries();
    await cacheTaxon(COYOTE);
    return {
      entry,
      source: { entryId, jobId: await enqueueReidentification(entryId), taxonId: COYOTE.id },
    };
  }

  test('changes nothing until the form is saved', async () => {
    const { entry, source } = await startReidentification();
    await openForm(source);
    expect(await readEntries()).toEqual([entry]);
  });

  test('changes only the taxon when accepted', async () => {
    const { entry, source } = await startReidentification();
    await submitForm(source);
    expect(await readEntries()).toEqual([
      {
        ...entry,
        taxonId: COYOTE.id,
        chosenFromJobId: source.jobId,
        updatedAt: expect.any(String),
      },
    ]);
  });

  test('leaves no file when the entry is deleted first', async () => {
    const { entry } = await startReidentification();
    await submitForm({ entryId: entry.id }, { photoIds: [] });
    await deleteEntryPermanently(entry.id);
    expect(await listPhotoFileNames()).toEqual([]);
  });
});

describe('validation', () => {
  test.each([
    [{}, { note: 'x'.repeat(MAX_NOTE_LENGTH) }],
    [{ note: 'noteTooLong' }, { note: 'x'.repeat(MAX_NOTE_LENGTH + 1) }],
    [{ date: 'dateInvalid' }, { date: '' }],
    [{ date: 'dateInvalid' }, { date: '0026-05-01' }],
    [{ date: 'dateInFuture' }, { date: '2999-01-01' }],
    [{ time: 'timeInvalid' }, { time: '' }],
    [{ taxon: 'taxonMissing' }, { taxon: null }],
  ])('reports %j', async (expectedErrors, changes) => {
    const { baseValues } = await openForm({});
    const values = { ...baseValues, taxon: RED_FOX, ...changes };
    expect(findEntryErrors(values, baseValues, new Date())).toEqual(expectedErrors);
  });
});

describe('deleting an entry', () => {
  test('leaves no file', async () => {
    await deleteEntryPermanently(await submitForm({ ...(await createJob()), taxonId: RED_FOX.id }));
    expect(await listPhotoFileNames()).toEqual([]);
  });

  test('keeps a photo that another entry has', async () => {
    const seed = { taxon: RED_FOX, photoIds: [crypto.randomUUID()] };
    const [entryId] = await seedEntries([seed, seed]);
    await deleteEntryPermanently(entryId);
    expect(await listPhotoFileNames()).toHaveLength(2);
  });

  test('keeps its notebook page', async () => {
    const entryId = await addSighting(RED_FOX);
    await addPage('Frost', entryId);
    await deleteEntryPermanently(entryId);
    expect((await loadNotebook()).pages).toMatchObject([{ body: 'Frost', entryIds: [] }]);
  });

  test('is undone with its photos, links and draft', async () => {
    const [entryId] = await seedEntries([{ taxon: RED_FOX, photoCount: 2, note: 'By the gate' }]);
    await addPage('Frost', entryId);
    createDraftWriter((await openForm({ entryId })).target)({ note: 'By the gate, limp' });
    const details = await loadEntryDetails(entryId);

    await deleteEntryWithUndo(entryId, 'Red Fox');
    pressToastAction();

    expect(await loadEntryDetails(entryId)).toEqual({ ...details, hasDraft: true });
    expect(await listPhotoFileNames()).toHaveLength(4);
  });

  test('deletes the files when Undo expires', async () => {
    const [entryId] = await seedEntries([{ taxon: RED_FOX, photoCount: 2 }]);
    await deleteEntryWithUndo(entryId, 'Red Fox');
    dismissToast();
    await waitFor(async () => expect(await listPhotoFileNames()).toEqual([]));
  });
});

describe('a photo added in the form', () => {
  async function addPhoto(source = {}) {
    const image = createImage().withExif({
      IFD2: { DateTimeOriginal: '2019:05:31 23:30:00' },
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '51/1 30/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '4/1 0/1 0/1',
      },
    });
    jest.mocked(chooseLibraryImages).mockResolvedValue([await createImageFile(image)]);
    const form = await openForm(source);
    return { form, photos: await chooseEntryPhotos(form, 0) };
  }

  test('dates a new sighting', async () => {
    const { form, photos } = await addPhoto();
    expect(getPhotoChanges(form, form.baseValues, photos)).toMatchObject({
      date: '2019-05-31',
      time: '23:30:00',
    });
  });

  test('supplies no position while location is off', async () => {
    const { form, photos } = await addPhoto();
    expect(getPhotoChanges(form, form.baseValues, photos).position).toBeNull();
  });

  test('survives the sweep at the next launch', async () => {
    await addPhoto();
    await sweepPhotoStore();
    expect(await listPhotoFileNames()).toHaveLength(2);
  });

  test('is deleted with the draft', async () => {
    await discardDraft((await addPhoto()).form.target);
    expect(await listPhotoFileNames()).toEqual([]);
  });

  test('is swept after the Job of its draft is cancelled', async () => {
    const { jobId } = await createJob();
    await addPhoto({ jobId });
    await cancelJob(jobId);
    await sweepPhotoStore();
    expect(await listPhotoFileNames()).toEqual([]);
  });
});

describe('the notebook', () => {
  test('keeps the last of several quick draft changes', async () => {
    const writeDraft = createDraftWriter((await loadNewPageForm(undefined)).target);
    ['F', 'Fr', 'Fro'].forEach((body) => writeDraft({ body }));
    expect((await loadNewPageForm(undefined)).draft?.body).toBe('Fro');
  });

  test('deletes the draft when the page is saved', async () => {
    createDraftWriter((await loadNewPageForm(undefined)).target)({ body: 'Fro' });
    await addPage('Frost');
    expect((await loadNotebook()).hasNewPageDraft).toBe(false);
  });

  test('restores a deleted page and its links on Undo', async () => {
    const pageId = await addPage('Frost', await addSighting(RED_FOX));
    const notebook = await loadNotebook();
    await deletePageWithUndo(pageId);
    expect((await loadNotebook()).pages).toEqual([]);
    pressToastAction();
    expect(await loadNotebook()).toEqual(notebook);
  });
});
