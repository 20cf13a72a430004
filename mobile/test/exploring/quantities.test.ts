import { parseNumberInRange } from '~/lib/numberInput';
import { formatArea, formatDistance, formatDuration } from '~/lib/quantities';

const RANGE = { min: -10, max: 10 };

it.each([
  ['4,5', 4.5],
  [' 4.5 ', 4.5],
  [',5', 0.5],
  ['4.', 4],
  ['−3,2', -3.2],
  ['４．５', 4.5],
  ['10', 10],
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumberInRange(text, RANGE)).toBe(expected);
});

it.each(['', '-', 'fast', '1e1', '0x4', '1,000.5', '10.1'])('rejects "%s"', (text) => {
  expect(parseNumberInRange(text, RANGE)).toBeUndefined();
});

it('rejects a fraction in an integer range', () => {
  expect(parseNumberInRange('4,5', { ...RANGE, isInteger: true })).toBeUndefined();
});

it.each([
  [640, '640 m'],
  [999.7, '1 km'],
  [1254, '1.25 km'],
  [1_204_300, '1,204 km'],
])('formats %d metres as "%s"', (metres, expected) => {
  expect(formatDistance(metres)).toBe(expected);
});

it.each([
  [800, '800 m²'],
  [250_000, '25 ha'],
  [999_999, '1 km²'],
])('formats %d square metres as "%s"', (squareMetres, expected) => {
  expect(formatArea(squareMetres)).toBe(expected);
});

it.each([
  [0.2, '1 min'],
  [119.6, '2 h'],
  [165, '2 h 45 min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});
