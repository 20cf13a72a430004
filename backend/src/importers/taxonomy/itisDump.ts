import { applyChecklist } from './applyChecklist';
import type { NameUsage } from './checklist';
import type { ImportContext, Importer } from '../importer';
import type { InputFile } from '../input/inputFile';
import { NOT_AN_ANIMAL, RowCounts } from '../rowCounts';
import { createDelimitedSource } from '../tables/delimitedText';
import { type Row, Table } from '../tables/table';

const DIALECT = { delimiter: '|', isQuoted: false, encoding: 'iso-8859-1' };
const ANIMAL_KINGDOM_ID = '5';
const ANIMAL_LINEAGE = { kingdom: 'Animalia' };

const UNIT_FIELD_COUNT = 26;
const UNIT_FIELD_INDEXES = {
  tsn: 0,
  nameUsage: 10,
  unacceptReason: 11,
  parentTsn: 17,
  kingdomId: 20,
  rankId: 21,
  completeName: 25,
};
const UNIT_LINE_PATTERN = /^\s*\d+\s*\|([^|]*\|){9}\s*(valid|invalid|accepted|not accepted)\s*\|/;

const RANK_BY_ID: Record<string, NameUsage['rank']> = {
  10: 'kingdom',
  30: 'phylum',
  60: 'class',
  100: 'order',
  140: 'family',
  180: 'genus',
  220: 'species',
  230: 'subspecies',
};

/** The dump's files have no header. */
function createDumpTable(file: InputFile, columnNames: string[]): Table {
  const source = createDelimitedSource(file, '', DIALECT);
  return new Table(file, source, { columnNames, dataStartIndex: 0 });
}

/** The other tables are found by name, with the extension of `unitsFile` if it was given one. */
async function findDumpTable(unitsFile: InputFile, tableName: string, columnNames: string[]) {
  const extension = /taxonomic_units([^/\\]*)$/.exec(unitsFile.name)?.[1] ?? '';
  const file = await unitsFile.findSibling(tableName + extension);
  return file && createDumpTable(file, columnNames);
}

function getUnitField(row: Row, field: keyof typeof UNIT_FIELD_INDEXES): string {
  return row[UNIT_FIELD_INDEXES[field]]?.trim() ?? '';
}

async function readUnits(file: InputFile, counts: RowCounts): Promise<Map<string, NameUsage>> {
  const usagesById = new Map<string, NameUsage>();
  const table = createDumpTable(file, new Array<string>(UNIT_FIELD_COUNT).fill(''));
  await table.forEachRow(counts, (row) => {
    const tsn = getUnitField(row, 'tsn');
    const name = getUnitField(row, 'completeName');
    if (name === '' || !/^\d{1,10}$/.test(tsn)) {
      counts.addSkippedExample('incomplete row', tsn);
    } else if (getUnitField(row, 'kingdomId') !== ANIMAL_KINGDOM_ID) {
      counts.addSkipped(NOT_AN_ANIMAL);
    } else if (/misapplied|pro parte/.test(getUnitField(row, 'unacceptReason'))) {
      counts.addSkippedExample('misapplied name', name);
    } else if (usagesById.has(tsn)) {
      counts.addSkippedExample('duplicate TSN', tsn);
    } else {
      usagesById.set(tsn, {
        id: tsn,
        tsn,
        name,
        rank: RANK_BY_ID[getUnitField(row, 'rankId')],
        parentId: getUnitField(row, 'parentTsn'),
        acceptedIds: getUnitField(row, 'nameUsage') === 'valid' ? undefined : [],
        englishNames: [],
        lineage: ANIMAL_LINEAGE,
      });
    }
  });
  return usagesById;
}

async function importDump(unitsFile: InputFile, context: ImportContext): Promise<void> {
  const usagesById = await readUnits(unitsFile, context.counts);
  // The reported counts are those of taxonomic_units; the other tables only annotate its rows.
  const counts = new RowCounts();

  const links = await findDumpTable(unitsFile, 'synonym_links', ['tsn', 'tsn_accepted', 'date']);
  await links?.forEachRow(counts, ([tsn = '', acceptedTsn = '']) => {
    usagesById.get(tsn)?.acceptedIds?.push(acceptedTsn);
  });

  const vernacularColumns = ['tsn', 'vernacular_name', 'language', 'approved', 'date', 'vern_id'];
  const vernaculars = await findDumpTable(unitsFile, 'vernaculars', vernacularColumns);
  await vernaculars?.forEachRow(counts, ([tsn = '', name = '', language]) => {
    if (language === 'English') {
      usagesById.get(tsn)?.englishNames.push(name.trim());
    }
  });

  applyChecklist({ usagesById, isAuthoritative: true }, context);
}

export const itisDumpImporter: Importer = {
  formatName: 'ITIS dump',
  createTask: ({ file, lines }) =>
    lines.slice(0, 10).some((line) => UNIT_LINE_PATTERN.test(line))
      ? (context) => importDump(file, context)
      : undefined,
};
