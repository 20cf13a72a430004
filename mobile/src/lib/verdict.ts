import type { IdentifyResponse, PhotoScores, Rank, Taxon } from '@spoorbook/contract';

const SPECIES_THRESHOLD = 0.6;
const HIGHER_RANK_THRESHOLD = 0.8;
const NO_ANIMAL_THRESHOLD = 0.5;

/** Absorbs floating-point error, so that 0.5 + 0.2 + 0.1 reaches 0.8. */
const TOLERANCE = 1e-9;

const MAX_ALTERNATIVE_COUNT = 5;

/** The ranks that can be an answer, deepest first. */
const ANSWER_RANKS: Rank[] = ['species', 'genus', 'family', 'order', 'class'];

const CONFIDENCE_LEVELS = [
  { level: 'veryLikely', threshold: 0.9 },
  { level: 'likely', threshold: SPECIES_THRESHOLD },
  { level: 'possible', threshold: 0.2 },
] as const;

export interface ScoredTaxon {
  taxon: Taxon;
  /** The probability of the taxon and all its descendants, averaged over the photos. */
  confidence: number;
}

export type Conclusion =
  | { kind: 'species' | 'higherRank'; answer: ScoredTaxon }
  | { kind: 'unidentified' | 'noAnimal'; answer: null };

export type Verdict = Conclusion & {
  /** The likeliest species other than the answer, in descending order of confidence. */
  alternatives: ScoredTaxon[];
  /** True if two photos, each judged alone, have answers that cannot be the same animal. */
  hasDisagreement: boolean;
};

function reachesThreshold(confidence: number, threshold: number): boolean {
  return confidence >= threshold - TOLERANCE;
}

export function toPercent(confidence: number): number {
  return Math.round((confidence + TOLERANCE) * 100);
}

export function getConfidenceLevel(confidence: number) {
  const match = CONFIDENCE_LEVELS.find(({ threshold }) => reachesThreshold(confidence, threshold));
  return match?.level ?? 'unlikely';
}

function getLineageIds(taxon: Taxon): string[] {
  return [...taxon.ancestry, taxon].map(({ id }) => id);
}

/** Returns every candidate and ancestor, in descending order of confidence. */
function scoreTaxa(photos: PhotoScores[], taxa: IdentifyResponse['taxa']): ScoredTaxon[] {
  const sums = new Map<string, number>();
  for (const { taxonId, confidence } of photos.flatMap((photo) => photo.candidates)) {
    const taxon = taxa[taxonId];
    for (const id of taxon ? getLineageIds(taxon) : []) {
      sums.set(id, (sums.get(id) ?? 0) + confidence);
    }
  }
  return [...sums]
    .flatMap(([id, sum]) => {
      const taxon = taxa[id];
      return taxon ? [{ taxon, confidence: sum / photos.length }] : [];
    })
    .sort((left, right) => right.confidence - left.confidence);
}

function findDeepestConfidentTaxon(scoredTaxa: ScoredTaxon[]): ScoredTaxon | undefined {
  for (const rank of ANSWER_RANKS) {
    const likeliest = scoredTaxa.find(({ taxon }) => taxon.rank === rank);
    const threshold = rank === 'species' ? SPECIES_THRESHOLD : HIGHER_RANK_THRESHOLD;
    if (likeliest && reachesThreshold(likeliest.confidence, threshold)) {
      return likeliest;
    }
  }
  return undefined;
}

function getConclusion(photos: PhotoScores[], scoredTaxa: ScoredTaxon[]): Conclusion {
  const answer = findDeepestConfidentTaxon(scoredTaxa);
  if (answer) {
    return { kind: answer.taxon.rank === 'species' ? 'species' : 'higherRank', answer };
  }
  const notAnimal = photos.reduce((sum, photo) => sum + photo.notAnimal, 0) / photos.length;
  const kind = reachesThreshold(notAnimal, NO_ANIMAL_THRESHOLD) ? 'noAnimal' : 'unidentified';
  return { kind, answer: null };
}

function areInOneLineage(first: Taxon, second: Taxon): boolean {
  return getLineageIds(first).includes(second.id) || getLineageIds(second).includes(first.id);
}

function detectDisagreement({ photos, taxa }: IdentifyResponse): boolean {
  const answers = photos.flatMap(
    (photo) => findDeepestConfidentTaxon(scoreTaxa([photo], taxa))?.taxon ?? [],
  );
  return answers.some((first) => answers.some((second) => !areInOneLineage(first, second)));
}

export function getVerdict(response: IdentifyResponse): Verdict {
  const scoredTaxa = scoreTaxa(response.photos, response.taxa);
  const conclusion = getConclusion(response.photos, scoredTaxa);
  return {
    ...conclusion,
    alternatives: scoredTaxa
      .filter((scored) => scored.taxon.rank === 'species' && scored !== conclusion.answer)
      .slice(0, MAX_ALTERNATIVE_COUNT),
    hasDisagreement: detectDisagreement(response),
  };
}

/** Returns the answer and the alternatives, without the taxon `excludedId`. */
export function listCandidates(
  { answer, alternatives }: Verdict,
  excludedId?: string,
): ScoredTaxon[] {
  const candidates = answer ? [answer, ...alternatives] : alternatives;
  return candidates.filter(({ taxon }) => taxon.id !== excludedId);
}
