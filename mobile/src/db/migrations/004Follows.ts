export const FOLLOW_TABLES = [
  `CREATE TABLE follows (
    id TEXT PRIMARY KEY,
    taxon_id TEXT NOT NULL REFERENCES taxa,
    centre_lat REAL NOT NULL,
    centre_lon REAL NOT NULL,
    radius_km INTEGER NOT NULL,
    last_seen_at TEXT,
    unread INTEGER NOT NULL DEFAULT 0,
    sync_state TEXT NOT NULL DEFAULT 'pendingPut'
      CHECK (sync_state IN ('pendingPut', 'synced', 'pendingDelete')),
    created_at TEXT NOT NULL
  )`,
];
