export type DecimalSeparator = '.' | ',' | 'unknown';

// One separator followed by exactly three digits, as in 1,234, could be either kind.
const AMBIGUOUS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_NUMBER_PATTERN = /^-?\d+(\.\d+)?$/;
const DECIMAL_POINT_PATTERN = /^[+-]?(\d*|\d{1,3}(,\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;
const DECIMAL_COMMA_PATTERN = /^[+-]?(\d*|\d{1,3}(\.\d{3})+)(,\d+)?(e[+-]?\d+)?$/i;

/** Infers the decimal separator of a table from its unambiguous numbers. */
export function detectDecimalSeparator(cells: readonly string[]): DecimalSeparator {
  const values = cells.map((cell) => cell.trim()).filter((cell) => !AMBIGUOUS_PATTERN.test(cell));
  const countValues = (separator: string, pattern: RegExp) =>
    values.filter((value) => value.includes(separator) && pattern.test(value)).length;
  const pointCount = countValues('.', DECIMAL_POINT_PATTERN);
  const commaCount = countValues(',', DECIMAL_COMMA_PATTERN);
  if (pointCount === commaCount) {
    return 'unknown';
  }
  return pointCount > commaCount ? '.' : ',';
}

/** Parses a decimal number with optional digit grouping. Returns NaN if invalid or ambiguous. */
export function parseDecimal(text: string, separator: DecimalSeparator): number {
  // Fast path for nearly every number of a large file.
  if (separator !== ',' && PLAIN_NUMBER_PATTERN.test(text)) {
    return Number(text);
  }
  const compactText = text.replace('\u2212', '-').replace(/(?<=\d)[\s'’](?=\d{3}\b)/g, '');
  if (separator === ',') {
    return DECIMAL_COMMA_PATTERN.test(compactText)
      ? parseFloat(compactText.replaceAll('.', '').replace(',', '.'))
      : NaN;
  }
  if (separator === 'unknown' && compactText.includes(',')) {
    return NaN;
  }
  return DECIMAL_POINT_PATTERN.test(compactText)
    ? parseFloat(compactText.replaceAll(',', ''))
    : NaN;
}
