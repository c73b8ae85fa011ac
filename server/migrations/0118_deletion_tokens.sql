-- Up Migration

ALTER TABLE sign_in_codes
  DROP CONSTRAINT sign_in_codes_purpose_check,
  ADD CONSTRAINT sign_in_codes_purpose_check CHECK (purpose IN ('parent', 'staff', 'deletion'));

-- Proves a verified address to the account deletion page, and to nothing else.
CREATE TABLE deletion_tokens (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON deletion_tokens (user_id);
