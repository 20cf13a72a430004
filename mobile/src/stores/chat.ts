import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { deleteChatMessages, insertChatMessage, listChatMessages } from '~/db/chatMessages';
import { readDatabase } from '~/db/database';
import { resolveTaxonId, saveTaxon } from '~/db/taxa';
import type { ChatMessage } from '~/lib/chatMessage';

import { getApiClients } from './apiClients';
import { commitChange, publishChange } from './changes';
import { findCachedTaxonDetails, loadTaxonDetails, type TaxonDetails } from './taxonDetails';
import { getWipeSignal } from './wipeSignal';

export interface Chat extends TaxonDetails {
  messages: ChatMessage[];
  /** Read together with `messages`, so that a question is always in exactly one of them. */
  unansweredQuestion: UnansweredQuestion | undefined;
}

export type UnansweredQuestion =
  { status: 'sending'; text: string } | { status: 'failed'; text: string; error: unknown };

interface ChatInput {
  draft?: string;
  unansweredQuestion?: UnansweredQuestion;
}

/** By taxon id, the text that is not in the history yet. It outlives the Ask screen. */
export const useChatInputStore = create<Partial<Record<string, ChatInput>>>(() => ({}));

function clearChatInputs(): void {
  useChatInputStore.setState({}, true);
}

function updateChatInput(taxonId: string, changes: ChatInput): void {
  // Adding the same listener again has no effect.
  getWipeSignal().addEventListener('abort', clearChatInputs);
  useChatInputStore.setState((inputs) => ({ [taxonId]: { ...inputs[taxonId], ...changes } }));
}

function setUnansweredQuestion(taxonId: string, question: UnansweredQuestion | undefined): void {
  updateChatInput(taxonId, { unansweredQuestion: question });
  publishChange(['chat']);
}

export function setDraft(taxonId: string, draft: string): void {
  updateChatInput(taxonId, { draft });
}

/** Moves the failed question into the draft, before any text typed since. */
export function editFailedQuestion(taxonId: string): void {
  const { draft, unansweredQuestion } = useChatInputStore.getState()[taxonId] ?? {};
  setDraft(taxonId, [unansweredQuestion?.text, draft].filter(Boolean).join(' '));
  setUnansweredQuestion(taxonId, undefined);
}

export async function loadChat(taxonId: string, signal: AbortSignal): Promise<Chat> {
  const details =
    (await findCachedTaxonDetails(taxonId)) ?? (await loadTaxonDetails(taxonId, signal));
  const messages = await readDatabase((db) => listChatMessages(db, details.taxon.id));
  const unansweredQuestion = useChatInputStore.getState()[taxonId]?.unansweredQuestion;
  return { ...details, messages, unansweredQuestion };
}

async function fetchAndStoreAnswer(taxonId: string, question: string, signal: AbortSignal) {
  // The Facts are fetched again because an import may have changed those that the answer cites.
  const [{ citedFactIds, ...answer }, { taxon, facts }] = await Promise.all([
    getApiClients().ask.askQuestion(taxonId, question, signal),
    loadTaxonDetails(taxonId, signal),
  ]);
  const citedFacts = citedFactIds.flatMap((id) => facts.find((fact) => fact.id === id) ?? []);
  if (citedFacts.length < citedFactIds.length) {
    throw new Error(`citedFactIds has an id that is not a Fact of taxon ${taxonId}`);
  }
  if (signal.aborted) {
    throw new Error('The database was deleted while the question was in flight');
  }
  await commitChange(['chat'], async (db) => {
    const exchange = { taxonId: await saveTaxon(db, taxon), createdAt: new Date().toISOString() };
    await insertChatMessage(db, {
      ...exchange,
      id: randomUUID(),
      role: 'user',
      text: question,
      citedFacts: [],
      covered: false,
      quoted: false,
    });
    await insertChatMessage(db, {
      ...exchange,
      ...answer,
      id: randomUUID(),
      role: 'assistant',
      citedFacts,
    });
  });
  return answer.text;
}

/**
 * Stores `question` and its answer, and returns the answer's text. On failure, keeps the question
 * as the chat's `unansweredQuestion` and returns undefined.
 */
export async function sendQuestion(taxonId: string, question: string): Promise<string | undefined> {
  const wipeSignal = getWipeSignal();
  setUnansweredQuestion(taxonId, { status: 'sending', text: question });
  try {
    const answerText = await fetchAndStoreAnswer(taxonId, question, wipeSignal);
    setUnansweredQuestion(taxonId, undefined);
    return answerText;
  } catch (error) {
    if (!wipeSignal.aborted) {
      setUnansweredQuestion(taxonId, { status: 'failed', text: question, error });
    }
    return undefined;
  }
}

export function clearChat(taxonId: string): Promise<void> {
  return commitChange(['chat'], async (db) =>
    deleteChatMessages(db, await resolveTaxonId(db, taxonId)),
  );
}
