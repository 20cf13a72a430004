import type { ImportContext } from '../importer';
import { NOT_AN_ANIMAL } from '../rowCounts';
import type { Row, Table } from '../tables/table';
import { createLineageReader, findOrAddSpecies, isOutsideAnimalKingdom } from '../taxonomy/lineage';

interface NameMatch {
  kingdom: string;
  isOtherKingdom: boolean;
  taxonKey: number | undefined;
}

/**
 * Creates a reader of a row's species, which it adds to the catalogue if necessary. A row without an
 * animal species is counted as skipped.
 */
export function createTaxonKeyReader(
  table: Table,
  { catalogue, counts }: ImportContext,
): (row: Row) => number | undefined {
  // An empty species column means a higher rank, whatever scientificName holds.
  const readName = table.createColumnReader(
    table.hasColumns('species') ? 'species' : 'scientificName',
  );
  const readKingdom = table.createColumnReader('kingdom');
  const readLineage = createLineageReader(table);
  // A name has one match for each kingdom, because a plant can have the same name as an animal.
  const matchesByName = new Map<string, NameMatch[]>();

  const addMatch = (row: Row): NameMatch => {
    const { name, kingdom, lineage } = structuredClone({
      name: readName(row),
      kingdom: readKingdom(row),
      lineage: readLineage(row),
    });
    const taxonKey = findOrAddSpecies(catalogue, name, lineage)?.key;
    const match = { kingdom, isOtherKingdom: isOutsideAnimalKingdom(lineage), taxonKey };
    matchesByName.set(name, [...(matchesByName.get(name) ?? []), match]);
    return match;
  };

  return (row) => {
    const name = readName(row);
    const kingdom = readKingdom(row);
    const { isOtherKingdom, taxonKey } =
      matchesByName.get(name)?.find((match) => match.kingdom === kingdom) ?? addMatch(row);
    if (isOtherKingdom) {
      counts.addSkipped(NOT_AN_ANIMAL);
    } else if (taxonKey === undefined) {
      counts.addSkippedExample('not identified as an animal species', name);
    }
    return taxonKey;
  };
}
