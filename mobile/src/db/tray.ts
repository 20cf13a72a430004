import type { CroppedPhoto } from '~/lib/photo';
import type { SqlExecutor } from '~/platform/sqliteTypes';

import { type CroppedPhotoRow, toCroppedPhoto } from './photos';

export async function listTrayPhotos(db: SqlExecutor): Promise<CroppedPhoto[]> {
  const rows = await db.query<CroppedPhotoRow>(
    `SELECT photos.*, crop_json FROM tray_photos JOIN photos ON photos.id = photo_id
     ORDER BY sort_index`,
  );
  return rows.map(toCroppedPhoto);
}

export async function appendTrayPhoto(db: SqlExecutor, photoId: string): Promise<void> {
  await db.execute(
    `INSERT INTO tray_photos (photo_id, sort_index)
     SELECT ?, coalesce(max(sort_index) + 1, 0) FROM tray_photos`,
    [photoId],
  );
}

export async function updateTrayCrop(
  db: SqlExecutor,
  photoId: string,
  crop: CroppedPhoto['crop'],
): Promise<void> {
  await db.execute('UPDATE tray_photos SET crop_json = ? WHERE photo_id = ?', [
    crop && JSON.stringify(crop),
    photoId,
  ]);
}

export async function deleteTrayPhoto(db: SqlExecutor, photoId: string): Promise<void> {
  await db.execute('DELETE FROM tray_photos WHERE photo_id = ?', [photoId]);
}

export async function clearTray(db: SqlExecutor): Promise<void> {
  await db.execute('DELETE FROM tray_photos');
}
