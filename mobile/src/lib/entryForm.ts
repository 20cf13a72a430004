import type { Taxon } from '@spoorbook/contract';

import { type DateError, findDateError } from './dateValidation';
import type { DraftForm, DraftTarget } from './draft';
import { type Entry, MAX_NOTE_LENGTH, MAX_PLACE_NAME_LENGTH } from './entry';
import type { Photo } from './photo';

export interface EntryFormSource {
  entryId?: string;
  jobId?: string;
  taxonId?: string;
}

export interface EntryValues extends Pick<Entry, 'position' | 'note' | 'favourite' | 'photoIds'> {
  taxon: Taxon | null;
  /** "2026-05-31", or empty while the field is incomplete. */
  date: string;
  /** "23:30:00", or empty while the field is incomplete. */
  time: string;
  placeName: string;
}

export interface EntryForm extends DraftForm<EntryValues> {
  /** Generated when the form of a new Entry is loaded, so that saving twice makes one Entry. */
  entryId: string;
  /** The Job that saving consumes. */
  jobId: string | undefined;
}

interface EntryErrors {
  taxon?: 'taxonMissing';
  date?: DateError;
  time?: 'timeInvalid';
  placeName?: 'placeNameTooLong';
  note?: 'noteTooLong';
}

export function getEntryDraftTarget({
  entryId,
  jobId,
  taxonId = '',
}: EntryFormSource): DraftTarget {
  if (entryId !== undefined) {
    return { key: `entry:${entryId}`, entryId };
  }
  return jobId === undefined ? { key: `newEntry:${taxonId}` } : { key: `job:${jobId}`, jobId };
}

export function splitWallClockTime(wallClockTime: string): Pick<EntryValues, 'date' | 'time'> {
  const [date = '', time = ''] = wallClockTime.split('T');
  return { date, time };
}

/** The first photo of a new Entry supplies its date and position, unless the user has set them. */
export function getPhotoChanges(
  form: EntryForm,
  values: EntryValues,
  addedPhotos: Photo[],
): Partial<EntryValues> {
  const photoIds = [...values.photoIds, ...addedPhotos.map((photo) => photo.id)];
  const [firstPhoto] = addedPhotos;
  if (!form.isNew || values.photoIds.length > 0 || firstPhoto === undefined) {
    return { photoIds };
  }
  return {
    photoIds,
    position: values.position ?? firstPhoto.position,
    ...(values.date === form.baseValues.date && splitWallClockTime(firstPhoto.takenAt)),
  };
}

export function findEntryErrors(
  values: EntryValues,
  baseValues: EntryValues,
  now: Date,
): EntryErrors {
  return {
    taxon: values.taxon === null ? 'taxonMissing' : undefined,
    // A wrong clock on the camera or the device must not block the save.
    date: values.date === baseValues.date ? undefined : findDateError(values.date, now),
    time: values.time === '' ? 'timeInvalid' : undefined,
    placeName: values.placeName.length > MAX_PLACE_NAME_LENGTH ? 'placeNameTooLong' : undefined,
    note: values.note.length > MAX_NOTE_LENGTH ? 'noteTooLong' : undefined,
  };
}
