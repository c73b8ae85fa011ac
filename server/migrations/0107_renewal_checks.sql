-- All three are null for a subscription from release 1.0, until its next receipt arrives.
-- checked_at is when the verifier was last asked, and verified_at when it last answered.
ALTER TABLE subscriptions
  ADD COLUMN receipt text,
  ADD COLUMN checked_at timestamptz,
  ADD COLUMN verified_at timestamptz;
