import {
  type ExploreQuery,
  type ExploreResponse,
  GRID_CELLS_PER_DEGREE,
  type RecordsQuery,
  type RecordsResponse,
} from '@spoorbook/contract';
import type pg from 'pg';

import { countAreaRecordsByTaxon, getAreaRecords } from '../db/cellRecordCounts';
import { listDatasetCredits } from '../db/datasets';
import { coarsenToPoints } from '../db/mapCoarsening';
import { getTaxonMap } from '../db/recordMaps';
import { getTaxaByKey } from '../db/taxa';
import { filterCountsByGroup } from '../db/taxonGroups';

export const MAX_EXPLORE_TAXA = 200;

export async function getTaxonRecords(
  pool: pg.Pool,
  taxonKey: number,
  filters: RecordsQuery,
): Promise<RecordsResponse> {
  const map = await getTaxonMap(pool, taxonKey, filters);
  const { points, cellSize } = coarsenToPoints(map.cellCounts, map.cellSize);
  return {
    points,
    total: map.total,
    cellSizeDegrees: cellSize / GRID_CELLS_PER_DEGREE,
    monthCounts: map.monthCounts,
    yearRange: map.yearRange,
    credits: await listDatasetCredits(pool, map.datasetKeys),
  };
}

export async function exploreArea(
  pool: pg.Pool,
  { month, lat, lon, radiusKm, group }: ExploreQuery,
): Promise<ExploreResponse> {
  const circle = { centre: { lat, lon }, radiusKm };
  const { taxonCounts, datasetKeys } = await getAreaRecords(pool, circle, month);
  const matchingCounts = group ? await filterCountsByGroup(pool, taxonCounts, group) : taxonCounts;
  const listedCounts = matchingCounts.slice(0, MAX_EXPLORE_TAXA);
  const taxaByKey = await getTaxaByKey(
    pool,
    listedCounts.map(({ taxonKey }) => taxonKey),
  );
  return {
    taxa: listedCounts.flatMap(({ taxonKey, recordCount }) => {
      // A taxonomy import can delete a taxon between the two queries.
      const taxon = taxaByKey.get(taxonKey);
      return taxon === undefined ? [] : [{ taxon, recordCount }];
    }),
    taxonCount: matchingCounts.length,
    hasAreaRecords:
      taxonCounts.length > 0 || (await countAreaRecordsByTaxon(pool, circle)).length > 0,
    credits: await listDatasetCredits(pool, datasetKeys),
  };
}
