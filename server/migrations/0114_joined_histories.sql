-- Up Migration

ALTER TABLE babies
  ADD COLUMN created_by_user_id uuid REFERENCES users ON DELETE SET NULL,
  -- No foreign key: after a restore, a phone can return a tombstone before its survivor.
  ADD COLUMN merged_into_baby_id uuid;
CREATE INDEX ON babies (created_by_user_id) WHERE created_by_user_id IS NOT NULL;

-- One row for each household whose records moved into another, so that late records can follow.
CREATE TABLE household_transfers (
  former_household_id uuid PRIMARY KEY,
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  user_id uuid REFERENCES users ON DELETE SET NULL,
  invitation_id uuid NOT NULL,
  -- See src/records/transferRules.ts.
  id_map jsonb NOT NULL,
  transferred_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON household_transfers (household_id);
CREATE INDEX ON household_transfers (user_id);
