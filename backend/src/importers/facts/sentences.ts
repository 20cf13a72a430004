import type { ConservationCategory } from '@spoorbook/contract';

const DAYS_PER_MONTH = 30.44;
const MAX_DURATION_IN_DAYS = 100;

const CATEGORY_NAMES: Record<Exclude<ConservationCategory, 'NE'>, string> = {
  EX: 'Extinct',
  EW: 'Extinct in the Wild',
  CR: 'Critically Endangered',
  EN: 'Endangered',
  VU: 'Vulnerable',
  NT: 'Near Threatened',
  LC: 'Least Concern',
  DD: 'Data Deficient',
};

const listFormat = new Intl.ListFormat('en-GB');
const countFormat = new Intl.NumberFormat('en-GB', { maximumSignificantDigits: 2 });

/** Completes `opening` with a list: ("It eats", [a, b]) gives "It eats a and b." */
export function describeList(opening: string, items: readonly string[]): string | undefined {
  return items.length === 0 ? undefined : `${opening} ${listFormat.format(items)}.`;
}

export function joinSentences(...sentences: (string | undefined)[]): string | undefined {
  return sentences.filter(Boolean).join(' ') || undefined;
}

export function describeConservationCategory(category: ConservationCategory): string {
  return category === 'NE'
    ? 'It has not been evaluated for the IUCN Red List.'
    : `It is listed as ${CATEGORY_NAMES[category]} on the IUCN Red List.`;
}

export function formatCount(count: number): string {
  return countFormat.format(Math.max(1, Math.round(count)));
}

function formatDuration(dayCount: number): string {
  return dayCount <= MAX_DURATION_IN_DAYS
    ? `${Math.round(dayCount)} days`
    : `${Math.round(dayCount / DAYS_PER_MONTH)} months`;
}

function describeClutch(eggCount: number): string {
  return Math.round(eggCount) <= 1
    ? 'It usually lays one egg at a time.'
    : `It lays about ${formatCount(eggCount)} eggs in a clutch.`;
}

function describeLitter(youngCount: number): string {
  return Math.round(youngCount) <= 1
    ? 'It usually has one young at a time.'
    : `It has about ${formatCount(youngCount)} young in a litter.`;
}

/** The sources do not say which lizards and snakes lay eggs and which bear live young. */
function describeSquamateBrood(offspringCount: number): string {
  return Math.round(offspringCount) <= 1
    ? 'It usually has one egg or live young at a time.'
    : `It has about ${formatCount(offspringCount)} eggs or live young at a time.`;
}

interface BreedingTraits {
  /** In lower case, as is `orderName`. */
  className: string;
  orderName: string;
  offspringCount: number | undefined;
  gestationDays: number | undefined;
  incubationDays: number | undefined;
}

/** Describes the breeding of a bird, mammal or reptile. Returns undefined for other classes. */
export function describeBreeding(traits: BreedingTraits): string | undefined {
  const { className, orderName, offspringCount, gestationDays, incubationDays } = traits;
  if (orderName === 'squamata') {
    return offspringCount ? describeSquamateBrood(offspringCount) : undefined;
  }
  if (className === 'aves' || className === 'reptilia' || orderName === 'monotremata') {
    return joinSentences(
      offspringCount ? describeClutch(offspringCount) : undefined,
      incubationDays ? `Its eggs hatch after about ${formatDuration(incubationDays)}.` : undefined,
    );
  }
  if (className === 'mammalia') {
    return joinSentences(
      offspringCount ? describeLitter(offspringCount) : undefined,
      gestationDays ? `Pregnancy lasts about ${formatDuration(gestationDays)}.` : undefined,
    );
  }
  return undefined;
}
