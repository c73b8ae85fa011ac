-- Up Migration

CREATE TABLE planned_meals (
  household_id uuid NOT NULL,
  baby_id uuid NOT NULL,
  meal_date date NOT NULL,
  slot text NOT NULL,
  recipe_id text,
  dish_id text,
  food_ids text[] NOT NULL,
  side_food_ids text[] NOT NULL,
  substitutions jsonb NOT NULL,
  cooking_date date,
  storage text NOT NULL,
  allergen_step jsonb,
  is_chosen boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  change_history json,
  PRIMARY KEY (household_id, baby_id, meal_date, slot),
  FOREIGN KEY (household_id, baby_id) REFERENCES babies ON DELETE CASCADE
);
CREATE INDEX ON planned_meals (household_id, revision);

CREATE TABLE plan_settings (
  household_id uuid NOT NULL,
  baby_id uuid NOT NULL,
  meal_count integer,
  daycare_weekdays integer[],
  cooking_day_count integer,
  adult_count integer,
  is_readiness_confirmed boolean,
  is_new_to_solids boolean,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  change_history json,
  PRIMARY KEY (household_id, baby_id),
  FOREIGN KEY (household_id, baby_id) REFERENCES babies ON DELETE CASCADE
);
CREATE INDEX ON plan_settings (household_id, revision);
