import type { ContentChanges, ContentType } from '@/db/contentCache';
import { hasErrorCode, type ApiClient } from '@/lib/apiClient';
import type { Overview } from '@/lib/types';
import { INITIAL_CURSOR } from '@/sync/pull';
import type { SyncContext } from '@/sync/syncContext';
import { waitForAll } from '@/sync/waitForAll';

const CONTENT_TYPES: readonly ContentType[] = [
  'foods',
  'allergens',
  'tips',
  'articles',
  'recipes',
  'terms',
];

/**
 * Downloads the changes of each type whose cursor is not the server's. A cursor records the
 * entitlement, so the server resends the premium items when that changes.
 */
export async function pullContent(
  context: SyncContext,
  serverCursors: Overview['contentCursors'],
): Promise<void> {
  const cursors = await context.content.getCursors();
  const staleTypes = CONTENT_TYPES.filter((type) => cursors[type] !== serverCursors[type]);
  await waitForAll(staleTypes.map((type) => pullContentType(context, type, cursors[type])));
}

async function pullContentType(
  { api, content, changes }: SyncContext,
  type: ContentType,
  since = INITIAL_CURSOR,
): Promise<void> {
  const hasChanged = await content.storeChanges(type, await fetchChanges(api, type, since));
  if (hasChanged) changes.emit('content');
}

async function fetchChanges(
  api: ApiClient,
  type: ContentType,
  since: string,
): Promise<ContentChanges> {
  try {
    const body = await api.get(`/content/${type}`, { query: { since } });
    return { ...body, isWholeList: since === INITIAL_CURSOR } as ContentChanges;
  } catch (error) {
    if (since === INITIAL_CURSOR || !hasErrorCode(error, 'cursor_expired')) throw error;
    return fetchChanges(api, type, INITIAL_CURSOR);
  }
}
