import type { Position } from '@spoorbook/contract';

/** Formats a grid position as "51.5° N, 0.2° W". */
export function formatPosition({ lat, lon }: Position): string {
  const latitude = `${Math.abs(lat).toFixed(1)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lon).toFixed(1)}° ${lon < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}
