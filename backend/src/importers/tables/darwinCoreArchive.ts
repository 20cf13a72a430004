import { text } from 'node:stream/consumers';

import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import { createDelimitedSource } from './delimitedText';
import { Table, type TableLayout } from './table';
import { formatValidationIssues } from '../../validation';
import { ImportError } from '../importError';
import type { InputFile } from '../input/inputFile';
import { readTextChunks, readTextSample } from '../input/text';

const indexSchema = z.coerce.number().int().min(0).max(10_000);

// The defaults are those of the Darwin Core text guide.
const declarationSchema = z.object({
  rowType: z.string(),
  encoding: z.string().default('UTF-8'),
  fieldsTerminatedBy: z.string().default(','),
  fieldsEnclosedBy: z.string().default('"'),
  ignoreHeaderLines: indexSchema.default(0),
  files: z.object({ location: z.array(z.string().trim()) }),
  id: z.object({ index: indexSchema }).optional(),
  coreid: z.object({ index: indexSchema }).optional(),
  field: z
    .array(
      z.object({ term: z.string(), index: indexSchema.optional(), default: z.string().optional() }),
    )
    .default([]),
});
type Declaration = z.infer<typeof declarationSchema>;

const descriptorSchema = z.object({
  archive: z.object({ core: declarationSchema, extension: z.array(declarationSchema).default([]) }),
});

/** Whether `sample` is the start of a Darwin Core Archive's meta.xml. */
export function isArchiveDescriptor(sample: string): boolean {
  return /^\s*</.test(sample) && /<(\w+:)?archive\b[^>]*rs\.tdwg\.org\/dwc\/text/.test(sample);
}

async function readDeclarations(descriptor: InputFile): Promise<Declaration[]> {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    trimValues: false,
    isArray: (tagName) => ['extension', 'field', 'location'].includes(tagName),
  });
  const result = descriptorSchema.safeParse(parser.parse(await text(readTextChunks(descriptor))));
  if (!result.success) {
    throw new ImportError(`invalid meta.xml: ${formatValidationIssues(result.error)}`);
  }
  return [result.data.archive.core, ...result.data.archive.extension];
}

function getLayout(declaration: Declaration, tables: readonly Table[]): TableLayout {
  const sparseColumnNames: (string | undefined)[] = [];
  const defaultValues: Record<string, string> = {};
  for (const field of declaration.field) {
    if (field.index !== undefined) {
      sparseColumnNames[field.index] = field.term;
    }
    if (field.default !== undefined) {
      defaultValues[field.term] = field.default;
    }
  }
  return {
    columnNames: Array.from(sparseColumnNames, (name) => name ?? ''),
    dataStartIndex: declaration.ignoreHeaderLines,
    defaultValues,
    archive: {
      rowType: declaration.rowType.replace(/^.*\//, ''),
      isExtension: declaration.coreid !== undefined,
      idIndex: (declaration.id ?? declaration.coreid)?.index,
      tables,
    },
  };
}

/** Returns the tables that the meta.xml `descriptor` declares, the core first. */
export async function readArchiveTables(descriptor: InputFile): Promise<Table[]> {
  const tables: Table[] = [];
  for (const declaration of await readDeclarations(descriptor)) {
    for (const location of declaration.files.location) {
      const file = await descriptor.findSibling(location);
      if (file === undefined) {
        throw new ImportError(`meta.xml declares ${location}, which is missing`);
      }
      const source = createDelimitedSource(file, await readTextSample(file, declaration.encoding), {
        delimiter: declaration.fieldsTerminatedBy.replace('\\t', '\t'),
        isQuoted: declaration.fieldsEnclosedBy !== '',
        encoding: declaration.encoding,
      });
      tables.push(new Table(file, source, getLayout(declaration, tables)));
    }
  }
  return tables;
}
