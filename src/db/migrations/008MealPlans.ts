import { RESET_CURSOR_SQL } from './resetCursor';

export const mealPlansMigration = `
  CREATE TABLE planned_meals (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    baby_id TEXT AS (data ->> 'babyId') STORED,
    meal_date TEXT AS (data ->> 'date') STORED,
    data TEXT NOT NULL
  );
  CREATE INDEX planned_meals_by_date ON planned_meals (meal_date);

  CREATE TABLE plan_settings (
    record_key TEXT PRIMARY KEY NOT NULL,
    base_revision INTEGER,
    baby_id TEXT AS (data ->> 'babyId') STORED,
    data TEXT NOT NULL
  );

  ${RESET_CURSOR_SQL}
`;
