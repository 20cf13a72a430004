import { expect, it } from 'vitest';

import { normalizeSearchText } from '../src';

it.each([
  ['Rüppell’s  Fox', 'ruppells fox'],
  ['Seven-spot LADYBIRD ', 'seven spot ladybird'],
  ['Tromsø', 'tromso'],
  ['100% _sure_', '100% _sure_'],
])('normalizeSearchText("%s") returns "%s"', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});
