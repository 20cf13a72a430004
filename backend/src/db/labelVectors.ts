import type { Queryable } from './pool';

/** Returns the stored vectors of `prompts`, by prompt. */
export async function getLabelVectors(
  db: Queryable,
  modelKey: string,
  prompts: readonly string[],
): Promise<Map<string, Buffer>> {
  const { rows } = await db.query<{ prompt: string; vector: Buffer }>(
    'SELECT prompt, vector FROM label_vectors WHERE model_key = $1 AND prompt = ANY($2)',
    [modelKey, prompts],
  );
  return new Map(rows.map(({ prompt, vector }) => [prompt, vector]));
}

/** A vector that another backend stored first is kept. The ordering prevents deadlocks. */
export async function insertLabelVectors(
  db: Queryable,
  modelKey: string,
  prompts: readonly string[],
  vectors: readonly Buffer[],
): Promise<void> {
  await db.query(
    `INSERT INTO label_vectors (model_key, prompt, vector)
     SELECT $1, prompt, vector FROM unnest($2::text[], $3::bytea[]) AS labels (prompt, vector)
     ORDER BY prompt
     ON CONFLICT DO NOTHING`,
    [modelKey, prompts, vectors],
  );
}
