import type { ContentByType, ContentType } from '@/db/contentCache';
import type { Session } from '@/services/session';

/**
 * Returns the cached items ordered by id, or null if `type` was never downloaded. The array keeps
 * its identity until the content changes, and must not be mutated.
 */
export function listContent<Type extends ContentType>(
  session: Session,
  type: Type,
): Promise<ContentByType[Type][] | null> {
  return session.content.getItems(type);
}

/** Returns null for an item that was withdrawn or is not downloaded yet. */
export async function findContentItem<Type extends ContentType>(
  session: Session,
  type: Type,
  id: string,
): Promise<ContentByType[Type] | null> {
  const items = await listContent(session, type);
  return items?.find((item) => item.id === id) ?? null;
}
