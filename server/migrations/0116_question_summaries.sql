-- Up Migration

-- Null unless the app sent it and the baby is still in the author's household.
ALTER TABLE questions ADD COLUMN baby_summary jsonb;
