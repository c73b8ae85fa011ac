export const accountDataMigration = `
  CREATE TABLE account_state (key TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);
  CREATE TABLE server_cache (key TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);
  CREATE TABLE content_lists (key TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);
  CREATE TABLE health_info (key TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);
  CREATE TABLE preferences (key TEXT PRIMARY KEY NOT NULL, data TEXT NOT NULL);

  CREATE TABLE favorites (
    recipe_id TEXT PRIMARY KEY NOT NULL,
    created_at TEXT NOT NULL,
    is_favorite INTEGER NOT NULL,
    is_pending INTEGER NOT NULL
  );

  CREATE TABLE questions (
    id TEXT PRIMARY KEY NOT NULL,
    status TEXT AS (data ->> 'status') STORED,
    created_at TEXT AS (data ->> 'createdAt') STORED,
    data TEXT NOT NULL
  );

  CREATE TABLE receipts (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    receipt TEXT NOT NULL UNIQUE,
    status TEXT AS (result ->> 'status') STORED,
    result TEXT NOT NULL DEFAULT '{"status":"pending"}'
  );
`;
