const LOCALE = 'en-GB';
const SQUARE_METRES_PER_HECTARE = 10_000;
const SQUARE_METRES_PER_SQUARE_KM = 1_000_000;

/** Formats `value` with thousands separators and at most `decimalCount` decimals. */
function formatNumber(value: number, decimalCount = 0): string {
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

/** Gives "800 m²", "25 ha" or "1.5 km²". */
export function formatArea(squareMetres: number): string {
  const roundedArea = Number(squareMetres.toPrecision(3));
  if (roundedArea < SQUARE_METRES_PER_HECTARE) {
    return `${formatNumber(roundedArea)} m²`;
  }
  return roundedArea < SQUARE_METRES_PER_SQUARE_KM
    ? `${formatNumber(roundedArea / SQUARE_METRES_PER_HECTARE, 2)} ha`
    : `${formatNumber(roundedArea / SQUARE_METRES_PER_SQUARE_KM, 2)} km²`;
}

/** Gives "40 min", "3 h" or "2 h 45 min", and never less than "1 min". */
export function formatDuration(minutes: number): string {
  const totalMinutes = Math.max(1, Math.round(minutes));
  const hourCount = Math.floor(totalMinutes / 60);
  const minuteCount = totalMinutes % 60;
  return [hourCount > 0 && `${formatNumber(hourCount)} h`, minuteCount > 0 && `${minuteCount} min`]
    .filter(Boolean)
    .join(' ');
}
