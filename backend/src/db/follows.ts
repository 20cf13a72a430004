import { type Circle, getCellCentre, toCellId } from './gridCells';
import { type Queryable, querySingleRow } from './pool';

export interface Follow {
  id: string;
  taxonKey: number;
  circle: Circle;
}

export interface StoredFollow extends Follow {
  /** Records of this import and of earlier ones are never new to the follow. */
  baselineImportKey: number;
}

type FollowRow = Omit<StoredFollow, 'circle'> & { centreCellId: number; radiusKm: number };

export async function listFollows(db: Queryable, installHash: Buffer): Promise<StoredFollow[]> {
  const { rows } = await db.query<FollowRow>(
    `SELECT id, taxon_key AS "taxonKey", centre_cell_id AS "centreCellId", radius_km AS "radiusKm",
       baseline_import_key AS "baselineImportKey"
     FROM follows WHERE install_hash = $1 ORDER BY id`,
    [installHash],
  );
  return rows.map(({ centreCellId, radiusKm, ...follow }) => ({
    ...follow,
    circle: { centre: getCellCentre(centreCellId), radiusKm },
  }));
}

/** Serialises the transactions of one install. The lock is held until the transaction ends. */
export async function lockInstall(db: Queryable, installHash: Buffer): Promise<void> {
  await db.query('SELECT pg_advisory_xact_lock($1)', [installHash.readBigInt64BE()]);
}

export async function countOtherFollows(
  db: Queryable,
  installHash: Buffer,
  followId: string,
): Promise<number> {
  const { count } = await querySingleRow<{ count: number }>(
    db,
    'SELECT count(*)::integer FROM follows WHERE install_hash = $1 AND id <> $2',
    [installHash, followId],
  );
  return count;
}

/** Inserts `follow`, or replaces its taxon and circle. An existing follow keeps its baseline. */
export async function upsertFollow(
  db: Queryable,
  installHash: Buffer,
  { id, taxonKey, circle }: Follow,
): Promise<void> {
  await db.query(
    `INSERT INTO follows (install_hash, id, taxon_key, centre_cell_id, radius_km, baseline_import_key)
     SELECT $1, $2, $3, $4, $5, coalesce(max(import_key), 0) FROM record_imports
     ON CONFLICT (install_hash, id) DO UPDATE SET
       (taxon_key, centre_cell_id, radius_km) =
         (excluded.taxon_key, excluded.centre_cell_id, excluded.radius_km)`,
    [installHash, id, taxonKey, toCellId(circle.centre), circle.radiusKm],
  );
}

export async function deleteFollow(
  db: Queryable,
  installHash: Buffer,
  followId: string,
): Promise<void> {
  await db.query('DELETE FROM follows WHERE install_hash = $1 AND id = $2', [
    installHash,
    followId,
  ]);
}

export async function deleteAllFollows(db: Queryable, installHash: Buffer): Promise<void> {
  await db.query('DELETE FROM follows WHERE install_hash = $1', [installHash]);
}
