import { getLlama, LlamaChatSession, LlamaLogLevel, resolveChatWrapper } from 'node-llama-cpp';

import type { GenerateMessage } from './messages';

const CONTEXT_TOKEN_COUNT = 2048;
const MAX_TOKEN_COUNT_PER_FACT = 128;
/** By how many characters a statement may exceed the longest Fact. */
const STATEMENT_LENGTH_MARGIN = 40;

const SYSTEM_PROMPT =
  'Answer the question by restating each numbered fact in plain English. ' +
  'Keep its numbers, units and key words in order, and add nothing. ' +
  'Reply with a JSON object that maps each fact number to your text.';

export type TextGenerator = (message: GenerateMessage, signal: AbortSignal) => Promise<string[]>;

export async function loadTextGenerator(
  modelPath: string,
  threadCount: number,
): Promise<TextGenerator> {
  const llama = await getLlama({
    build: 'never',
    skipDownload: true,
    gpu: false,
    maxThreads: threadCount,
    // llama.cpp's log can quote generated text.
    logLevel: LlamaLogLevel.disabled,
  });
  const model = await llama.loadModel({ modelPath });
  const context = await model.createContext({ contextSize: { max: CONTEXT_TOKEN_COUNT } });
  const session = new LlamaChatSession({
    contextSequence: context.getSequence(),
    systemPrompt: SYSTEM_PROMPT,
    chatWrapper: resolveChatWrapper(model, {
      customWrapperSettings: { qwen: { thoughts: 'discourage' } },
    }),
  });

  return async ({ question, factTexts }, signal) => {
    const factNumbers = factTexts.map((_, index) => String(index + 1));
    const maxLength = Math.max(...factTexts.map((text) => text.length)) + STATEMENT_LENGTH_MARGIN;
    const grammar = await llama.createGrammarForJsonSchema({
      type: 'object',
      properties: Object.fromEntries(
        factNumbers.map((factNumber) => [factNumber, { type: 'string', maxLength } as const]),
      ),
    });
    const factLines = factTexts.map((text, index) => `Fact ${index + 1}: ${text}`);
    // One user's question must not be in the context of the next user's answer.
    session.resetChatHistory();
    const json = await session.prompt([...factLines, `Question: ${question}`].join('\n'), {
      grammar,
      signal,
      maxTokens: MAX_TOKEN_COUNT_PER_FACT * factTexts.length,
      // A faithful answer repeats the words of the Facts.
      repeatPenalty: false,
    });
    return Object.values(grammar.parse(json));
  };
}
