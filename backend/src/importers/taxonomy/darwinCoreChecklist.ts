import { RANKS } from '@spoorbook/contract';

import { applyChecklist } from './applyChecklist';
import type { NameUsage } from './checklist';
import { createLineageReader, isOutsideAnimalKingdom } from './lineage';
import { createTableImporter, type ImportContext } from '../importer';
import { NOT_AN_ANIMAL, RowCounts } from '../rowCounts';
import type { Row, Table } from '../tables/table';

/** Occurrence tables also have the columns of a checklist. */
const OCCURRENCE_COLUMNS = ['decimalLatitude', 'basisOfRecord', 'occurrenceID', 'gbifID'];
/** A bare number is never a TSN: other publishers number their taxa too. */
const TSN_PATTERN = /^(?:ITIS|TSN|urn:lsid:itis\.gov:itis_tsn):\s*([1-9]\d{0,9})$/i;
const NOT_ACCEPTED_PATTERN = /synonym|invalid|unaccepted|not accepted/i;
const ENGLISH_PATTERN = /^(en([-_].*)?|eng|english)$/i;

function parseRank(text: string): NameUsage['rank'] {
  return [...RANKS, 'subspecies' as const].find(
    (rank) => rank === text.toLowerCase().replace(/\.$/, ''),
  );
}

function createUsageReader(table: Table): (row: Row) => NameUsage {
  const readTaxonId = table.createColumnReader('taxonID');
  const readName = table.createColumnReader('canonicalName', 'scientificName');
  const readRank = table.createColumnReader('taxonRank');
  const readParentId = table.createColumnReader('parentNameUsageID');
  const readAcceptedId = table.createColumnReader('acceptedNameUsageID');
  const readStatus = table.createColumnReader('taxonomicStatus');
  const readVernacularName = table.createColumnReader('vernacularName');
  const readLanguage = table.createColumnReader('language');
  const readLineage = createLineageReader(table);

  const readAcceptedIds = (row: Row, id: string) => {
    const otherIds = readAcceptedId(row)
      .split(/\s*\|\s*/)
      .filter((acceptedId) => acceptedId !== '' && acceptedId !== id);
    if (/misapplied|ambiguous|pro ?parte/i.test(readStatus(row))) {
      return [];
    }
    return otherIds.length > 0 || NOT_ACCEPTED_PATTERN.test(readStatus(row)) ? otherIds : undefined;
  };

  return (row) => {
    const id = readTaxonId(row) || table.readCoreId(row) || readName(row);
    const isEnglish = ENGLISH_PATTERN.test(readLanguage(row) || 'en');
    return {
      id,
      tsn: TSN_PATTERN.exec(id)?.[1],
      name: readName(row),
      rank: parseRank(readRank(row)),
      parentId: readParentId(row),
      acceptedIds: readAcceptedIds(row, id),
      englishNames: isEnglish
        ? readVernacularName(row)
            .split(/\s*[|;]\s*/)
            .filter(Boolean)
        : [],
      lineage: readLineage(row),
    };
  };
}

async function addVernacularNames(table: Table, usagesByCoreId: Map<string, NameUsage>) {
  const readName = table.createColumnReader('vernacularName');
  const readLanguage = table.createColumnReader('language');
  const readIsPreferred = table.createColumnReader('isPreferredName');
  await table.forEachRow(new RowCounts(), (row) => {
    const names = usagesByCoreId.get(table.readCoreId(row))?.englishNames;
    if (names !== undefined && ENGLISH_PATTERN.test(readLanguage(row))) {
      const index = /^(true|1)$/i.test(readIsPreferred(row)) ? 0 : names.length;
      names.splice(index, 0, readName(row));
    }
  });
}

async function importChecklist(table: Table, context: ImportContext): Promise<void> {
  const readUsage = createUsageReader(table);
  const usagesById = new Map<string, NameUsage>();
  const usagesByCoreId = new Map<string, NameUsage>();
  await table.forEachRow(context.counts, (row) => {
    const usage = readUsage(row);
    if (isOutsideAnimalKingdom(usage.lineage)) {
      context.counts.addSkipped(NOT_AN_ANIMAL);
    } else if (usagesById.has(usage.id)) {
      context.counts.addSkippedExample('duplicate taxonID', usage.id);
    } else {
      usagesById.set(usage.id, usage);
      usagesByCoreId.set(table.readCoreId(row), usage);
    }
  });
  for (const extension of table.archive?.tables ?? []) {
    if (extension.archive?.rowType === 'VernacularName') {
      await addVernacularNames(extension, usagesByCoreId);
    }
  }
  applyChecklist({ usagesById, isAuthoritative: false }, context);
}

export const checklistImporter = createTableImporter({
  formatName: 'Darwin Core checklist',
  matchesTable: (table) =>
    (table.archive ? table.archive.rowType === 'Taxon' : table.hasColumns('taxonID')) &&
    table.hasColumns('scientificName', 'taxonRank') &&
    !OCCURRENCE_COLUMNS.some((column) => table.hasColumns(column)),
  importTable: importChecklist,
});
