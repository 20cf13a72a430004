import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { type Rank, RANKS } from '@spoorbook/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { matchScientificNames } from '../../../db/catalogueSnapshot';
import type { Queryable } from '../../../db/pool';
import { parseModelData } from '../modelFile';
import { getLineage, type TaxonNode, type Taxonomy } from '../taxonomy';

const KINGDOM = { rank: 'kingdom', name: 'Animalia' } as const;

const indexSchema = z.string().regex(/^\d+$/, 'must be a class index').transform(Number);
const nameSchema = z.string().default('');

const classRowSchema = z
  .strictObject({
    first_index: indexSchema,
    last_index: indexSchema,
    label: z.string(),
    kingdom: nameSchema,
    phylum: nameSchema,
    class: nameSchema,
    order: nameSchema,
    family: nameSchema,
    genus: nameSchema,
    species: nameSchema,
    typical_members: nameSchema,
  })
  .refine((row) => row.first_index <= row.last_index, 'last_index must not be below first_index')
  .transform((row) => ({
    firstIndex: row.first_index,
    lastIndex: row.last_index,
    /** Nearest first. Empty for a class that is no animal. */
    lineage: RANKS.map((rank) => ({ rank, name: row[rank] }))
      .filter(({ name }) => name !== '')
      .reverse(),
    typicalNames: row.typical_members.split(/\s*\|\s*/).filter((name) => name !== ''),
  }));

/** A run of consecutive classes that mean the same taxon. */
type ClassRow = z.infer<typeof classRowSchema>;

export interface ResolvedClass extends Pick<ClassRow, 'firstIndex' | 'lastIndex'> {
  /** The nearest listed taxon and its ancestors. Empty for a class that is no animal. */
  lineage: TaxonNode[];
  /** False if the class means an unlisted member of `lineage[0]`. */
  isListed: boolean;
  /** Members that photos of this class usually show. The shares sum to at most 1. */
  typicalMembers: { node: TaxonNode; share: number }[];
}

/** Reads the class table, which must list each class index once, in order, from 0. */
export async function readClassTable(filePath: string): Promise<ClassRow[]> {
  const records = parse(await readFile(filePath), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
    trim: true,
  });
  let expectedIndex = 0;
  return records.map((record, recordIndex) => {
    const source = `Row ${recordIndex + 1} of ${path.basename(filePath)}`;
    const row = parseModelData(classRowSchema, record, source);
    if (row.firstIndex !== expectedIndex) {
      throw new Error(`${source} has first_index ${row.firstIndex}; expected ${expectedIndex}`);
    }
    expectedIndex = row.lastIndex + 1;
    return row;
  });
}

/** Returns the share of the item at `position` in a list whose weights are 1, 1/2, 1/3 and so on. */
function getZipfShare(position: number, itemCount: number): number {
  const weights = Array.from({ length: itemCount }, (_item, index) => 1 / (index + 1));
  return 1 / (position + 1) / weights.reduce((sum, weight) => sum + weight);
}

export async function resolveClasses(
  db: Queryable,
  taxonomy: Taxonomy,
  rows: readonly ClassRow[],
): Promise<ResolvedClass[]> {
  const names = rows.flatMap((row) => [
    ...row.lineage.map(({ name }) => name),
    ...row.typicalNames,
  ]);
  const nodesByName = new Map<string, TaxonNode[]>();
  for (const { name, taxonKey } of await matchScientificNames(db, [
    KINGDOM.name,
    ...new Set(names),
  ])) {
    const node = taxonomy.nodesByKey.get(taxonKey);
    if (node !== undefined) {
      nodesByName.set(name, [...(nodesByName.get(name) ?? []), node]);
    }
  }
  const findNode = ({ name, rank }: { name: string; rank: Rank }) =>
    nodesByName.get(name)?.find(({ row }) => row.rank === rank);

  return rows.map(({ firstIndex, lastIndex, lineage, typicalNames }) => {
    const nodes = lineage.length === 0 ? [] : [...lineage, KINGDOM].map(findNode);
    return {
      firstIndex,
      lastIndex,
      lineage: getLineage(nodes.find((node) => node !== undefined)),
      isListed: nodes[0] !== undefined,
      typicalMembers: typicalNames.flatMap((name, position) => {
        const node = nodesByName.get(name)?.[0];
        return node === undefined
          ? []
          : { node, share: getZipfShare(position, typicalNames.length) };
      }),
    };
  });
}
