export const CHAT_TABLES = [
  `CREATE TABLE chat_messages (
    id TEXT PRIMARY KEY,
    taxon_id TEXT NOT NULL REFERENCES taxa,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    -- A copy of the cited Facts, so that a later import cannot change an old answer's sources.
    cited_facts_json TEXT NOT NULL,
    covered INTEGER NOT NULL,
    quoted INTEGER NOT NULL,
    created_at TEXT NOT NULL
  )`,
  'CREATE INDEX chat_messages_taxon_id_index ON chat_messages (taxon_id, created_at)',
];
