import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { checkLicence, parseLicence } from '../../src/importers/licences';
import { detectDecimalSeparator, parseDecimal } from '../../src/importers/tables/numbers';
import { parseBinomial } from '../../src/importers/taxonomy/scientificName';

describe('parseLicence', () => {
  it.each([
    ['CC0_1_0', 'CC0 1.0'],
    ['http://creativecommons.org/publicdomain/zero/1.0/legalcode', 'CC0 1.0'],
    ['Public domain', 'Public domain'],
    ['CC_BY_NC_4_0', 'CC BY-NC 4.0'],
    ['CC-BY 3.0 (Au)', 'CC BY 3.0'],
    ['CC BY-NC4.0', 'CC BY-NC 4.0'],
    ['https://creativecommons.org/licenses/by-nc-sa/2.5/', 'CC BY-NC-SA 2.5'],
    ['Creative Commons Attribution-NonCommercial 4.0', 'CC BY-NC 4.0'],
    ['UNSPECIFIED', undefined],
    ['Not in the public domain', undefined],
    ['', undefined],
  ])('reads "%s" as %s', (text, expectedName) => {
    expect(parseLicence(text)?.name).toBe(expectedName);
  });
});

describe('checkLicence', () => {
  it('refuses a licence that forbids derivatives even when non-commercial use is allowed', () => {
    const decision = checkLicence('CC BY-NC-ND', { allowNonCommercial: true });

    expect(decision).toEqual({ isAllowed: false, skipReason: 'licence forbids derivatives' });
  });
});

describe('parseBinomial', () => {
  it.each([
    ['Vulpes vulpes (Linnaeus, 1758)', 'Vulpes vulpes'],
    ['Vulpes_vulpes', 'Vulpes vulpes'],
    ['VULPES  VULPES', 'Vulpes vulpes'],
    ['Vulpes vulpes crucigera', 'Vulpes vulpes'],
    ['Bombus (Pyrobombus) pratorum', 'Bombus pratorum'],
    ['Polygonia c-album', 'Polygonia c-album'],
    ['Canis Linnaeus, 1758', undefined],
    ['Lasius de Geer', undefined],
    ['Canis sp.', undefined],
    ['Anas acuta x Anas crecca', undefined],
  ])('reads "%s" as %s', (name, expectedBinomial) => {
    expect(parseBinomial(name)).toBe(expectedBinomial);
  });
});

describe('parseDecimal', () => {
  it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE'])(
    'reads a column formatted for %s',
    (locale) => {
      const format = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
      fc.assert(
        fc.property(
          fc.array(fc.integer().map((thousandths) => thousandths / 1000)),
          (otherValues) => {
            const values = [0.5, ...otherValues];
            const cells = values.map((value) => format.format(value));
            const separator = detectDecimalSeparator(cells);
            expect(cells.map((cell) => parseDecimal(cell, separator))).toEqual(values);
          },
        ),
        { seed: 1 },
      );
    },
  );

  it('refuses 1,234 when no other number shows the decimal separator', () => {
    expect(parseDecimal('1,234', detectDecimalSeparator(['1,234', '12']))).toBeNaN();
  });
});
