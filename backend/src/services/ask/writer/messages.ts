/** The IPC messages between the backend and its writer process. */
export interface GenerateMessage {
  type: 'generate';
  question: string;
  factTexts: string[];
}

export type ParentMessage = GenerateMessage | { type: 'abort' };

export type ChildMessage =
  | { type: 'loaded' }
  | { type: 'loadFailed'; reason: string }
  /** `texts` has one entry for each of `factTexts`, in the same order. */
  | { type: 'generated'; texts: string[] }
  | { type: 'generationFailed' };
