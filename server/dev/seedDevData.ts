import type { Pool } from 'pg';
import { createDemoAccountIfMissing } from './demo/demoAccount.js';

export const DEMO_EMAIL = 'demo@spoonlet.test';
export const EDITOR_EMAIL = 'editor@spoonlet.test';

/** Adds whatever is missing of the starter content and the test logins. */
export async function seedDevData(pool: Pool, now: Date): Promise<void> {
  await createDemoAccountIfMissing(pool, DEMO_EMAIL, now);
}
