-- Up Migration

CREATE TABLE reaction_photos (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  -- No foreign key: a photo follows its logs to another baby, and then outlives this one.
  baby_id uuid NOT NULL,
  meal_id uuid NOT NULL,
  log_ids uuid[] NOT NULL,
  file_status text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  change_history json,
  PRIMARY KEY (household_id, id)
);
CREATE INDEX ON reaction_photos (household_id, revision);

CREATE TABLE photo_files (
  household_id uuid NOT NULL,
  photo_id uuid NOT NULL,
  jpeg bytea NOT NULL,
  PRIMARY KEY (household_id, photo_id),
  FOREIGN KEY (household_id, photo_id) REFERENCES reaction_photos ON DELETE CASCADE
);
-- JPEG data does not compress.
ALTER TABLE photo_files ALTER COLUMN jpeg SET STORAGE EXTERNAL;
