-- Up Migration

ALTER TABLE custom_foods
  ADD COLUMN manual_allergen_ids text[] NOT NULL DEFAULT '{}',
  ADD COLUMN ingredients jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN status text NOT NULL DEFAULT 'active',
  ADD COLUMN merged_into_food_id text;

ALTER TABLE food_logs ADD COLUMN dish_id text;
