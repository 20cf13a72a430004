import type { DateCriterion, DateRange, Hemisphere } from '~/lib/dexSearch/dateRange';
import type { DexFilters, Place } from '~/lib/dexSearch/filters';
import type { SearchQuery } from '~/lib/dexSearch/searchQuery';
import type { SqlValue } from '~/platform/sqliteTypes';

/** A boolean expression over a row of `entries`. */
export interface Condition {
  sql: string;
  parameters: SqlValue[];
}

export const ALL_ENTRIES: Condition = { sql: 'TRUE', parameters: [] };

const OBSERVED_DATE = 'substr(observed_at, 1, 10)';
const OBSERVED_MONTH_AND_DAY = 'substr(observed_at, 6, 5)';

function createCondition(sql: string, ...parameters: SqlValue[]): Condition {
  return { sql, parameters };
}

function joinConditions(operator: 'AND' | 'OR', conditions: Condition[]): Condition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** Unlike LIKE, `instr` has no wildcard characters. */
function matchText(text: string): Condition {
  return createCondition(
    `taxon_id IN (SELECT id FROM taxa WHERE instr(taxa.search_text, ?))
     OR instr(entries.search_text, ?)`,
    text,
    text,
  );
}

function matchRange({ from, to }: DateRange, isAnnual: boolean): Condition {
  const date = isAnnual ? OBSERVED_MONTH_AND_DAY : OBSERVED_DATE;
  const operator = isAnnual && from > to ? 'OR' : 'AND';
  return createCondition(`${date} >= ? ${operator} ${date} <= ?`, from, to);
}

function matchDates(dates: DateCriterion, defaultHemisphere: Hemisphere): Condition {
  const south = matchRange(dates.south, dates.isAnnual);
  const north = matchRange(dates.north, dates.isAnnual);
  return createCondition(
    `CASE WHEN coalesce(coarse_lat < 0, ?) THEN ${south.sql} ELSE ${north.sql} END`,
    Number(defaultHemisphere === 'south'),
    ...south.parameters,
    ...north.parameters,
  );
}

function matchPlace({ placeName, position }: Place): Condition {
  return placeName === null && position !== null
    ? createCondition(
        'place_name IS NULL AND coarse_lat = ? AND coarse_lon = ?',
        position.lat,
        position.lon,
      )
    : createCondition('place_name = ?', placeName);
}

function listFilterConditions(filters: DexFilters): Condition[] {
  const { groups, isFavourite, hasNote, fromDate, toDate, place } = filters;
  return [
    groups.length > 0 &&
      createCondition(
        'taxon_id IN (SELECT id FROM taxa WHERE taxon_group IN (SELECT value FROM json_each(?)))',
        JSON.stringify(groups),
      ),
    isFavourite && createCondition('favourite = 1'),
    hasNote && createCondition("note <> ''"),
    fromDate !== '' && createCondition(`${OBSERVED_DATE} >= ?`, fromDate),
    toDate !== '' && createCondition(`${OBSERVED_DATE} <= ?`, toDate),
    place !== null && matchPlace(place),
  ].filter((condition) => condition !== false);
}

/** `defaultHemisphere` applies to entries without a position. */
export function createSearchCondition(
  { words, dates, ambiguousWord }: SearchQuery,
  filters: DexFilters,
  defaultHemisphere: Hemisphere,
): Condition {
  const conditions = [...listFilterConditions(filters), ...words.map(matchText)];
  if (dates !== undefined) {
    const alternatives = ambiguousWord === undefined ? [] : [matchText(ambiguousWord)];
    conditions.push(joinConditions('OR', [matchDates(dates, defaultHemisphere), ...alternatives]));
  }
  return conditions.length === 0 ? ALL_ENTRIES : joinConditions('AND', conditions);
}
