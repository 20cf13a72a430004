import type pg from 'pg';
import type { Logger } from 'pino';

import type { Settings } from '../settings';

export interface ServiceContext {
  settings: Settings;
  logger: Logger;
  pool: pg.Pool;
}
