-- Up Migration

-- Null until the row's next write. See src/records/changeHistory.ts.
ALTER TABLE babies ADD COLUMN change_history json;
ALTER TABLE custom_foods ADD COLUMN change_history json;
ALTER TABLE food_logs ADD COLUMN change_history json;
ALTER TABLE food_states ADD COLUMN change_history json;
ALTER TABLE allergen_progress ADD COLUMN change_history json;

ALTER TABLE food_states ADD COLUMN avoid_reason text;

ALTER TABLE food_logs
  ADD COLUMN reaction_duration_minutes integer,
  ADD COLUMN treatments text[] NOT NULL DEFAULT '{}',
  ADD COLUMN reaction_note text,
  ADD COLUMN is_ruled_out boolean NOT NULL DEFAULT false,
  ADD COLUMN reported_by_user_id uuid REFERENCES users ON DELETE SET NULL;
CREATE INDEX ON food_logs (household_id, meal_id);
CREATE INDEX ON food_logs (reported_by_user_id) WHERE reported_by_user_id IS NOT NULL;

-- A log without its meal's reaction is a food that the parent left out of the report.
UPDATE food_logs
SET is_ruled_out = true
WHERE NOT deleted AND reaction = 'none' AND symptoms = '{}'
  AND (household_id, baby_id, meal_id, eaten_at) IN (
    SELECT household_id, baby_id, meal_id, eaten_at
    FROM food_logs
    WHERE NOT deleted AND (reaction <> 'none' OR symptoms <> '{}')
  );
