export const JOB_TABLES = [
  `CREATE TABLE tray_photos (
    photo_id TEXT PRIMARY KEY REFERENCES photos,
    sort_index INTEGER NOT NULL,
    crop_json TEXT
  )`,
  `CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sending', 'done', 'failed')),
    attempts INTEGER NOT NULL DEFAULT 0,
    coarse_lat REAL,
    coarse_lon REAL,
    -- Set when the job re-identifies an existing entry.
    entry_id TEXT REFERENCES entries ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    -- Epoch milliseconds.
    next_attempt_at INTEGER NOT NULL DEFAULT 0,
    retry_after_at INTEGER NOT NULL DEFAULT 0,
    error_code TEXT,
    error_message TEXT,
    is_read INTEGER NOT NULL DEFAULT 0,
    -- Derived from response_json, so that a list does not parse every response.
    conclusion_json TEXT,
    response_json TEXT
  )`,
  `CREATE TABLE job_photos (
    job_id TEXT NOT NULL REFERENCES jobs ON DELETE CASCADE,
    photo_id TEXT NOT NULL REFERENCES photos,
    sort_index INTEGER NOT NULL,
    crop_json TEXT,
    PRIMARY KEY (job_id, photo_id)
  )`,
  'CREATE INDEX job_photos_photo_id_index ON job_photos (photo_id)',
];
