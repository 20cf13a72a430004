import { text } from 'node:stream/consumers';

import type { ImportContext, Importer } from '../importer';
import type { InputFile } from '../input/inputFile';
import { readTextChunks } from '../input/text';
import { UNKNOWN_SPECIES } from '../rowCounts';

/** A binomial or trinomial, with an optional author and year. */
const NAME_PATTERN = /^[A-Z][a-z]+([\s_]+[a-z-]+){1,2}( \(?\p{Lu}[^\t|;]*\d{4}\)?)?$/u;

/** Drops comments, and the bullets, quotes and separators that editors and spreadsheets add. */
function listEntries(lines: readonly string[]): string[] {
  return lines
    .map((line) => line.replace(/#.*/, '').replace(/^[\s"*•-]+|[\s",;]+$/g, ''))
    .filter((entry) => entry !== '');
}

async function importNameList(file: InputFile, { catalogue, counts }: ImportContext) {
  for (const name of listEntries((await text(readTextChunks(file))).split('\n'))) {
    const species = catalogue.findSpecies(name);
    if (species === undefined) {
      counts.addSkippedExample(UNKNOWN_SPECIES, name);
    } else {
      catalogue.updateTaxon(species, { isCommonlyObserved: true });
      counts.addTaken();
    }
  }
}

/** Imports one scientific name per line, and marks those species as commonly observed. */
export const nameListImporter: Importer = {
  formatName: 'list of commonly observed species',
  createTask: ({ file, lines }) => {
    const entries = listEntries(lines);
    const nameCount = entries.filter((entry) => NAME_PATTERN.test(entry)).length;
    return nameCount > entries.length / 2 ? (context) => importNameList(file, context) : undefined;
  },
};
