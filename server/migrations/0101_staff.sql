-- Up Migration

CREATE TABLE staff (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

CREATE TABLE staff_sessions (
  token_hash text PRIMARY KEY,
  staff_id uuid NOT NULL REFERENCES staff ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON staff_sessions (staff_id);

CREATE INDEX questions_answered_idx ON questions (answered_at) WHERE answer IS NOT NULL;

-- An anniversary on a missing day (February 31) falls on the month's last day.
CREATE FUNCTION count_completed_months(start_date date, instant timestamptz) RETURNS integer
LANGUAGE sql IMMUTABLE
RETURN (
  SELECT coalesce(max(month_count), 0)
  FROM generate_series(1, ((instant AT TIME ZONE 'UTC')::date - start_date) / 28) AS month_count
  WHERE start_date + make_interval(months => month_count) <= instant AT TIME ZONE 'UTC'
);
