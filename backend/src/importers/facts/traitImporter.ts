import { type ConservationCategory, factTopicSchema } from '@spoorbook/contract';

import { createFact, createStatusFact, FACT_SOURCES, type FactSourceId } from './factSources';
import { isKnownError } from './knownErrors';
import { createSpeciesMatcher, type SpeciesMatch } from './speciesMatcher';
import { TraitRow } from './traitRow';
import { saveImportedFacts, type SourcedFact } from '../../db/factUpdates';
import { createTableImporter, type ImportContext, type Importer } from '../importer';
import { ImportError } from '../importError';
import { requireDecodedText } from '../input/text';
import { UNKNOWN_SPECIES } from '../rowCounts';
import type { ColumnReader, Table } from '../tables/table';
import { addEnglishNames } from '../taxonomy/commonNames';

const SIGNIFICANT_DIGIT_COUNT = 4;

/** Lengths are in mm, weights in g and lifespans in years. Texts are complete sentences. */
export interface TraitValues {
  bodyLength?: number;
  snoutVentLength?: number;
  maxBodyLength?: number;
  wingLength?: number;
  adultWeight?: number;
  maxWeight?: number;
  typicalLifespan?: number;
  maxLifespan?: number;
  status?: ConservationCategory;
  diet?: string;
  habitat?: string;
  activity?: string;
  migration?: string;
  breeding?: string;
  range?: string;
}

/** Describes a published table that has one row for each species. */
export interface TraitMapping {
  formatName: string;
  sourceId: FactSourceId;
  /** The columns that identify the format, including all that mark a value as unreliable. */
  requiredColumns: string[];
  getScientificName: (row: TraitRow) => string;
  /** Used to recognize a species that has since moved to another genus. */
  getCommonName?: (row: TraitRow) => string;
  /** Names to add to the catalogue, the preferred one first. */
  getEnglishNames?: (row: TraitRow) => string[];
  getSkipReason?: (row: TraitRow) => string | undefined;
  getValues: (row: TraitRow) => TraitValues;
}

interface SpeciesRow extends SpeciesMatch {
  name: string;
  facts: SourcedFact[];
  englishNames: string[];
}

function createFacts(sourceId: FactSourceId, taxonKey: number, values: TraitValues): SourcedFact[] {
  return factTopicSchema.options.flatMap((topic) => {
    if (topic === 'status') {
      return values.status ? createStatusFact(sourceId, taxonKey, values.status) : [];
    }
    const value = topic === 'referencePhoto' ? undefined : values[topic];
    if (value === undefined) {
      return [];
    }
    const text =
      typeof value === 'number'
        ? String(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)))
        : requireDecodedText(value);
    return createFact(sourceId, taxonKey, topic, text);
  });
}

function readValues(mapping: TraitMapping, row: TraitRow): TraitValues {
  try {
    return mapping.getValues(row);
  } catch (cause) {
    throw new ImportError(`cannot read the row of ${mapping.getScientificName(row)}`, { cause });
  }
}

async function importTraits(mapping: TraitMapping, table: Table, context: ImportContext) {
  const { client, catalogue, counts } = context;
  const matchSpecies = createSpeciesMatcher(catalogue);
  const readersByColumn = new Map<string, ColumnReader>();
  const speciesRows: SpeciesRow[] = [];
  await table.forEachRow(counts, (cells) => {
    const row = new TraitRow(table, cells, readersByColumn);
    const name = mapping.getScientificName(row);
    const skipReason = mapping.getSkipReason?.(row);
    const match = matchSpecies(name, mapping.getCommonName?.(row) ?? '');
    if (skipReason !== undefined || match === undefined) {
      counts.addSkippedExample(skipReason ?? UNKNOWN_SPECIES, name);
      return;
    }
    const facts = createFacts(mapping.sourceId, match.species.key, readValues(mapping, row)).filter(
      ({ topic }) => !isKnownError(mapping.sourceId, name, topic),
    );
    speciesRows.push({ ...match, name, facts, englishNames: mapping.getEnglishNames?.(row) ?? [] });
  });

  const factsByTaxonKey = new Map<number, SourcedFact[]>();
  speciesRows.sort((left, right) => left.nameDistance - right.nameDistance);
  for (const { species, name, facts, englishNames } of speciesRows) {
    if (factsByTaxonKey.has(species.key)) {
      counts.addSkippedExample('another row describes the same species', name);
    } else {
      factsByTaxonKey.set(species.key, facts);
      addEnglishNames(catalogue, species, englishNames);
      counts.addRow(
        facts.length > 0 ? undefined : 'only missing, inferred or doubtful values',
        name,
      );
    }
  }
  await saveImportedFacts(client, FACT_SOURCES[mapping.sourceId].citation, factsByTaxonKey);
}

export function createTraitImporter(mapping: TraitMapping): Importer {
  return createTableImporter({
    formatName: mapping.formatName,
    isAlwaysQuoted: true,
    matchesTable: (table) => table.hasColumns(...mapping.requiredColumns),
    importTable: (table, context) => importTraits(mapping, table, context),
  });
}
