-- Up Migration

CREATE TABLE doctor_visits (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  baby_id uuid NOT NULL,
  visit_date date NOT NULL,
  outcomes jsonb NOT NULL,
  note text,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  change_history json,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, baby_id) REFERENCES babies ON DELETE CASCADE
);
CREATE INDEX ON doctor_visits (household_id, revision);

CREATE TABLE contacts (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL,
  phone_number text NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  deleted boolean NOT NULL,
  revision bigint NOT NULL,
  change_history json,
  PRIMARY KEY (household_id, id)
);
CREATE INDEX ON contacts (household_id, revision);

-- An acknowledgement without symptoms covers those that its log has now.
CREATE FUNCTION add_log_symptoms(household uuid, entries jsonb) RETURNS jsonb
RETURN (
  SELECT jsonb_agg(entry || jsonb_build_object('symptoms', coalesce(log.symptoms, '{}')) ORDER BY position)
  FROM jsonb_array_elements(entries) WITH ORDINALITY AS elements (entry, position)
  LEFT JOIN food_logs AS log ON log.household_id = household AND log.id = (entry ->> 'logId')::uuid
);

UPDATE allergen_progress
SET acknowledged_reactions = add_log_symptoms(household_id, acknowledged_reactions)
WHERE acknowledged_reactions <> '[]';

UPDATE food_states
SET acknowledged_reactions = add_log_symptoms(household_id, acknowledged_reactions)
WHERE acknowledged_reactions <> '[]';

DROP FUNCTION add_log_symptoms;
