import { format } from 'date-fns';

/** January is 1. */
export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

const MONTH_PATTERNS = { long: 'LLLL', short: 'LLL' };

export function formatMonth(month: number, width: keyof typeof MONTH_PATTERNS = 'long'): string {
  return format(new Date(2000, month - 1, 15), MONTH_PATTERNS[width]);
}
