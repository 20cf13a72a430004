import type { IdentifyResponse } from '@spoorbook/contract';

import type { JobSchedule } from '~/lib/job';
import { getVerdict } from '~/lib/verdict';
import type { SqlExecutor } from '~/platform/sqliteTypes';

/**
 * Marks the next due Job as sending and returns its id. The newest goes first, as the user is most
 * likely to be waiting for it. A sending Job that is not in `activeJobIds` was left by a killed
 * process, and is due.
 */
export async function claimDueJob(
  db: SqlExecutor,
  now: number,
  activeJobIds: string[],
): Promise<string | undefined> {
  const [row] = await db.query<{ id: string }>(
    `SELECT id FROM jobs
     WHERE (status = 'sending' OR (status = 'queued' AND next_attempt_at <= ?))
       AND id NOT IN (${activeJobIds.map(() => '?').join(', ')})
     ORDER BY rowid DESC LIMIT 1`,
    [now, ...activeJobIds],
  );
  if (row) {
    await db.execute("UPDATE jobs SET status = 'sending' WHERE id = ?", [row.id]);
  }
  return row?.id;
}

export async function findEarliestAttemptTime(db: SqlExecutor): Promise<number | undefined> {
  const [row] = await db.query<{ attempt_at: number | null }>(
    "SELECT min(next_attempt_at) AS attempt_at FROM jobs WHERE status = 'queued'",
  );
  return row?.attempt_at ?? undefined;
}

export async function updateJobSchedule(
  db: SqlExecutor,
  jobId: string,
  schedule: JobSchedule,
): Promise<void> {
  await db.execute(
    `UPDATE jobs SET status = ?, attempts = ?, next_attempt_at = ?, retry_after_at = ?,
       error_code = ?, error_message = ?
     WHERE id = ? AND status <> 'done'`,
    [
      schedule.status,
      schedule.attempts,
      schedule.nextAttemptAt,
      schedule.retryAfterAt,
      schedule.errorCode,
      schedule.errorMessage,
      jobId,
    ],
  );
}

/** Makes every queued Job due, except for the remainder of a Retry-After period. */
export async function clearBackoffDelays(db: SqlExecutor): Promise<void> {
  await db.execute("UPDATE jobs SET next_attempt_at = retry_after_at WHERE status = 'queued'");
}

export async function saveJobResponse(
  db: SqlExecutor,
  jobId: string,
  response: IdentifyResponse,
): Promise<void> {
  const { kind, answer } = getVerdict(response);
  await db.execute(
    `UPDATE jobs SET status = 'done', response_json = ?, conclusion_json = ?,
       error_code = NULL, error_message = NULL
     WHERE id = ?`,
    [JSON.stringify(response), JSON.stringify({ kind, answer }), jobId],
  );
}
