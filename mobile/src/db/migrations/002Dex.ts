export const DEX_TABLES = [
  `CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    taxon_id TEXT NOT NULL REFERENCES taxa,
    chosen_from_job_id TEXT UNIQUE,
    observed_at TEXT NOT NULL,
    place_name TEXT,
    coarse_lat REAL,
    coarse_lon REAL,
    note TEXT NOT NULL,
    favourite INTEGER NOT NULL,
    -- place_name and note, normalized for search.
    search_text TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  'CREATE INDEX entries_observed_at_index ON entries (observed_at)',
  'CREATE INDEX entries_taxon_id_index ON entries (taxon_id)',
  `CREATE TABLE entry_photos (
    entry_id TEXT NOT NULL REFERENCES entries ON DELETE CASCADE,
    photo_id TEXT NOT NULL REFERENCES photos,
    sort_index INTEGER NOT NULL,
    PRIMARY KEY (entry_id, photo_id)
  )`,
  'CREATE INDEX entry_photos_photo_id_index ON entry_photos (photo_id)',
];
