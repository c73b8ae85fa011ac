-- Up Migration

CREATE TABLE favorites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipe_id text NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, recipe_id)
);

CREATE TABLE questions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: a question stays with its author when the author leaves the baby's household.
  baby_id uuid,
  text text NOT NULL,
  answer text,
  answered_by_role text,
  answered_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT answer_is_complete CHECK (num_nulls(answer, answered_by_role, answered_at) IN (0, 3))
);
CREATE INDEX ON questions (user_id);
CREATE INDEX questions_open_idx ON questions (created_at) WHERE answer IS NULL;
