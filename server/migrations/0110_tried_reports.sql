-- Up Migration

ALTER TABLE food_states
  ADD COLUMN tried_reported_at timestamptz,
  ADD COLUMN tolerance_reported_at timestamptz;

ALTER TABLE allergen_progress ADD COLUMN tolerance_reported_at timestamptz;
