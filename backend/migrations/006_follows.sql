CREATE TABLE follows (
  -- SHA-256 of the install ID. It is part of the key, so installs have separate follow id spaces.
  install_hash bytea NOT NULL,
  id uuid NOT NULL,
  taxon_key integer NOT NULL REFERENCES taxa,
  centre_cell_id integer NOT NULL,
  radius_km smallint NOT NULL,
  -- The latest committed import when the follow was created, or 0. Only later imports are new.
  baseline_import_key integer NOT NULL,
  PRIMARY KEY (install_hash, id)
);
CREATE INDEX follows_taxon_key_index ON follows (taxon_key);
