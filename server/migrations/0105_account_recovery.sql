-- Up Migration

-- Membership times come from the database's clock, which all server processes share.
ALTER TABLE households
  ADD COLUMN members_changed_at timestamptz(3) NOT NULL DEFAULT clock_timestamp(),
  -- The members_changed_at of the newest member list that the owner returned after a restore.
  ADD COLUMN members_reported_as_of timestamptz(3);

ALTER TABLE users ADD COLUMN joined_at timestamptz(3) NOT NULL DEFAULT clock_timestamp();
UPDATE users SET joined_at = created_at;

-- Set for a member whom a restore lost. Such an invitation is neither mailed nor listed.
ALTER TABLE invitations ADD COLUMN member_as_of timestamptz(3);

CREATE TABLE ended_memberships (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A hash and not a foreign key, since the row outlives a deleted household.
  household_id_hash text NOT NULL,
  ended_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, household_id_hash)
);

-- One row for the id of each deleted user, and one for each of their session tokens.
CREATE TABLE deleted_account_identifiers (
  identifier_hash text PRIMARY KEY,
  deleted_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
