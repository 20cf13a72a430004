import type { Fact, FactUnit } from './fact';

interface DisplayUnit {
  /** Size of this unit in the stored unit. */
  factor: number;
  singular: string;
  plural: string;
}

/** Display units for each stored unit, smallest first. */
const DISPLAY_UNITS: Record<FactUnit, [DisplayUnit, ...DisplayUnit[]]> = {
  mm: [
    { factor: 1, singular: 'mm', plural: 'mm' },
    { factor: 10, singular: 'cm', plural: 'cm' },
    { factor: 1000, singular: 'm', plural: 'm' },
  ],
  g: [
    { factor: 1, singular: 'g', plural: 'g' },
    { factor: 1000, singular: 'kg', plural: 'kg' },
    { factor: 1_000_000, singular: 'tonne', plural: 'tonnes' },
  ],
  years: [
    { factor: 1 / 12, singular: 'month', plural: 'months' },
    { factor: 1, singular: 'year', plural: 'years' },
  ],
};

function roundToThreeDigits(value: number): number {
  return Number(value.toPrecision(3));
}

/** Formats `value` in the largest display unit that it reaches: (5476, 'g') gives "5.48 kg". */
export function formatMeasurement(value: number, unit: FactUnit): string {
  const displayUnits = DISPLAY_UNITS[unit];
  const displayUnit =
    displayUnits.findLast(({ factor }) => roundToThreeDigits(value) >= factor) ?? displayUnits[0];
  const amount = roundToThreeDigits(value / displayUnit.factor);
  return `${amount} ${amount === 1 ? displayUnit.singular : displayUnit.plural}`;
}

export function formatFactValue({ value, unit }: Fact): string {
  return unit === null ? value : formatMeasurement(Number(value), unit);
}
