/** Bigrams only need to separate reorderings: "What does it eat?" and "What eats it?". */
const BIGRAM_WEIGHT = 0.3;

/** The weight of each unigram and bigram, scaled to unit length. */
type SparseVector = Map<string, number>;

function listNgrams(tokens: string[]): string[] {
  const bigrams = tokens.slice(1).map((_, index) => tokens.slice(index, index + 2).join(' '));
  return [...new Set([...tokens, ...bigrams])];
}

/** Creates a function that weights the n-grams of a token list by their rarity in `documents`. */
export function createVectorizer(documents: string[][]): (tokens: string[]) => SparseVector {
  const documentCounts = new Map<string, number>();
  for (const ngram of documents.flatMap(listNgrams)) {
    documentCounts.set(ngram, (documentCounts.get(ngram) ?? 0) + 1);
  }

  function getWeight(ngram: string): number {
    const inverseFrequency = Math.log(documents.length / (1 + (documentCounts.get(ngram) ?? 0)));
    return ngram.includes(' ') ? BIGRAM_WEIGHT * inverseFrequency : inverseFrequency;
  }

  return (tokens) => {
    const ngrams = listNgrams(tokens);
    const norm = Math.hypot(...ngrams.map(getWeight));
    return new Map(ngrams.map((ngram) => [ngram, getWeight(ngram) / norm]));
  };
}

/** Returns the cosine similarity. */
export function computeSimilarity(left: SparseVector, right: SparseVector): number {
  let sum = 0;
  for (const [ngram, weight] of left) {
    sum += weight * (right.get(ngram) ?? 0);
  }
  return sum;
}
