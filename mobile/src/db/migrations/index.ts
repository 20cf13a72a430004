import { CORE_TABLES } from './001Core';
import { DEX_TABLES } from './002Dex';
import { JOB_TABLES } from './003Jobs';
import { FOLLOW_TABLES } from './004Follows';
import { CHAT_TABLES } from './005Chat';

/** Append only: a migration's position is the schema version stored on users' devices. */
export const MIGRATIONS = [CORE_TABLES, DEX_TABLES, JOB_TABLES, FOLLOW_TABLES, CHAT_TABLES];
