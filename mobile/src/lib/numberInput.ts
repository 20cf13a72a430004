export interface NumberRange {
  min: number;
  max: number;
  isInteger?: boolean;
}

/** Parses a typed number, with a decimal point or comma. Returns undefined unless it is in `range`. */
export function parseNumberInRange(text: string, range: NumberRange): number | undefined {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.').replace(/^[−–]/, '-');
  if (!/^[+-]?(\d+(\.\d*)?|\.\d+)$/.test(normalizedText)) {
    return undefined;
  }
  const value = Number(normalizedText);
  const isAllowed =
    value >= range.min && value <= range.max && (!range.isInteger || Number.isInteger(value));
  return isAllowed ? value : undefined;
}
