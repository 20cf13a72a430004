import {
  type ExploreQuery,
  type ExploreResponse,
  getTaxonGroup,
  type Position,
  type RecordsQuery,
  type RecordsResponse,
  type Taxon,
} from '@spoorbook/contract';

import { getDistanceMetres } from '~/lib/geometry';
import { MONTHS } from '~/lib/months';

import { BADGER, GREY_HERON, RED_FOX, SAMPLE_TAXA } from './taxa';

interface SampleRecords {
  taxon: Taxon;
  position: Position;
  year: number;
  month: number;
  count: number;
}

const LONDON = { lat: 51.5, lon: -0.1 };
const SITES = [
  LONDON,
  { lat: 51.5, lon: -2.6 },
  { lat: 53.5, lon: -2.2 },
  { lat: 55.9, lon: -3.2 },
];
const YEAR_RANGE = { from: 2020, to: 2020 + SITES.length - 1 };
const CREDITS = [{ source: 'Sample wildlife survey', licence: 'CC0 1.0' }];

/** Each site was surveyed in one year. A month's count is its number times the species' factor. */
const SAMPLE_RECORDS: SampleRecords[] = [BADGER, GREY_HERON, RED_FOX].flatMap((taxon, taxonIndex) =>
  SITES.flatMap((position, siteIndex) =>
    MONTHS.map((month) => ({
      taxon,
      position,
      year: YEAR_RANGE.from + siteIndex,
      month,
      count: month * (taxonIndex + 1),
    })),
  ),
);

function sumCounts(records: SampleRecords[]): number {
  return records.reduce((sum, { count }) => sum + count, 0);
}

export function getSampleRecords(
  taxonId: string,
  { year_from = 0, year_to = Infinity, months = MONTHS }: RecordsQuery,
): RecordsResponse {
  const ofTaxon = SAMPLE_RECORDS.filter(({ taxon }) =>
    [...taxon.ancestry, taxon].some(({ id }) => id === taxonId),
  );
  const inYears = ofTaxon.filter(({ year }) => year >= year_from && year <= year_to);
  const selected = inYears.filter(({ month }) => months.includes(month));
  return {
    points: SITES.map((site) => ({
      ...site,
      count: sumCounts(selected.filter(({ position }) => position === site)),
    })).filter(({ count }) => count > 0),
    total: sumCounts(selected),
    cellSizeDegrees: 0.1,
    monthCounts: MONTHS.map((month) =>
      sumCounts(inYears.filter((records) => records.month === month)),
    ),
    yearRange: ofTaxon.length > 0 ? YEAR_RANGE : null,
    credits: selected.length > 0 ? CREDITS : [],
  };
}

export function exploreSampleRecords({
  month,
  radiusKm,
  group,
  ...centre
}: ExploreQuery): ExploreResponse {
  const inArea = SAMPLE_RECORDS.filter(
    ({ position }) => getDistanceMetres(position, centre) <= radiusKm * 1000,
  );
  const inMonth = inArea.filter((records) => records.month === month);
  const taxa = SAMPLE_TAXA.map((taxon) => ({
    taxon,
    recordCount: sumCounts(inMonth.filter((records) => records.taxon === taxon)),
  }))
    .filter(({ recordCount }) => recordCount > 0)
    .filter(({ taxon }) => group === undefined || getTaxonGroup(taxon) === group)
    .sort((first, second) => second.recordCount - first.recordCount);
  return {
    taxa,
    taxonCount: taxa.length,
    hasAreaRecords: inArea.length > 0,
    credits: taxa.length > 0 ? CREDITS : [],
  };
}
