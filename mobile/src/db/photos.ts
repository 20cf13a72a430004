import type { Position } from '@spoorbook/contract';

import type { Photo } from '~/lib/photo';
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
