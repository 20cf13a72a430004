-- The text embeddings of an open_clip model. The table is a cache: missing rows are recomputed.
CREATE TABLE label_vectors (
  -- A hash of the model's files.
  model_key text NOT NULL,
  prompt text NOT NULL,
  -- Little-endian float32 values of unit length.
  vector bytea NOT NULL,
  PRIMARY KEY (model_key, prompt)
) WITH (toast_tuple_target = 8160);
