export const CORE_TABLES = [
  `CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  )`,
  `CREATE TABLE taxa (
    id TEXT PRIMARY KEY,
    taxon_json TEXT NOT NULL,
    -- Derived from taxon_json, for filters and counts.
    rank TEXT NOT NULL,
    family_name TEXT,
    taxon_group TEXT NOT NULL,
    search_text TEXT NOT NULL,
    -- NULL until the taxon's Facts have been fetched.
    facts_json TEXT,
    fetched_at TEXT,
    -- NULL until the taxon's unfiltered records have been fetched.
    records_json TEXT,
    records_fetched_at TEXT
  )`,
  `CREATE TABLE taxon_aliases (
    alias_id TEXT PRIMARY KEY,
    taxon_id TEXT NOT NULL REFERENCES taxa
  )`,
  `CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    taken_at TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    coarse_lat REAL,
    coarse_lon REAL
  )`,
];
