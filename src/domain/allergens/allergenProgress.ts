import type { AllergenId, AllergenProgress, AllergenState } from '@/lib/types';
import type { AllergenAction } from './allergenActions';

const STATE_AFTER_ACTION: Record<AllergenAction, AllergenState> = {
  start: 'in_progress',
  pause: 'paused',
  introduce: 'introduced',
  resume: 'in_progress',
};

/** The first introduction's date outlasts a pause and a second introduction. */
export function applyAllergenAction(
  progress: AllergenProgress,
  action: AllergenAction,
  now: Date,
): AllergenProgress {
  const updatedAt = now.toISOString();
  const next = { ...progress, state: STATE_AFTER_ACTION[action], updatedAt };
  switch (action) {
    case 'start':
      return { ...next, startedAt: updatedAt };
    case 'pause':
      return next;
    case 'introduce':
      return { ...next, introducedAt: progress.introducedAt ?? updatedAt };
    case 'resume':
      return { ...next, startedAt: progress.startedAt ?? updatedAt };
  }
}

export function buildInitialProgress(
  babyId: string,
  allergenId: AllergenId,
  now: Date,
): AllergenProgress {
  return {
    babyId,
    allergenId,
    state: 'not_started',
    startedAt: null,
    introducedAt: null,
    acknowledgedReactions: [],
    toleranceReportedAt: null,
    updatedAt: now.toISOString(),
  };
}

/** Applies when a known allergy is removed. Acknowledged reactions stay acknowledged. */
export function resetProgress(progress: AllergenProgress, now: Date): AllergenProgress {
  const { babyId, allergenId, acknowledgedReactions } = progress;
  return { ...progress, ...buildInitialProgress(babyId, allergenId, now), acknowledgedReactions };
}
