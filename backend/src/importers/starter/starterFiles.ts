import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { factTopicSchema, type Rank, RANKS, rankSchema } from '@spoorbook/contract';
import Papa from 'papaparse';
import { z } from 'zod';

import { isFactSourceId } from '../facts/factSources';
import { getGenusName } from '../taxonomy/scientificName';

export const STARTER_DIRECTORY = fileURLToPath(new URL('../../../catalogue', import.meta.url));

const higherTaxonRowSchema = z.object({
  rank: rankSchema,
  scientific_name: z.string(),
  tsn: z.string().optional(),
  parent_rank: rankSchema.optional(),
  parent_name: z.string().default(''),
  common_name: z.string().optional(),
  member_name: z.string().optional(),
});

const speciesRowSchema = z.object({
  scientific_name: z.string(),
  tsn: z.string().optional(),
  common_name: z.string(),
  tier: z.coerce.number().int().min(1).max(3),
  synonyms: z.string().optional(),
});

const factRowSchema = z.object({
  scientific_name: z.string(),
  topic: factTopicSchema,
  value: z.string(),
  source: z.string().refine(isFactSourceId),
});
export type StarterFact = z.infer<typeof factRowSchema>;

export interface StarterTaxon {
  rank: Rank;
  scientificName: string;
  tsn: string | undefined;
  parent: { rank: Rank; scientificName: string } | undefined;
  commonName: string | null;
  memberName: string | null;
  starterTier: number | null;
  synonyms: string[];
}

/** The unparsed content of the catalogue's files. */
interface StarterFiles {
  higherTaxa: string;
  speciesGroups: string[];
  facts: string;
  checksum: string;
}

export async function readStarterFiles(directory: string): Promise<StarterFiles> {
  const readText = (relativePath: string) => readFile(path.join(directory, relativePath), 'utf8');
  const fileNames = await readdir(path.join(directory, 'species'));
  const groupFileNames = fileNames.filter((fileName) => fileName.endsWith('.csv')).sort();
  const files = {
    higherTaxa: await readText('higher-taxa.csv'),
    speciesGroups: await Promise.all(groupFileNames.map((name) => readText(`species/${name}`))),
    facts: await readText('facts.csv'),
  };
  return { ...files, checksum: createHash('sha256').update(JSON.stringify(files)).digest('hex') };
}

function parseRows<Output>(schema: z.ZodType<Output>, text: string): Output[] {
  const { data } = Papa.parse(text, {
    header: true,
    delimiter: ',',
    skipEmptyLines: true,
    transform: (cell) => (cell === '' ? undefined : cell),
  });
  return z.array(schema).parse(data);
}

/** Returns all starter taxa, parents before their children. */
export function parseStarterTaxa(files: StarterFiles): StarterTaxon[] {
  const higherTaxa = parseRows(higherTaxonRowSchema, files.higherTaxa).map((row): StarterTaxon => ({
    rank: row.rank,
    scientificName: row.scientific_name,
    tsn: row.tsn,
    parent: row.parent_rank && { rank: row.parent_rank, scientificName: row.parent_name },
    commonName: row.common_name ?? null,
    memberName: row.member_name ?? null,
    starterTier: null,
    synonyms: [],
  }));
  const speciesRows = files.speciesGroups.flatMap((text) => parseRows(speciesRowSchema, text));
  const species = speciesRows.map((row): StarterTaxon => ({
    rank: 'species',
    scientificName: row.scientific_name,
    tsn: row.tsn,
    parent: { rank: 'genus', scientificName: getGenusName(row.scientific_name) },
    commonName: row.common_name,
    memberName: null,
    starterTier: row.tier,
    synonyms: row.synonyms?.split('|') ?? [],
  }));
  return [...higherTaxa, ...species].sort(
    (left, right) => RANKS.indexOf(left.rank) - RANKS.indexOf(right.rank),
  );
}

export function parseStarterFacts(files: StarterFiles): StarterFact[] {
  return parseRows(factRowSchema, files.facts);
}
