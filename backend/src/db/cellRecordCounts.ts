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

interface Tile {
  tileId: number;
  entries: Buffer;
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

/** Sums counts by small non-negative integer keys. An array is several times faster than a Map. */
class CountsByKey {
  private counts = new Int32Array(0);

  add(key: number, count: number): void {
    if (key >= this.counts.length) {
      const grownCounts = new Int32Array(2 * key + 1);
      grownCounts.set(this.counts);
      this.counts = grownCounts;
    }
    this.counts[key] = this.getCount(key) + count;
  }

  getCount(key: number): number {
    return this.counts[key] ?? 0;
  }

  /** Returns the keys with a positive count, the greatest count first. */
  listKeys(): number[] {
    const keys: number[] = [];
    for (let key = 0; key < this.counts.length; key++) {
      if (this.getCount(key) > 0) {
        keys.push(key);
      }
    }
    return keys.sort((left, right) => this.getCount(right) - this.getCount(left));
  }
}

/** Sums the entries of `tiles` that are in one of `cellIds`, which must be sorted. */
function sumEntries(tiles: readonly Tile[], cellIds: readonly number[]): AreaRecords {
  const firstCellId = cellIds[0] ?? 0;
  const isIncluded = new Uint8Array((cellIds.at(-1) ?? 0) - firstCellId + 1);
  for (const cellId of cellIds) {
    isIncluded[cellId - firstCellId] = 1;
  }

  const taxa = new CountsByKey();
  const datasets = new CountsByKey();
  for (const { tileId, entries } of tiles) {
    const view = new DataView(entries.buffer, entries.byteOffset, entries.length);
    for (let start = 0; start < entries.length; start += ENTRY_BYTE_COUNT) {
      if (isIncluded[tileId + view.getInt16(start + CELL_OFFSET) - firstCellId] === 1) {
        const recordCount = view.getInt32(start + RECORD_COUNT_OFFSET);
        taxa.add(view.getInt32(start + TAXON_KEY_OFFSET), recordCount);
        datasets.add(view.getInt32(start + DATASET_KEY_OFFSET), recordCount);
      }
    }
  }
  return {
    taxonCounts: taxa.listKeys().map((key) => ({ taxonKey: key, recordCount: taxa.getCount(key) })),
    datasetKeys: datasets.listKeys(),
  };
}

/** Counts the records inside `circle`. Without `month`, counts those of every month and of none. */
export async function getAreaRecords(
  db: Queryable,
  circle: Circle,
  month?: number,
): Promise<AreaRecords> {
  const cellIds = listCircleCellIds(circle);
  const tileIds = new Set(cellIds.map((cellId) => cellId & TILE_MASK));
  const { rows } = await db.query<Tile>(
    `SELECT tile_id AS "tileId", entries FROM record_tiles
     WHERE tile_id = ANY($1) AND ($2::smallint IS NULL OR month = $2)`,
    [[...tileIds], month],
  );
  return sumEntries(rows, cellIds);
}

export async function countAreaRecordsByTaxon(
  db: Queryable,
  circle: Circle,
): Promise<TaxonRecordCount[]> {
  return (await getAreaRecords(db, circle)).taxonCounts;
}
