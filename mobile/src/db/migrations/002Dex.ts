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
  // Covers text and date searches, in display order.
  'CREATE INDEX entries_search_index ON entries (observed_at, id, taxon_id, coarse_lat, search_text)',
  'CREATE INDEX entries_taxon_id_index ON entries (taxon_id, observed_at)',
  'CREATE INDEX entries_place_name_index ON entries (place_name)',
  'CREATE INDEX entries_located_index ON entries (created_at, coarse_lat) WHERE coarse_lat IS NOT NULL',
  `CREATE TABLE entry_photos (
    entry_id TEXT NOT NULL REFERENCES entries ON DELETE CASCADE,
    photo_id TEXT NOT NULL REFERENCES photos,
    sort_index INTEGER NOT NULL,
    PRIMARY KEY (entry_id, photo_id)
  )`,
  'CREATE INDEX entry_photos_photo_id_index ON entry_photos (photo_id)',
  `CREATE TABLE notebook_pages (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    body TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  `CREATE TABLE notebook_page_entries (
    page_id TEXT NOT NULL REFERENCES notebook_pages ON DELETE CASCADE,
    entry_id TEXT NOT NULL REFERENCES entries ON DELETE CASCADE,
    sort_index INTEGER NOT NULL,
    PRIMARY KEY (page_id, entry_id)
  )`,
  'CREATE INDEX notebook_page_entries_entry_id_index ON notebook_page_entries (entry_id)',
  // The unsaved form values of the Entry and NotebookPage editors.
  `CREATE TABLE drafts (
    key TEXT PRIMARY KEY,
    entry_id TEXT REFERENCES entries ON DELETE CASCADE,
    job_id TEXT REFERENCES jobs ON DELETE CASCADE,
    page_id TEXT REFERENCES notebook_pages ON DELETE CASCADE,
    values_json TEXT NOT NULL
  )`,
  `CREATE TABLE draft_photos (
    draft_key TEXT NOT NULL REFERENCES drafts ON DELETE CASCADE,
    photo_id TEXT NOT NULL REFERENCES photos,
    PRIMARY KEY (draft_key, photo_id)
  )`,
  `CREATE TABLE badges (
    code TEXT PRIMARY KEY,
    earned_at TEXT NOT NULL
  )`,
  `CREATE TABLE streak (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    current_length INTEGER NOT NULL,
    best_length INTEGER NOT NULL,
    last_day TEXT NOT NULL,
    utc_offset_minutes INTEGER NOT NULL
  )`,
];
