-- Up Migration

CREATE TABLE shopping_items (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id text NOT NULL,
  item_text text,
  status text NOT NULL,
  stock jsonb,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  change_history json,
  PRIMARY KEY (household_id, id)
);
CREATE INDEX ON shopping_items (household_id, revision);
