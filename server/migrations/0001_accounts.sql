-- Up Migration

-- Formats an instant as JavaScript's toISOString() does.
CREATE FUNCTION format_instant(instant timestamptz) RETURNS text
LANGUAGE sql STABLE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE households (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The last revision issued. Writers increment it under this row's lock.
  revision bigint NOT NULL DEFAULT 1,
  -- The revision of the last change to the member list.
  members_revision bigint NOT NULL DEFAULT 1,
  -- A cursor from another epoch is expired.
  cursor_epoch bigint NOT NULL DEFAULT 0
);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text,
  household_id uuid NOT NULL REFERENCES households,
  role text NOT NULL CHECK (role IN ('owner', 'member')),
  tip_notifications boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON users (household_id);
CREATE UNIQUE INDEX users_one_owner_idx ON users (household_id) WHERE role = 'owner';

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE sign_in_codes (
  email text NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('parent', 'staff')),
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_consumed boolean NOT NULL DEFAULT false,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, purpose)
);

-- The columns and their order are those that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE subscriptions (
  transaction_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON subscriptions (user_id);

CREATE TABLE invitations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  inviter_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  expires_at timestamptz NOT NULL,
  UNIQUE (household_id, email)
);
CREATE INDEX ON invitations (email);
CREATE INDEX ON invitations (inviter_user_id);
