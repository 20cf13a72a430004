CREATE TABLE facts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  taxon_key integer NOT NULL REFERENCES taxa,
  topic text NOT NULL,
  value text NOT NULL,
  unit text,
  source text NOT NULL,
  licence text NOT NULL,
  -- Distinguishes facts that share a taxon, topic and source. Importers upsert on the unique key
  -- below, so ids survive a re-import.
  discriminator text NOT NULL DEFAULT '',
  -- Where sources overlap, only a topic's facts with the lowest precedence are served.
  precedence smallint NOT NULL DEFAULT 0,
  -- The Red List category that a status fact states.
  conservation_category text,
  -- True until an import confirms or replaces a fact of the starter catalogue.
  is_starter boolean NOT NULL DEFAULT false,
  UNIQUE (taxon_key, topic, source, discriminator)
);
