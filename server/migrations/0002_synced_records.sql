-- Up Migration

CREATE TABLE babies (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  name text,
  birth_date date,
  due_date date,
  feeding_style text,
  food_source text,
  known_allergen_ids text[],
  eczema_severity text,
  diet text,
  created_at timestamptz,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (household_id, id),
  CONSTRAINT tombstone_has_no_personal_data CHECK (
    NOT deleted OR num_nonnulls(name, birth_date, due_date, known_allergen_ids) = 0
  ),
  CONSTRAINT baby_has_required_fields CHECK (
    deleted OR num_nulls(
      name, birth_date, feeding_style, food_source, known_allergen_ids, eczema_severity, diet,
      created_at
    ) = 0
  )
);
CREATE INDEX ON babies (household_id, revision);

CREATE TABLE custom_foods (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  food_group text NOT NULL,
  allergen_ids text[] NOT NULL,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (household_id, id)
);
CREATE INDEX ON custom_foods (household_id, revision);

CREATE TABLE food_logs (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  baby_id uuid NOT NULL,
  -- A catalog food or a custom food, hence no foreign key.
  food_id text NOT NULL,
  meal_id uuid NOT NULL,
  eaten_at timestamptz NOT NULL,
  utc_offset_minutes smallint NOT NULL,
  form text NOT NULL,
  amount text NOT NULL,
  liking text NOT NULL,
  reaction text NOT NULL,
  symptoms text[] NOT NULL,
  reaction_onset_at timestamptz,
  note text,
  recipe_id text,
  created_by_user_id uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, baby_id) REFERENCES babies ON DELETE CASCADE
);
CREATE INDEX ON food_logs (household_id, revision);
CREATE INDEX ON food_logs (created_by_user_id);

CREATE TABLE food_states (
  household_id uuid NOT NULL,
  baby_id uuid NOT NULL,
  food_id text NOT NULL,
  retry_override text,
  retry_override_at timestamptz,
  is_avoided boolean NOT NULL,
  acknowledged_reactions jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (household_id, baby_id, food_id),
  FOREIGN KEY (household_id, baby_id) REFERENCES babies ON DELETE CASCADE
);
CREATE INDEX ON food_states (household_id, revision);

CREATE TABLE allergen_progress (
  household_id uuid NOT NULL,
  baby_id uuid NOT NULL,
  allergen_id text NOT NULL,
  state text NOT NULL,
  started_at timestamptz,
  introduced_at timestamptz,
  acknowledged_reactions jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (household_id, baby_id, allergen_id),
  FOREIGN KEY (household_id, baby_id) REFERENCES babies ON DELETE CASCADE
);
CREATE INDEX ON allergen_progress (household_id, revision);
