/** Words that take the position of an epithet in a name that identifies no single species. */
const QUALIFIER_PATTERN = /^(spp?|sp-.*|cf|aff|nr|x|indet|spec|species|hybrid)$/;
/** Lower-case words that start the author of a genus, as in "Lasius de Geer". */
const AUTHOR_PARTICLE_PATTERN = /^(de|van|von|der|du|da|di|le|la|et|and|in)$/;
const HYBRID_PATTERN = /\sx\s|×/;
const BINOMIAL_PATTERN = /^([a-z]{2,})(?: \([a-z]+\))? ([a-z][a-z-]*[a-z])(?: |$)/i;

function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1).toLowerCase();
}

/**
 * Returns "Genus epithet" for a name that may have underscores, a subgenus, a subspecies or an
 * author. Returns undefined for higher taxa, hybrids and open names such as "Canis sp.".
 */
export function parseBinomial(name: string): string | undefined {
  const [, genus, epithet] = BINOMIAL_PATTERN.exec(name.replace(/[\s_]+/g, ' ').trim()) ?? [];
  if (genus === undefined || epithet === undefined || HYBRID_PATTERN.test(name)) {
    return undefined;
  }
  const lowerCaseEpithet = epithet.toLowerCase();
  // A capital letter marks an author, as in "Canis Linnaeus", unless the name is all capitals.
  const isAuthor =
    (AUTHOR_PARTICLE_PATTERN.test(epithet) && !name.endsWith(epithet)) ||
    (epithet !== lowerCaseEpithet && genus !== genus.toUpperCase());
  return isAuthor || QUALIFIER_PATTERN.test(lowerCaseEpithet)
    ? undefined
    : `${capitalizeWord(genus)} ${lowerCaseEpithet}`;
}

/** Returns the name of a genus or higher taxon without its author. */
export function parseUninomial(name: string): string | undefined {
  const word = /^[a-z]{2,}(?=\s|$)/i.exec(name)?.[0];
  const isPlaceholder = /^(incertae|not|unassigned|unknown|unplaced)\b/i.test(name);
  return word === undefined || isPlaceholder ? undefined : capitalizeWord(word);
}

export function getGenusName(binomial: string): string {
  return binomial.slice(0, binomial.indexOf(' '));
}

/** Returns a subspecies' name as a species: "Canis lupus familiaris" gives "Canis familiaris". */
export function raiseSubspecies(name: string): string | undefined {
  const match = /^([A-Z][a-z]+)[ _][a-z-]+[ _](?:(?:subsp|ssp)\. )?([a-z-]+)(?: |$)/.exec(name);
  return match?.slice(1).join(' ');
}

/** Returns the epithet without its gender ending, which changes when a species moves genus. */
export function getEpithetStem(binomial: string): string {
  return binomial.slice(binomial.indexOf(' ') + 1).replace(/(e?r)?(us|um|is|ii|a|e|i)?$/, '');
}
