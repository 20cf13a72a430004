import { create } from 'zustand';

import { type DatabaseWork, writeDatabase } from '~/db/database';

export const DATA_TOPICS = [
  'entries',
  'notebook',
  'tray',
  'jobs',
  'follows',
  'chat',
  'taxa',
  'area',
] as const;
export type DataTopic = (typeof DATA_TOPICS)[number];

type Revisions = Partial<Record<DataTopic, number>>;

/** Counts the committed changes of each topic. SQLite holds the data; readers query it again. */
const useRevisionStore = create<Revisions>(() => ({}));

function sumRevisions(revisions: Revisions, topics: readonly DataTopic[]): number {
  return topics.reduce((sum, topic) => sum + (revisions[topic] ?? 0), 0);
}

/** Returns a number that increases when one of `topics` changes. */
export function useRevision(topics: readonly DataTopic[]): number {
  return useRevisionStore((revisions) => sumRevisions(revisions, topics));
}

export function subscribeToChanges(topics: readonly DataTopic[], listener: () => void): () => void {
  return useRevisionStore.subscribe((revisions, previousRevisions) => {
    if (sumRevisions(revisions, topics) !== sumRevisions(previousRevisions, topics)) {
      listener();
    }
  });
}

export function publishChange(topics: readonly DataTopic[]): void {
  useRevisionStore.setState((revisions) =>
    Object.fromEntries(topics.map((topic) => [topic, (revisions[topic] ?? 0) + 1])),
  );
}

/** Runs `work` in a transaction, then refreshes every reader of `topics`. */
export async function commitChange<Result>(
  topics: readonly DataTopic[],
  work: DatabaseWork<Result>,
): Promise<Result> {
  const result = await writeDatabase(work);
  publishChange(topics);
  return result;
}
