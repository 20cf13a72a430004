import { loadTextGenerator, type TextGenerator } from './languageModel';
import type { ChildMessage, ParentMessage } from './messages';

function sendMessage(message: ChildMessage): void {
  process.send?.(message);
}

function serveRequests(generateTexts: TextGenerator): void {
  let controller = new AbortController();
  process.on('message', (message: ParentMessage) => {
    if (message.type === 'abort') {
      controller.abort();
      return;
    }
    controller = new AbortController();
    generateTexts(message, controller.signal).then(
      (texts) => sendMessage({ type: 'generated', texts }),
      () => sendMessage({ type: 'generationFailed' }),
    );
  });
}

async function runWriterProcess(modelPath: string, threadCount: number): Promise<void> {
  process.once('disconnect', () => process.exit());
  try {
    serveRequests(await loadTextGenerator(modelPath, threadCount));
    sendMessage({ type: 'loaded' });
  } catch (error) {
    sendMessage({ type: 'loadFailed', reason: String(error) });
  }
}

await runWriterProcess(process.argv[2] ?? '', Number(process.argv[3]));
