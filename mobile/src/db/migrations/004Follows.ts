export const FOLLOW_TABLES = [
  `CREATE TABLE follows (
    id TEXT PRIMARY KEY,
    taxon_id TEXT NOT NULL REFERENCES taxa,
    centre_lat REAL NOT NULL,
    centre_lon REAL NOT NULL,
    radius_km INTEGER NOT NULL,
    -- Records indexed up to this backend cursor are in follow_batches.
    cursor TEXT,
    last_seen_at TEXT,
    sync_state TEXT NOT NULL DEFAULT 'pending'
      CHECK (sync_state IN ('pending', 'synced', 'rejected')),
    created_at TEXT NOT NULL
  )`,
  `CREATE TABLE follow_batches (
    follow_id TEXT NOT NULL REFERENCES follows ON DELETE CASCADE,
    cursor TEXT NOT NULL,
    received_at TEXT NOT NULL,
    is_read INTEGER NOT NULL,
    record_count INTEGER NOT NULL,
    response_json TEXT NOT NULL,
    PRIMARY KEY (follow_id, cursor)
  )`,
  // Deleted follows that the backend may still hold.
  'CREATE TABLE follow_deletions (follow_id TEXT PRIMARY KEY)',
];
