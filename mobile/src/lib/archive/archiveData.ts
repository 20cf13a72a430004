import { identifyResponseSchema, MAX_PHOTOS_PER_JOB, taxonSchema } from '@spoorbook/contract';
import { z } from 'zod';

import { badgeSchema } from '../badge';
import { chatMessageSchema } from '../chatMessage';
import { entrySchema } from '../entry';
import { followBatchSchema, followSchema } from '../follow';
import { notebookPageSchema } from '../notebookPage';
import { preferencesSchema } from '../preferences';
import { streakSchema } from '../streak';

const photoSchema = z.object({
  /** Restore derives the stored file's name from this UUID, and never from a path in the archive. */
  id: z.uuid(),
  takenAt: entrySchema.shape.observedAt,
  width: z.int().positive(),
  height: z.int().positive(),
  position: entrySchema.shape.position,
  /** Path in the archive. Null if the file was missing from the device. */
  file: z.string().nullable(),
});
export type ArchivedPhoto = z.infer<typeof photoSchema>;

const photoCropSchema = z.object({
  photoId: z.uuid(),
  crop: z
    .object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() })
    .nullable(),
});

const jobSchema = z.object({
  id: z.uuid(),
  photos: z.array(photoCropSchema).min(1).max(MAX_PHOTOS_PER_JOB),
  position: entrySchema.shape.position,
  entryId: z.uuid().nullable(),
  createdAt: z.iso.datetime(),
  /** Null while the Job has no result. */
  response: identifyResponseSchema.nullable(),
  isRead: z.boolean(),
});

const draftSchema = z.object({
  key: z.string(),
  entryId: z.uuid().nullable(),
  jobId: z.uuid().nullable(),
  pageId: z.uuid().nullable(),
  /** The unsaved changes to the form's values. */
  changes: z.record(z.string(), z.json()),
  photoIds: z.array(z.uuid()),
});
export type ArchivedDraft = z.infer<typeof draftSchema>;

/** The content of data.json. */
export const archiveDataSchema = z.object({
  entries: z.array(entrySchema),
  photos: z.array(photoSchema),
  taxa: z.array(taxonSchema),
  notebookPages: z.array(notebookPageSchema),
  badges: z.array(badgeSchema),
  streak: streakSchema.nullable(),
  follows: z.array(followSchema.extend({ batches: z.array(followBatchSchema) })),
  chatMessages: z.array(chatMessageSchema),
  /** Oldest first. */
  jobs: z.array(jobSchema),
  tray: z.array(photoCropSchema),
  drafts: z.array(draftSchema),
  preferences: preferencesSchema,
});
export type ArchiveData = z.infer<typeof archiveDataSchema>;

type PhotoOwners = Pick<ArchiveData, 'entries' | 'drafts' | 'jobs' | 'tray'>;
type TaxonOwners = Pick<ArchiveData, 'entries' | 'follows' | 'chatMessages'>;

/** Returns the photo ids of each Entry, draft and Job, and of the tray. */
export function listPhotoIdGroups({ entries, drafts, jobs, tray }: PhotoOwners): string[][] {
  return [
    ...[...entries, ...drafts].map((owner) => owner.photoIds),
    ...[...jobs.map((job) => job.photos), tray].map((group) => group.map(({ photoId }) => photoId)),
  ];
}

export function listReferencedTaxonIds({ entries, follows, chatMessages }: TaxonOwners): string[] {
  return [...new Set([...entries, ...follows, ...chatMessages].map((owner) => owner.taxonId))];
}

/** Returns false if an id is repeated, or refers to an item that `data` does not hold. */
export function hasValidReferences(data: ArchiveData): boolean {
  const photoIds = new Set(data.photos.map((photo) => photo.id));
  const taxonIds = new Set(data.taxa.map((taxon) => taxon.id));
  const entryIds = new Set(data.entries.map((entry) => entry.id));
  const photoIdGroups = listPhotoIdGroups(data);
  const idLists = [
    ...photoIdGroups,
    ...data.notebookPages.map((page) => page.entryIds),
    ...[data.entries, data.photos, data.jobs].map((items) => items.map((item) => item.id)),
  ];
  return (
    idLists.every((ids) => new Set(ids).size === ids.length) &&
    photoIdGroups.flat().every((photoId) => photoIds.has(photoId)) &&
    data.jobs.every(({ entryId }) => entryId === null || entryIds.has(entryId)) &&
    listReferencedTaxonIds(data).every((taxonId) => taxonIds.has(taxonId))
  );
}
