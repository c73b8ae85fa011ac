import type { Pool } from 'pg';
import { starterLibrary } from '../content/index.js';
import { seedContent } from '../src/content/seed.js';
import { addStaffMember } from '../src/staff/queries.js';
import { createDemoAccountIfMissing } from './demo/demoAccount.js';

export const DEMO_EMAIL = 'demo@spoonlet.test';
export const EDITOR_EMAIL = 'editor@spoonlet.test';

/** Adds whatever is missing of the starter content and the test logins. */
export async function seedDevData(pool: Pool, now: Date): Promise<void> {
  await seedContent(pool, starterLibrary, now);
  await addStaffMember(pool, EDITOR_EMAIL, now);
  await createDemoAccountIfMissing(pool, DEMO_EMAIL, now);
}
