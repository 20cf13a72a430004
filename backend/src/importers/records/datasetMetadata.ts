import { text } from 'node:stream/consumers';

import { decodeXML } from 'entities';
import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';

import type { InputFile } from '../input/inputFile';
import { readTextChunks } from '../input/text';
import { previewFile } from '../previewFile';
import { RowCounts } from '../rowCounts';

const emlSchema = z.object({
  eml: z.object({
    dataset: z.object({
      title: z.array(z.string().transform((title) => decodeXML(title))),
      intellectualRights: z.string().default(''),
    }),
  }),
});

interface DatasetMetadata {
  title?: string;
  /** The rights statement as XML, which includes the URL of the licence. */
  rights?: string;
}

/** Reads the Ecological Metadata Language (EML) document at `relativePath` beside `file`, if any. */
export async function readEmlMetadata(
  file: InputFile,
  relativePath: string,
): Promise<DatasetMetadata> {
  const document = await file.findSibling(relativePath);
  if (document === undefined) {
    return {};
  }
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    // The parser does not decode numeric character references, so decodeXML decodes all entities.
    processEntities: false,
    stopNodes: ['*.intellectualRights'],
    isArray: (tagName) => tagName === 'title',
  });
  const dataset = emlSchema.safeParse(parser.parse(await text(readTextChunks(document)))).data?.eml
    .dataset;
  return { title: dataset?.title.find(Boolean), rights: dataset?.intellectualRights };
}

/** Reads data set titles by id from the citation.csv of an Atlas of Living Australia download. */
export async function readAlaTitles(file: InputFile): Promise<Map<string, string>> {
  const titlesById = new Map<string, string>();
  const citationFile = await file.findSibling('citation.csv');
  const previews = citationFile
    ? await previewFile({ file: citationFile, contentType: 'text' })
    : [];
  const table = previews[0]?.tables.find((candidate) => candidate.hasColumns('UID', 'Name'));
  if (table !== undefined) {
    const readId = table.createColumnReader('UID');
    const readTitle = table.createColumnReader('Name');
    await table.forEachRow(new RowCounts(), (row) => titlesById.set(readId(row), readTitle(row)));
  }
  return titlesById;
}
