import { type Circle, getCoarseningMask, listCircleCellIds } from './gridCells';
import type { Queryable } from './pool';

const TILE_MASK = getCoarseningMask(8);

// The layout of one element of record_tiles.entries: big-endian integers at these byte offsets.
/** 16 bits: cell_id minus tile_id. */
const CELL_OFFSET = 0;
const TAXON_KEY_OFFSET = 2;
const DATASET_KEY_OFFSET = 6;
const RECORD_COUNT_OFFSET = 10;
const ENTRY_BYTE_COUNT = 14;

export interface TaxonRecordCount {
  taxonKey: number;
  recordCount: number;
}

interface AreaRecords {
  /** Sorted by `recordCount`, descending. */
  taxonCounts: TaxonRecordCount[];
  /** The data set with the most records comes first. */
  datasetKeys: number[];
}

/**
 * Returns a statement that appends the rows of the query `countsQuery` to the tiles. It must have the
 * columns month, cell_id, taxon_key, dataset_key and record_count. A negative count subtracts.
 */
export function getTileAppendStatement(countsQuery: string): string {
  return `
    INSERT INTO record_tiles (tile_id, month, entries)
    SELECT cell_id & ${TILE_MASK}, month, string_agg(
      int2send((cell_id & ${~TILE_MASK})::smallint) || int4send(taxon_key) || int4send(dataset_key)
        || int4send(record_count::integer),
      ''
    )
    FROM (${countsQuery}) counts
    GROUP BY 1, 2
    ON CONFLICT (tile_id, month) DO UPDATE SET entries = record_tiles.entries || excluded.entries`;
}

class CountsByKey {
  private readonly totals = new Map<number, { key: number; count: number }>();

  add(key: number, count: number): void {
    const total = this.totals.get(key);
    if (total === undefined) {
      this.totals.set(key, { key, count });
    } else {
      total.count += count;
    }
  }

  listDescending(): { key: number; count: number }[] {
    return [...this.totals.values()]
      .filter(({ count }) => count > 0)
      .sort((left, right) => right.count - left.count || left.key - right.key);
  }
}

/** Counts the records inside `circle`. Without `month`, counts those of every month and of none. */
export async function getAreaRecords(
  db: Queryable,
  circle: Circle,
  month?: number,
): Promise<AreaRecords> {
  const cellIds = new Set(listCircleCellIds(circle));
  const tileIds = new Set([...cellIds].map((cellId) => cellId & TILE_MASK));
  const { rows } = await db.query<{ tileId: number; entries: Buffer }>(
    `SELECT tile_id AS "tileId", entries FROM record_tiles
     WHERE tile_id = ANY($1) AND ($2::smallint IS NULL OR month = $2)`,
    [[...tileIds], month],
  );

  const taxa = new CountsByKey();
  const datasets = new CountsByKey();
  for (const { tileId, entries } of rows) {
    const view = new DataView(entries.buffer, entries.byteOffset, entries.length);
    for (let start = 0; start < entries.length; start += ENTRY_BYTE_COUNT) {
      if (cellIds.has(tileId + view.getInt16(start + CELL_OFFSET))) {
        const recordCount = view.getInt32(start + RECORD_COUNT_OFFSET);
        taxa.add(view.getInt32(start + TAXON_KEY_OFFSET), recordCount);
        datasets.add(view.getInt32(start + DATASET_KEY_OFFSET), recordCount);
      }
    }
  }
  return {
    taxonCounts: taxa
      .listDescending()
      .map(({ key, count }) => ({ taxonKey: key, recordCount: count })),
    datasetKeys: datasets.listDescending().map(({ key }) => key),
  };
}

export async function countAreaRecordsByTaxon(
  db: Queryable,
  circle: Circle,
  month?: number,
): Promise<TaxonRecordCount[]> {
  return (await getAreaRecords(db, circle, month)).taxonCounts;
}
