import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';

import type { OpenClipModelConfig } from './openClipConfig';

const WORD_PATTERN = /'s|'t|'re|'ve|'m|'ll|'d|\p{L}+|\p{N}|[^\s\p{L}\p{N}]+/gu;
const WORD_END = '</w>';
const BYTE_COUNT = 256;
/** Each byte with and without WORD_END, and the start and end tokens. */
export const BASE_TOKEN_COUNT = 2 * BYTE_COUNT + 2;

/** Converts text to token ids, including the start and end tokens. */
type Tokenizer = (text: string) => number[];

/** A visible Latin-1 character stands for its own byte. The other bytes count up from U+0100. */
function createByteSymbols(): string[] {
  let nextCodePoint = BYTE_COUNT;
  return Array.from({ length: BYTE_COUNT }, (_item, byte) => {
    const character = String.fromCodePoint(byte);
    return /[!-~¡-¬®-ÿ]/.test(character) ? character : String.fromCodePoint(nextCodePoint++);
  });
}

function mergeSymbols(symbols: string[], mergeRanks: ReadonlyMap<string, number>): string[] {
  const pairRanks = symbols.map(
    (_symbol, index) => mergeRanks.get(symbols.slice(index, index + 2).join(' ')) ?? Infinity,
  );
  const bestRank = Math.min(...pairRanks);
  if (bestRank === Infinity) {
    return symbols;
  }
  const index = pairRanks.indexOf(bestRank);
  return mergeSymbols(
    symbols.toSpliced(index, 2, symbols.slice(index, index + 2).join('')),
    mergeRanks,
  );
}

/** Reads CLIP's byte-pair encoding from a gzipped merge list, bpe_simple_vocab_16e6.txt.gz. */
export async function readTokenizer(
  filePath: string,
  config: OpenClipModelConfig['text_cfg'],
): Promise<Tokenizer> {
  const lines = (await promisify(gunzip)(await readFile(filePath))).toString().split('\n');
  const mergeCount = config.vocab_size - BASE_TOKEN_COUNT;
  // The first line is a version comment.
  const merges = lines.slice(1, 1 + mergeCount);
  if (merges.length !== mergeCount) {
    throw new Error(
      `${filePath} has ${merges.length} merges, but vocab_size requires ${mergeCount}`,
    );
  }
  const byteSymbols = createByteSymbols();
  const alphabet = byteSymbols.toSorted();
  const vocabulary = [
    ...alphabet,
    ...alphabet.map((symbol) => symbol + WORD_END),
    ...merges.map((merge) => merge.replace(' ', '')),
  ];
  const tokenIds = new Map(vocabulary.map((symbol, id) => [symbol, id]));
  const mergeRanks = new Map(merges.map((merge, rank) => [merge, rank]));
  const [startTokenId, endTokenId] = [vocabulary.length, vocabulary.length + 1];

  function encodeWord(word: string): number[] {
    const bytes = [...Buffer.from(word)];
    const symbols = bytes.map(
      (byte, index) => (byteSymbols[byte] ?? '') + (index === bytes.length - 1 ? WORD_END : ''),
    );
    return mergeSymbols(symbols, mergeRanks).flatMap((symbol) => tokenIds.get(symbol) ?? []);
  }

  return (text) => {
    const cleanText = text.normalize().replace(/[‘’ʼ]/g, "'").replace(/[“”]/g, '"').toLowerCase();
    const ids = (cleanText.match(WORD_PATTERN) ?? []).flatMap(encodeWord);
    return [startTokenId, ...ids.slice(0, config.context_length - 2), endTokenId];
  };
}
