import type { Position } from '@spoorbook/contract';

import type { CroppedPhoto, Photo, Region } from '~/lib/photo';
import type { SqlExecutor } from '~/platform/sqliteTypes';

export interface PositionColumns {
  coarse_lat: number | null;
  coarse_lon: number | null;
}

export interface PhotoRow extends PositionColumns {
  id: string;
  taken_at: string;
  width: number;
  height: number;
}

export function toPosition({ coarse_lat: lat, coarse_lon: lon }: PositionColumns): Position | null {
  return lat === null || lon === null ? null : { lat, lon };
}

export function toPhoto(row: PhotoRow): Photo {
  return {
    id: row.id,
    takenAt: row.taken_at,
    width: row.width,
    height: row.height,
    position: toPosition(row),
  };
}

export async function insertPhoto(db: SqlExecutor, photo: Photo): Promise<void> {
  await db.execute(
    'INSERT INTO photos (id, taken_at, width, height, coarse_lat, coarse_lon) VALUES (?, ?, ?, ?, ?, ?)',
    [
      photo.id,
      photo.takenAt,
      photo.width,
      photo.height,
      photo.position?.lat ?? null,
      photo.position?.lon ?? null,
    ],
  );
}

export interface CroppedPhotoRow extends PhotoRow {
  crop_json: string | null;
}

export function toCroppedPhoto(row: CroppedPhotoRow): CroppedPhoto {
  const crop = row.crop_json === null ? null : (JSON.parse(row.crop_json) as Region);
  return { ...toPhoto(row), crop };
}

const IS_UNREFERENCED = ['tray_photos', 'job_photos', 'entry_photos', 'draft_photos']
  .map((table) => `NOT EXISTS (SELECT 1 FROM ${table} WHERE photo_id = photos.id)`)
  .join(' AND ');

/** Returns true if the row was deleted. */
export async function deletePhotoIfUnreferenced(
  db: SqlExecutor,
  photoId: string,
): Promise<boolean> {
  return (
    (await db.execute(`DELETE FROM photos WHERE id = ? AND ${IS_UNREFERENCED}`, [photoId])) > 0
  );
}

export async function deleteUnreferencedPhotos(db: SqlExecutor): Promise<void> {
  await db.execute(`DELETE FROM photos WHERE ${IS_UNREFERENCED}`);
}

export async function listPhotoIds(db: SqlExecutor): Promise<string[]> {
  const rows = await db.query<{ id: string }>('SELECT id FROM photos');
  return rows.map(({ id }) => id);
}

export async function updatePhotoPosition(
  db: SqlExecutor,
  photoId: string,
  { lat, lon }: Position,
): Promise<void> {
  await db.execute('UPDATE photos SET coarse_lat = ?, coarse_lon = ? WHERE id = ?', [
    lat,
    lon,
    photoId,
  ]);
}
