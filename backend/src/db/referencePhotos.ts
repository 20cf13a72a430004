import { randomUUID } from 'node:crypto';

import type { Queryable } from './pool';

export const REFERENCE_PHOTOS_PATH = '/reference-photos';

interface PhotoDescription {
  /** Identifies the original, by its content or its URL. Stored as the fact's discriminator. */
  sourceHash: string;
  taxonKey: number;
  credit: string;
  licence: string;
}

interface StoredPhoto {
  factId: string;
  sourceHash: string;
  taxonKey: number;
}

export async function listReferencePhotos(db: Queryable): Promise<StoredPhoto[]> {
  const { rows } = await db.query<StoredPhoto>(
    `SELECT id AS "factId", discriminator AS "sourceHash", taxon_key AS "taxonKey"
     FROM facts WHERE topic = 'referencePhoto'`,
  );
  return rows;
}

export async function insertReferencePhoto(
  db: Queryable,
  { sourceHash, taxonKey, credit, licence }: PhotoDescription,
  image: Buffer,
): Promise<void> {
  const factId = randomUUID();
  await db.query(
    `WITH fact AS (
       INSERT INTO facts (id, taxon_key, topic, value, source, licence, discriminator)
       VALUES ($1, $2, 'referencePhoto', $3, $4, $5, $6)
     )
     INSERT INTO reference_photos (fact_id, image) VALUES ($1, $7)`,
    [
      factId,
      taxonKey,
      `${REFERENCE_PHOTOS_PATH}/${factId}.jpg`,
      credit,
      licence,
      sourceHash,
      image,
    ],
  );
}

export async function updateReferencePhoto(
  db: Queryable,
  factId: string,
  { taxonKey, credit, licence }: PhotoDescription,
): Promise<void> {
  await db.query(
    `UPDATE facts SET taxon_key = $2, source = $3, licence = $4
     WHERE id = $1 AND (taxon_key, source, licence) <> ($2, $3, $4)`,
    [factId, taxonKey, credit, licence],
  );
}

export async function findReferenceImage(
  db: Queryable,
  factId: string,
): Promise<Buffer | undefined> {
  const { rows } = await db.query<{ image: Buffer }>(
    'SELECT image FROM reference_photos WHERE fact_id = $1',
    [factId],
  );
  return rows[0]?.image;
}
