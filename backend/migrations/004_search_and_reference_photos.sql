-- Every name by which search finds a taxon: scientific and common names, synonyms and vernaculars.
-- No foreign key: its per-row trigger would dominate the time of a checklist import.
CREATE TABLE taxon_search_names (
  taxon_key integer NOT NULL,
  -- Normalized, with a space at each end, so that LIKE can match word boundaries.
  search_text text COLLATE "C" NOT NULL,
  -- A copy of taxa.prominence, for the partial indexes.
  prominence smallint NOT NULL,
  -- False for synonyms and vernaculars, which a search result does not show.
  is_displayed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (taxon_key, search_text)
);
CREATE INDEX taxon_search_names_text_index ON taxon_search_names (search_text);
CREATE INDEX taxon_search_names_starter_index ON taxon_search_names (taxon_key)
  INCLUDE (search_text, prominence, is_displayed) WHERE prominence <= 4;
CREATE INDEX taxon_search_names_observed_index ON taxon_search_names
  USING gin (search_text gin_trgm_ops) WHERE prominence = 5;
CREATE INDEX taxon_search_names_other_index ON taxon_search_names
  USING gin (search_text gin_trgm_ops) WHERE prominence = 6;

-- The image of each referencePhoto fact: a JPEG without metadata.
CREATE TABLE reference_photos (
  fact_id uuid PRIMARY KEY REFERENCES facts ON DELETE CASCADE,
  image bytea NOT NULL
);
ALTER TABLE reference_photos ALTER image SET STORAGE EXTERNAL;
