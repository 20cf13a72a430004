import type { ImportOptions } from './importer';

export interface Licence {
  /** The display name, such as "CC BY-NC 4.0". */
  name: string;
  isNonCommercial: boolean;
  forbidsDerivatives: boolean;
  requiresAttribution: boolean;
}

const NO_CONDITIONS = {
  isNonCommercial: false,
  forbidsDerivatives: false,
  requiresAttribution: false,
};

/**
 * Parses a Creative Commons or public domain statement, given as a name, a URL or a GBIF constant
 * such as CC_BY_NC_4_0. Returns undefined for any other `text`.
 */
export function parseLicence(text: string): Licence | undefined {
  const words =
    text
      .toLowerCase()
      .match(/[a-z]+|\d+/g)
      ?.join(' ') ?? '';
  if (/\b(not|all rights reserved)\b/.test(words)) {
    return undefined;
  }
  if (
    /\b(cc ?by|creativecommons org licenses by|(cc|creative commons) attribution)\b/.test(words)
  ) {
    const isNonCommercial = /\b(nc(sa|nd)?|non ?commercial)\b/.test(words);
    const isShareAlike = /\b((nc)?sa|share ?alike)\b/.test(words);
    const forbidsDerivatives = /\b((nc)?nd\b|no ?deriv)/.test(words);
    const terms = ['BY', isNonCommercial && 'NC', isShareAlike && 'SA', forbidsDerivatives && 'ND'];
    const version = /\b[1-4] [015]\b/.exec(words)?.[0].replace(' ', '.');
    const name = ['CC', terms.filter(Boolean).join('-'), version].filter(Boolean).join(' ');
    return { name, isNonCommercial, forbidsDerivatives, requiresAttribution: true };
  }
  if (/\b(cc ?0|(publicdomain|cc|creative commons) zero)\b/.test(words)) {
    return { name: 'CC0 1.0', ...NO_CONDITIONS };
  }
  if (/\bpublic ?domain\b/.test(words)) {
    return { name: 'Public domain', ...NO_CONDITIONS };
  }
  return undefined;
}

export type LicenceDecision =
  { isAllowed: true; licence: Licence } | { isAllowed: false; skipReason: string };

/** Decides whether material under the licence `text` may be imported. */
export function checkLicence(text: string, options: ImportOptions): LicenceDecision {
  const licence = parseLicence(text);
  if (licence === undefined) {
    return { isAllowed: false, skipReason: 'no open licence' };
  }
  // Records are gridded and photos are resized, so both are adaptations.
  if (licence.forbidsDerivatives) {
    return { isAllowed: false, skipReason: 'licence forbids derivatives' };
  }
  if (licence.isNonCommercial && !options.allowNonCommercial) {
    return { isAllowed: false, skipReason: 'non-commercial licence (see --allow-non-commercial)' };
  }
  return { isAllowed: true, licence };
}
