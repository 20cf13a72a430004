/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

/** Folds case, accents, apostrophes, hyphens and whitespace, for both indexed text and queries. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '')
    .replace(/[æđıłøœß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/[“”]/g, '"')
    .replace(/[\s\u2010-\u2015-]+/g, ' ')
    .trim();
}
