import { type Example, type Intent, isAnswerableIntent } from './intents';
import { computeSimilarity, createVectorizer } from './tfIdf';
import type { Tokenizer } from './tokenizer';

const MIN_SIMILARITY = 0.4;

/** Tokens that any question may contain. */
const NEUTRAL_TOKENS = `it one is do did can have what how of to in on at for by as and or that if
  about there animal adult kind get grow go up like most only ever always sometimes around thing
  natural average describe over too`.split(/\s+/);

/** Tokens whose role depends on the token before them: "eats quinoa", but not "do quolls eat". */
const CONTEXTUAL_TOKENS = ['<unknown>', '<bodyPart>'];

/** Returns undefined when no example is similar enough. */
type IntentClassifier = (tokens: string[]) => Intent | undefined;

function listVocabularyTerms(tokens: string[]): string[] {
  return tokens.map((token, index) =>
    CONTEXTUAL_TOKENS.includes(token) ? `${tokens[index - 1] ?? ''} ${token}` : token,
  );
}

/**
 * Creates a nearest-neighbour classifier. An answerable intent is a candidate only if its examples
 * contain every token of the clause. This declines near misses that no example anticipates: no
 * weight example contains "egg", so "How heavy are its eggs?" cannot get the weight Fact.
 */
export function createIntentClassifier(examples: Example[], tokenize: Tokenizer): IntentClassifier {
  const tokenizedExamples = examples.map(({ text, intent }) => ({
    tokens: tokenize(text),
    intent,
  }));
  const vectorize = createVectorizer(tokenizedExamples.map(({ tokens }) => tokens));
  const intentModels = [...new Set(examples.map(({ intent }) => intent))].map((intent) => {
    const tokenLists = tokenizedExamples
      .filter((example) => example.intent === intent)
      .map(({ tokens }) => tokens);
    const vocabulary = new Set([...NEUTRAL_TOKENS, ...tokenLists.flatMap(listVocabularyTerms)]);
    return { intent, vocabulary, vectors: tokenLists.map(vectorize) };
  });

  return (tokens) => {
    const terms = listVocabularyTerms(tokens);
    const clauseVector = vectorize(tokens);
    const [nearest] = intentModels
      .filter(
        ({ intent, vocabulary }) =>
          !isAnswerableIntent(intent) || terms.every((term) => vocabulary.has(term)),
      )
      .map(({ intent, vectors }) => ({
        intent,
        similarity: Math.max(...vectors.map((vector) => computeSimilarity(clauseVector, vector))),
      }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity);
    return nearest?.intent;
  };
}
