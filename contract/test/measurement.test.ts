import { expect, it } from 'vitest';

import { formatMeasurement } from '../src';

it.each([
  [5476.17, 'g', '5.48 kg'],
  [999.9, 'g', '1 kg'],
  [0.25, 'g', '0.25 g'],
  [4_500_000, 'g', '4.5 tonnes'],
  [660, 'mm', '66 cm'],
  [2750, 'mm', '2.75 m'],
  [1, 'years', '1 year'],
  [0.5, 'years', '6 months'],
] as const)('formatMeasurement(%d, %s) returns "%s"', (value, unit, expected) => {
  expect(formatMeasurement(value, unit)).toBe(expected);
});
