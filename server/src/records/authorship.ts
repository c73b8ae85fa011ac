import type { Write } from './resource.js';

/** A returned row keeps its author if that user is still a member. */
export function getAuthorId(write: Write<unknown>, pushedId: string | null): string | null {
  if (!write.isReturned) return write.user.id;
  return write.memberIds.find((id) => id === pushedId) ?? null;
}
