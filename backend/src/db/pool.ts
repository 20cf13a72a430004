import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or a client inside a transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

const CONNECTION_TIMEOUT_MS = 5000;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // JIT compilation adds tens of milliseconds to queries whose cost PostgreSQL overestimates.
    options: '-c jit=off',
  });
  // A dropped connection emits "error", which ends the process unless it has a listener. The pool
  // only listens on idle clients, so each client needs a listener of its own.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'PostgreSQL connection lost'));
  });
  pool.on('error', () => logger.debug('Removed a disconnected client from the pool'));
  return pool;
}

/** Runs `work` in a transaction, which commits if `work` resolves and rolls back if it rejects. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  work: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back in every state, including an unfinished COPY.
    client.release(true);
    throw error;
  }
}

/** Runs a statement that always returns exactly one row, such as an aggregate without GROUP BY. */
export async function querySingleRow<Row extends pg.QueryResultRow>(
  db: Queryable,
  text: string,
  values: unknown[] = [],
): Promise<Row> {
  const { rows } = await db.query<Row>(text, values);
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, but the statement returned ${rows.length}`);
  }
  return row;
}
