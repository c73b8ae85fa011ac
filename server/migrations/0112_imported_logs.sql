-- Up Migration

ALTER TABLE food_logs
  ADD COLUMN unrecorded_fields text[] NOT NULL DEFAULT '{}',
  ADD COLUMN import_metadata jsonb;
