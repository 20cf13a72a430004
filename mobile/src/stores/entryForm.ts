import { MAX_PHOTOS_PER_JOB } from '@spoorbook/contract';
import { randomUUID } from 'expo-crypto';

import { awardBadges } from '~/db/badges';
import { readDatabase } from '~/db/database';
import { deleteDraft, findDraft, linkDraftPhoto } from '~/db/drafts';
import { findEntry, saveEntry } from '~/db/entries';
import { deleteJob, findJob } from '~/db/jobs';
import { findStreak, saveStreak } from '~/db/streak';
import { findTaxon, resolveTaxonId } from '~/db/taxa';
import { type Entry, entrySchema } from '~/lib/entry';
import {
  type EntryForm,
  type EntryFormSource,
  type EntryValues,
  getEntryDraftTarget,
  splitWallClockTime,
} from '~/lib/entryForm';
import type { Job } from '~/lib/job';
import type { Photo } from '~/lib/photo';
import { advanceStreak, toLocalTime } from '~/lib/streak';
import { toWallClockTime } from '~/lib/wallClock';
import { chooseLibraryImages } from '~/platform/photoLibrary';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { announceBadges } from './badges';
import { commitChange } from './changes';
import { releasePhotosAfterCommit } from './entries';
import { describeRejections } from './imageChecks';
import { importPhotos } from './photos';
import { usePreferenceStore } from './preferences';
import { showToast } from './toast';

function getDefaultValues(job: Job | undefined): EntryValues {
  return {
    taxon: null,
    ...splitWallClockTime(job?.photos[0]?.takenAt ?? toWallClockTime(new Date())),
    placeName: '',
    position: job?.position ?? null,
    note: '',
    favourite: false,
    photoIds: job?.photos.map((photo) => photo.id) ?? [],
  };
}

async function getEntryValues(db: SqlExecutor, entry: Entry): Promise<EntryValues> {
  return {
    taxon: (await findTaxon(db, entry.taxonId)) ?? null,
    ...splitWallClockTime(entry.observedAt),
    placeName: entry.placeName ?? '',
    position: entry.position,
    note: entry.note,
    favourite: entry.favourite,
    photoIds: entry.photoIds,
  };
}

/** Resolves to undefined if the Entry or the Job that `source` names no longer exists. */
export function loadEntryForm(source: EntryFormSource): Promise<EntryForm | undefined> {
  const { entryId, jobId, taxonId } = source;
  return readDatabase(async (db) => {
    const entry = entryId === undefined ? undefined : await findEntry(db, entryId);
    const job = jobId === undefined ? undefined : await findJob(db, jobId);
    if (entry?.id !== entryId || job?.id !== jobId) {
      return undefined;
    }
    const taxon = taxonId === undefined ? undefined : await findTaxon(db, taxonId);
    const taxonChoice = taxon && { taxon };
    const values = entry ? await getEntryValues(db, entry) : getDefaultValues(job);
    const target = getEntryDraftTarget(source);
    const draft = await findDraft<EntryValues>(db, target);
    return {
      entryId: entryId ?? randomUUID(),
      jobId,
      target,
      isNew: entry === undefined,
      baseValues: { ...values, ...taxonChoice },
      draft: draft && { ...draft, ...taxonChoice },
    };
  });
}

async function writeEntry(db: SqlExecutor, form: EntryForm, values: EntryValues, now: Date) {
  const storedEntry = await findEntry(db, form.entryId);
  const entry = entrySchema.parse({
    id: form.entryId,
    taxonId: values.taxon && (await resolveTaxonId(db, values.taxon.id)),
    chosenFromJobId: form.jobId ?? storedEntry?.chosenFromJobId ?? null,
    observedAt: `${values.date}T${values.time}`,
    placeName: values.placeName.trim() || null,
    position: values.position,
    note: values.note.trim(),
    favourite: values.favourite,
    photoIds: values.photoIds,
    createdAt: storedEntry?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  });
  await saveEntry(db, entry);
  if (storedEntry === undefined) {
    await saveStreak(db, advanceStreak(await findStreak(db), toLocalTime(now)));
  }
}

/** Returns the ids of the Job's photos. */
async function consumeJob(db: SqlExecutor, jobId: string): Promise<string[]> {
  const job = await findJob(db, jobId);
  await deleteJob(db, jobId);
  return job?.photos.map((photo) => photo.id) ?? [];
}

/** In one transaction: writes the Entry, streak and badges, and deletes the Job and the draft. */
export async function saveEntryForm(form: EntryForm, values: EntryValues): Promise<void> {
  const now = new Date();
  const { photoIds, badgeCodes } = await commitChange(['entries', 'jobs'], async (db) => {
    await writeEntry(db, form, values, now);
    const draftPhotoIds = await deleteDraft(db, form.target);
    const jobPhotoIds = form.jobId === undefined ? [] : await consumeJob(db, form.jobId);
    return {
      photoIds: [...form.baseValues.photoIds, ...draftPhotoIds, ...jobPhotoIds],
      badgeCodes: await awardBadges(db, now),
    };
  });
  announceBadges(badgeCodes);
  await releasePhotosAfterCommit(photoIds);
}

/** Opens the photo library, and imports the chosen photos into the form's draft. */
export async function chooseEntryPhotos(form: EntryForm, photoCount: number): Promise<Photo[]> {
  const maxCount = MAX_PHOTOS_PER_JOB - photoCount;
  const { photos, rejections } = await importPhotos(await chooseLibraryImages(maxCount), {
    maxCount,
    linkPhoto: (db, photoId) => linkDraftPhoto(db, form.target, photoId),
  });
  if (rejections.length > 0) {
    showToast({ tone: 'error', message: describeRejections(rejections).join('\n') });
  }
  const { locationEnabled } = usePreferenceStore.getState();
  return locationEnabled ? photos : photos.map((photo) => ({ ...photo, position: null }));
}
