import type { Row, Table } from '../tables/table';

const CAPTIVE_REASON = 'captive animal';

/** The patterns match GBIF's constants (FOSSIL_SPECIMEN) and Darwin Core's terms (FossilSpecimen). */
const EXCLUSION_RULES = [
  {
    column: 'occurrenceStatus',
    pattern: /^(absent|absence|excluded|not.?detected)$/i,
    reason: 'absence',
  },
  { column: 'basisOfRecord', pattern: /fossil/i, reason: 'fossil' },
  { column: 'basisOfRecord', pattern: /living.?specimen/i, reason: CAPTIVE_REASON },
  {
    column: 'establishmentMeans',
    pattern: /^(captive|cultivated|managed)/i,
    reason: CAPTIVE_REASON,
  },
  {
    column: 'degreeOfEstablishment',
    pattern: /^(captive|cultivated|managed)/i,
    reason: CAPTIVE_REASON,
  },
  // Museums rarely flag a specimen from a zoo in any other column.
  {
    column: 'locality',
    pattern: /\bzoo\b|\bzoological (garden|park)/i,
    reason: 'locality is a zoo',
  },
];

/** Creates a function that returns why a row is not the presence of a wild animal, if it is not. */
export function createExclusionReader(table: Table): (row: Row) => string | undefined {
  const rules = EXCLUSION_RULES.map((rule) => ({
    ...rule,
    read: table.createColumnReader(rule.column),
  }));
  const readStatus = table.createColumnReader('occurrenceStatus');
  const readCount = table.createColumnReader('individualCount');
  return (row) => {
    // A row without a status states an absence by a count of zero.
    if (readStatus(row) === '' && table.parseNumber(readCount(row)) === 0) {
      return 'absence';
    }
    return rules.find(({ pattern, read }) => pattern.test(read(row)))?.reason;
  };
}
