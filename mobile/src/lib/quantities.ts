const LOCALE = 'en-GB';

/** Formats `value` with thousands separators and at most `decimalCount` decimals. */
export function formatNumber(value: number, decimalCount = 0): string {
  return value.toLocaleString(LOCALE, { maximumFractionDigits: decimalCount });
}

/** Gives "640 m", "1.25 km", "11 km" or "1,204 km". */
export function formatDistance(metres: number): string {
  if (Math.round(metres) < 1000) {
    return `${formatNumber(metres)} m`;
  }
  const kilometres = metres / 1000;
  return `${formatNumber(kilometres, kilometres < 100 ? 2 : 0)} km`;
}
