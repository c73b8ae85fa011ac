/**
 * Each record table holds the record as JSON in `data`, and in `base_revision` the server revision
 * that `data` derives from. Fields that queries filter or aggregate are stored generated columns.
 */
export const householdRecordsMigration = `
  CREATE TABLE babies (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    created_at TEXT AS (data ->> 'createdAt') STORED,
    deleted INTEGER AS (data ->> 'deleted') STORED,
    data TEXT NOT NULL
  );

  CREATE TABLE custom_foods (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    data TEXT NOT NULL
  );

  CREATE TABLE food_logs (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    baby_id TEXT AS (data ->> 'babyId') STORED,
    food_id TEXT AS (data ->> 'foodId') STORED,
    meal_id TEXT AS (data ->> 'mealId') STORED,
    eaten_at TEXT AS (data ->> 'eatenAt') STORED,
    local_date TEXT AS (date(eaten_at, (data ->> 'utcOffsetMinutes') || ' minutes')) STORED,
    amount TEXT AS (data ->> 'amount') STORED,
    liking TEXT AS (data ->> 'liking') STORED,
    reaction TEXT AS (data ->> 'reaction') STORED,
    has_reaction INTEGER AS (reaction <> 'none' OR json_array_length(data, '$.symptoms') > 0) STORED,
    deleted INTEGER AS (data ->> 'deleted') STORED,
    data TEXT NOT NULL
  );

  -- Covers selectLogAggregates. With DESC, its max() is final at the first row of each food.
  CREATE INDEX food_logs_by_food
    ON food_logs (baby_id, food_id, eaten_at DESC, liking, local_date, amount, reaction)
    WHERE NOT deleted;
  CREATE INDEX food_logs_by_date ON food_logs (baby_id, local_date) WHERE NOT deleted;
  CREATE INDEX food_logs_by_meal ON food_logs (meal_id, baby_id) WHERE NOT deleted;
  CREATE INDEX food_logs_with_reaction
    ON food_logs (baby_id, eaten_at)
    WHERE NOT deleted AND has_reaction;

  CREATE TABLE food_states (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    baby_id TEXT AS (data ->> 'babyId') STORED,
    data TEXT NOT NULL
  );

  CREATE TABLE allergen_progress (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    baby_id TEXT AS (data ->> 'babyId') STORED,
    data TEXT NOT NULL
  );

  CREATE TABLE outbox (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    record_type TEXT NOT NULL,
    record_key TEXT NOT NULL,
    -- Incremented by each local write, to detect an edit made during a push.
    version INTEGER NOT NULL DEFAULT 1,
    -- The latest known server row, which Discard restores.
    server_row TEXT,
    -- The server's refusal. An entry that has one is flagged, and is not pushed.
    error TEXT,
    UNIQUE (record_type, record_key)
  );

  CREATE INDEX outbox_pending ON outbox (record_type) WHERE error IS NULL;
`;
