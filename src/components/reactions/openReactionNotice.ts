import { router } from 'expo-router';
import type { ReactionNotice } from '@/domain/reactions';

const NOTICE_PATHS = { urgent: '/urgent-notice', moderate: '/moderate-reaction' } as const;

/** Opens the screen that follows a saved reaction. Does nothing when `notice` is null. */
export function openReactionNotice(notice: ReactionNotice | null, mealId: string): void {
  if (notice) router.push({ pathname: NOTICE_PATHS[notice], params: { mealId } });
}
