import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';
import { STARTER_FOODS, STARTER_TERMS } from '../../scripts/starterContent';

/** Opens a session with the starter foods and label terms, and a baby of 8 months. */
export function createStarterSession(seed: SessionSeed = {}) {
  const baby = { birthDate: '2026-05-01', ...seed.baby };
  return createSeededSession({ foods: STARTER_FOODS, terms: STARTER_TERMS, ...seed, baby });
}
