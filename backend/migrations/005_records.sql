-- A cell_id identifies a point of the 0.1° grid; see backend/src/db/gridCells.ts.
-- A year or month of 0 means that the source does not give it.
-- toast_tuple_target keeps arrays in the table's own pages, uncompressed, for as long as they fit.

-- One row for each import that added records. Imports are serialised, so import_key and indexed_at
-- both increase in commit order.
CREATE TABLE record_imports (
  import_key integer PRIMARY KEY,
  indexed_at timestamptz(3) NOT NULL UNIQUE
);

-- A data set whose rows have different licences has one row here for each licence.
CREATE TABLE datasets (
  dataset_key integer PRIMARY KEY,
  external_id text NOT NULL,
  licence text NOT NULL,
  source text NOT NULL,
  UNIQUE (external_id, licence)
);

-- Hashes of the published identifiers of all imported records, for de-duplication. They are not
-- linked to records, because an identifier leads to the exact location on the publisher's site.
-- One row for each bucket, rather than for each hash, saves an index insert for every identifier.
CREATE TABLE record_identifiers (
  -- The top 16 bits of the hashes.
  bucket smallint PRIMARY KEY,
  hashes bigint[] NOT NULL
) WITH (toast_tuple_target = 8160);
ALTER TABLE record_identifiers ALTER hashes SET STORAGE EXTERNAL;

-- The records of one species, import and band of latitude, as parallel arrays. A row for each record
-- would take twice as long to insert. No foreign keys, because their triggers run for every row;
-- recorded_taxa holds the reference to taxa instead.
CREATE TABLE record_blocks (
  taxon_key integer NOT NULL,
  import_key integer NOT NULL,
  latitude_band smallint NOT NULL,
  cell_ids integer[] NOT NULL,
  dataset_keys integer[] NOT NULL,
  years smallint[] NOT NULL,
  months smallint[] NOT NULL
) WITH (toast_tuple_target = 8160);
CREATE INDEX record_blocks_taxon_key_index ON record_blocks (taxon_key, import_key, latitude_band);
ALTER TABLE record_blocks
  ALTER cell_ids SET STORAGE EXTERNAL,
  ALTER dataset_keys SET STORAGE EXTERNAL,
  ALTER years SET STORAGE EXTERNAL,
  ALTER months SET STORAGE EXTERNAL;

-- A band is 32 rows of the grid, or 3.2°.
CREATE FUNCTION get_latitude_band(cell_id integer) RETURNS integer IMMUTABLE RETURN cell_id >> 17;

-- One row for each record.
CREATE VIEW records AS
SELECT taxon_key, import_key, latitude_band, unnest(cell_ids) AS cell_id,
  unnest(dataset_keys) AS dataset_key, unnest(years) AS year, unnest(months) AS month
FROM record_blocks;

-- The remaining tables are rollups of records, updated in the transaction that changes it.

-- One row for each taxon that has records of its own.
CREATE TABLE recorded_taxa (
  taxon_key integer PRIMARY KEY REFERENCES taxa,
  record_count integer NOT NULL,
  dataset_keys integer[] NOT NULL,
  -- taxon_key, followed by the keys of its ancestors up to the kingdom.
  lineage_keys integer[] NOT NULL DEFAULT '{}'
);
CREATE INDEX recorded_taxa_lineage_keys_index ON recorded_taxa USING gin (lineage_keys);

-- Record counts by cell, taxon and data set, for one month and one tile of 8 × 8 cells. The counts
-- are packed (see backend/src/db/cellRecordCounts.ts), because the backend sums the hundreds of
-- thousands that a dense area has faster than PostgreSQL aggregates as many rows.
CREATE TABLE record_tiles (
  -- The cell_id of the south-west cell.
  tile_id integer NOT NULL,
  month smallint NOT NULL,
  entries bytea NOT NULL,
  PRIMARY KEY (tile_id, month)
) WITH (toast_tuple_target = 8160);
ALTER TABLE record_tiles ALTER entries SET STORAGE EXTERNAL;

-- One row for each taxon that has too many records, with those of its descendants, to aggregate
-- during a request.
CREATE TABLE record_maps (
  taxon_key integer PRIMARY KEY REFERENCES taxa ON DELETE CASCADE,
  -- Side length of the map's cells, in 0.1° cells. A power of two.
  cell_size integer NOT NULL,
  dataset_keys integer[] NOT NULL
);

-- Record counts of a map by year, month and cell. cell_ids and record_counts are parallel arrays.
CREATE TABLE record_map_months (
  taxon_key integer NOT NULL,
  year smallint NOT NULL,
  month smallint NOT NULL,
  total_count integer NOT NULL,
  cell_ids integer[] NOT NULL,
  record_counts integer[] NOT NULL,
  PRIMARY KEY (taxon_key, year, month),
  FOREIGN KEY (taxon_key) REFERENCES record_maps ON DELETE CASCADE
) WITH (toast_tuple_target = 8160);
