export const JOB_TABLES = [
  `CREATE TABLE tray_photos (
    photo_id TEXT PRIMARY KEY REFERENCES photos,
    sort_index INTEGER NOT NULL,
    crop_json TEXT
  )`,
  `CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL CHECK (status IN ('queued', 'sending', 'done', 'failed')),
    attempts INTEGER NOT NULL,
    coarse_lat REAL,
    coarse_lon REAL,
    -- Set when the job re-identifies an existing entry.
    entry_id TEXT REFERENCES entries ON DELETE SET NULL,
    created_at TEXT NOT NULL,
    next_attempt_at TEXT,
    error TEXT,
    response_json TEXT
  )`,
  `CREATE TABLE job_photos (
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    photo_id TEXT NOT NULL REFERENCES photos,
    sort_index INTEGER NOT NULL,
    crop_json TEXT,
    PRIMARY KEY (job_id, photo_id)
  )`,
];
