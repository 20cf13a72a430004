import type { Fact, FactTopic } from '@spoorbook/contract';

import { createIntentClassifier } from './intentClassifier';
import { FACT_REQUIREMENTS, type Intent, isAnswerableIntent, listExamples } from './intents';
import { createTokenizer } from './tokenizer';
import { listFactSentences, type Quotation } from '../factSentences';
import type { TaxonNames } from '../words';

/** The end of a sentence, or a comma, dash or conjunction before a word that starts a question. */
const CLAUSE_BOUNDARY =
  /[?!;\n]|\.(?!\d)|(?:[,:–—]| - |\b(?:and|but|plus)\b)\s*(?=(?:also,? )?(?:how|what|whats|when|where|which|why|is|are|do|does|can|will)\b)/i;
const LIST_SEPARATOR = /[,&/+]|\band\b/i;

/** Clauses with these intents ask for nothing, and do not affect the answer. */
const IGNORED_INTENTS: (Intent | undefined)[] = ['smallTalk', 'instruction'];

interface Clause {
  text: string;
  intent: Intent | undefined;
}

interface FactSelection {
  quotations: Quotation[];
  /** The clauses of the question that `quotations` answer. */
  coveredClauses: string[];
  hasUncoveredClause: boolean;
  hasSafetyClause: boolean;
}

type FactSelector = (question: string, taxon: TaxonNames, facts: Fact[]) => FactSelection;

function findQuotations(intent: Intent | undefined, facts: Fact[]): Quotation[] {
  if (!isAnswerableIntent(intent)) {
    return [];
  }
  const { topics, fallbackTopics = [], sentencePattern } = FACT_REQUIREMENTS[intent];
  const findFacts = (factTopics: FactTopic[]) =>
    facts.filter(({ topic }) => factTopics.includes(topic));
  const preferredFacts = findFacts(topics);
  return (preferredFacts.length > 0 ? preferredFacts : findFacts(fallbackTopics))
    .map((fact) => ({
      fact,
      sentences: listFactSentences(fact).filter((text) => sentencePattern?.test(text) ?? true),
    }))
    .filter(({ sentences }) => sentences.length > 0);
}

function mergeQuotationsByFact(quotations: Quotation[]): Quotation[] {
  const quotedSentences = new Set(quotations.flatMap(({ sentences }) => sentences));
  return [...new Set(quotations.map(({ fact }) => fact))].map((fact) => ({
    fact,
    sentences: listFactSentences(fact).filter((sentence) => quotedSentences.has(sentence)),
  }));
}

export function createFactSelector(): FactSelector {
  const examples = listExamples();
  const tokenize = createTokenizer(examples.map(({ text }) => text));
  const classifyIntent = createIntentClassifier(examples, tokenize);

  function splitClauses(text: string, separator: RegExp, taxon: TaxonNames): Clause[] {
    return text.split(separator).flatMap((part) => {
      const tokens = tokenize(part, taxon);
      return tokens.length === 0 ? [] : { text: part.trim(), intent: classifyIntent(tokens) };
    });
  }

  /** "Size and diet" becomes two clauses, but "Does it eat fruit and nuts" stays one. */
  function expandTopicList(clause: Clause, taxon: TaxonNames): Clause[] {
    const items = splitClauses(clause.text, LIST_SEPARATOR, taxon).filter(
      ({ intent }) => !IGNORED_INTENTS.includes(intent),
    );
    const isTopicList = items.length > 0 && items.every(({ intent }) => isAnswerableIntent(intent));
    return isTopicList ? items : [clause];
  }

  return (question, taxon, facts) => {
    const clauses = splitClauses(question, CLAUSE_BOUNDARY, taxon)
      .flatMap((clause) => expandTopicList(clause, taxon))
      .filter(({ intent }) => !IGNORED_INTENTS.includes(intent))
      .map((clause) => ({ ...clause, quotations: findQuotations(clause.intent, facts) }));
    const coveredClauses = clauses.filter(({ quotations }) => quotations.length > 0);
    return {
      quotations: mergeQuotationsByFact(clauses.flatMap(({ quotations }) => quotations)),
      coveredClauses: coveredClauses.map(({ text }) => text),
      hasUncoveredClause: coveredClauses.length < clauses.length,
      hasSafetyClause: clauses.some(({ intent }) => intent === 'safety'),
    };
  };
}
