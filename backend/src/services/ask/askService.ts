import { availableParallelism } from 'node:os';

import type { AskResponse, Fact, Readiness } from '@spoorbook/contract';

import { createFactSelector } from './selection/factSelector';
import type { TaxonNames } from './words';
import type { ServiceContext } from '../context';
import { startGgufWriter } from './writer/ggufWriter';
import type { Writer } from './writer/writer';
import { createQueuedWriter } from './writer/writerQueue';

const UNCOVERED_TEXT = 'The sourced facts don’t cover this.';
const PARTLY_COVERED_TEXT = 'The sourced facts don’t cover the rest of your question.';
const SAFETY_TEXT = 'Don’t approach, handle, feed or eat a wild animal because of this app.';

type AskContext = Pick<ServiceContext, 'settings' | 'logger'>;

interface AskRequest {
  question: string;
  taxon: TaxonNames;
  /** The stored Facts of `taxon`. */
  facts: Fact[];
  signal: AbortSignal;
}

export interface AskService {
  /** `loading` while a writer loads. Questions are answered in every state. */
  getReadiness(): Readiness;
  answerQuestion(request: AskRequest): Promise<AskResponse>;
  close(): Promise<void>;
}

export function createAskService(context: AskContext, writer?: Writer): AskService {
  const selectFacts = createFactSelector();
  const writeText = writer && createQueuedWriter(writer, context);

  async function answerQuestion({ question, taxon, facts, signal }: AskRequest) {
    const selection = selectFacts(question, taxon, facts);
    const { quotations, coveredClauses } = selection;
    const safetyNotes = selection.hasSafetyClause ? [SAFETY_TEXT] : [];
    if (quotations.length === 0) {
      const text = [UNCOVERED_TEXT, ...safetyNotes].join(' ');
      return { text, citedFactIds: [], covered: false, quoted: false };
    }

    // The writer receives only the covered clauses, so it never reads an injected instruction.
    const coveredQuestion = coveredClauses.map((clause) => `${clause}?`).join(' ');
    const writtenText = await writeText?.({ question: coveredQuestion, taxon, quotations }, signal);
    const quotedText = quotations.flatMap(({ sentences }) => sentences).join(' ');
    const coverageNotes = selection.hasUncoveredClause ? [PARTLY_COVERED_TEXT] : [];
    return {
      text: [writtenText ?? quotedText, ...coverageNotes, ...safetyNotes].join(' '),
      citedFactIds: quotations.map(({ fact }) => fact.id),
      covered: true,
      quoted: writtenText === undefined,
    };
  }

  return {
    getReadiness: () => (writer?.getReadiness() === 'loading' ? 'loading' : 'ready'),
    answerQuestion,
    close: async () => writer?.close(),
  };
}

export function startAskService(context: AskContext): AskService {
  const modelPath = context.settings.ASK_WRITER_PATH;
  if (modelPath === undefined) {
    return createAskService(context);
  }
  // The other half of the cores stays free for identification.
  const threadCount = Math.ceil(availableParallelism() / 2);
  return createAskService(context, startGgufWriter(modelPath, threadCount, context.logger));
}
