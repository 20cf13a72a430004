CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Other tables reference taxon_key, which never changes. The public id changes when a taxon gains
-- a TSN; the previous id then moves to taxon_aliases.
CREATE TABLE taxa (
  taxon_key integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Deferred, because a taxon can take over the TSN of one that it absorbs.
  id text NOT NULL UNIQUE DEFERRABLE INITIALLY DEFERRED,
  parent_key integer REFERENCES taxa,
  rank text NOT NULL
    CHECK (rank IN ('kingdom', 'phylum', 'class', 'order', 'family', 'genus', 'species')),
  scientific_name text NOT NULL,
  common_name text,
  -- Singular noun for an unspecified member of a higher taxon, such as "leaf beetle".
  member_name text,
  is_starter boolean NOT NULL DEFAULT false,
  -- 1 (met most often) to 3, for starter species.
  starter_tier smallint,
  is_commonly_observed boolean NOT NULL DEFAULT false,
  -- Search order: 1 to 3 starter species, 4 starter higher taxa, 5 commonly observed, 6 the rest.
  prominence smallint NOT NULL GENERATED ALWAYS AS (
    CASE WHEN is_starter THEN coalesce(starter_tier, 4) WHEN is_commonly_observed THEN 5 ELSE 6 END
  ) STORED,
  -- Copied from the taxon's status fact.
  conservation_category text,
  status_source text
);
CREATE INDEX taxa_parent_key_index ON taxa (parent_key);
CREATE INDEX taxa_scientific_name_index ON taxa (scientific_name, rank);

CREATE TABLE taxon_aliases (
  alias_id text PRIMARY KEY,
  taxon_key integer NOT NULL REFERENCES taxa
);
CREATE INDEX taxon_aliases_taxon_key_index ON taxon_aliases (taxon_key);

CREATE TABLE taxon_synonyms (
  scientific_name text PRIMARY KEY,
  taxon_key integer NOT NULL REFERENCES taxa
);
CREATE INDEX taxon_synonyms_taxon_key_index ON taxon_synonyms (taxon_key);

-- Single row. Every transaction that changes taxa increments revision, so that running backends
-- can detect the change by polling.
CREATE TABLE catalogue_state (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  revision integer NOT NULL DEFAULT 0,
  starter_checksum text
);
INSERT INTO catalogue_state DEFAULT VALUES;
