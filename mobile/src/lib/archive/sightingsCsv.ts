import type { Rank, Taxon } from '@spoorbook/contract';
import { unparse } from 'papaparse';

import type { ArchiveData } from './archiveData';
import type { Entry } from '../entry';
import { findTaxonAtRank } from '../taxon';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses leading spaces and values with a line break. */
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]/;
/** Half the diagonal of a 0.1° cell at the equator, rounded up. */
const GRID_UNCERTAINTY_METRES = 7900;

interface Sighting {
  entry: Entry;
  taxon: Taxon;
  photoPaths: string[];
}

function createRankGetter(rank: Rank) {
  return ({ taxon }: Sighting) => findTaxonAtRank(taxon, rank)?.scientificName;
}

/** Keyed by Darwin Core term. Coordinates are numbers, which are not escaped as formulae. */
const COLUMNS: Record<string, (sighting: Sighting) => string | number | null | undefined> = {
  occurrenceID: ({ entry }) => `urn:uuid:${entry.id}`,
  basisOfRecord: () => 'HumanObservation',
  eventDate: ({ entry }) => entry.observedAt,
  scientificName: ({ taxon }) => taxon.scientificName,
  vernacularName: ({ taxon }) => taxon.commonName,
  taxonRank: ({ taxon }) => taxon.rank,
  taxonID: ({ taxon }) => taxon.id,
  kingdom: createRankGetter('kingdom'),
  phylum: createRankGetter('phylum'),
  class: createRankGetter('class'),
  order: createRankGetter('order'),
  family: createRankGetter('family'),
  genus: createRankGetter('genus'),
  locality: ({ entry }) => entry.placeName,
  decimalLatitude: ({ entry }) => entry.position?.lat,
  decimalLongitude: ({ entry }) => entry.position?.lon,
  geodeticDatum: ({ entry }) => entry.position && 'WGS84',
  coordinateUncertaintyInMeters: ({ entry }) => entry.position && GRID_UNCERTAINTY_METRES,
  occurrenceRemarks: ({ entry }) => entry.note,
  associatedMedia: ({ photoPaths }) => photoPaths.join(' | '),
};

export function formatSightingsCsv(data: Pick<ArchiveData, 'entries' | 'taxa' | 'photos'>): string {
  const taxaById = new Map(data.taxa.map((taxon) => [taxon.id, taxon]));
  const pathsByPhotoId = new Map(data.photos.map((photo) => [photo.id, photo.file]));
  const rows = data.entries.map((entry) => {
    const taxon = taxaById.get(entry.taxonId);
    if (taxon === undefined) {
      throw new Error(`data.taxa lacks taxon ${entry.taxonId} of entry ${entry.id}`);
    }
    const photoPaths = entry.photoIds.flatMap((photoId) => pathsByPhotoId.get(photoId) ?? []);
    return Object.values(COLUMNS).map((getValue) => getValue({ entry, taxon, photoPaths }));
  });
  return (
    BYTE_ORDER_MARK + unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PATTERN })
  );
}
