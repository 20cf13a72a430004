import { expect, it } from 'vitest';

import { parseSettings } from '../src/settings';

const DATABASE_URL = 'postgresql://localhost/spoorbook';

it('requires DATABASE_URL', () => {
  expect(() => parseSettings({})).toThrow(/DATABASE_URL: is required/);
});

it('treats an empty value as unset', () => {
  expect(parseSettings({ DATABASE_URL, PORT: '' }).PORT).toBe(4000);
});

it('names the variable that has an invalid value', () => {
  expect(() => parseSettings({ DATABASE_URL, PORT: 'eighty' })).toThrow(/PORT/);
});
