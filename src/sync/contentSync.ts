import type { ContentByType, ContentType } from '@/db/contentCache';
import { hasErrorCode, type ApiClient } from '@/lib/apiClient';
import type { ResponseBody } from '@/lib/apiTypes';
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

type ContentChanges<Item> = Omit<ResponseBody<'get', `/content/${ContentType}`>, 'items'> & {
  items: Item[];
  /** The cursor that was requested. */
  since: string;
};

/** A cursor records the entitlement, so the server resends the premium items when that changes. */
export function pullContent(context: SyncContext): Promise<void> {
  return waitForAll(CONTENT_TYPES.map((type) => pullContentType(context, type)));
}

/** The cached list stays in use until its replacement has arrived. */
async function pullContentType<Type extends ContentType>(
  { api, content, changes }: SyncContext,
  type: Type,
): Promise<void> {
  const cachedList = await content.get(type);
  const received = await fetchChanges(api, type, cachedList?.cursor ?? INITIAL_CURSOR);
  const items = applyChanges(cachedList?.items ?? [], received);

  const hasNewItems = items !== cachedList?.items;
  if (hasNewItems || received.cursor !== received.since) {
    await content.set(type, { items, cursor: received.cursor });
  }
  if (hasNewItems) changes.emit('content');
}

async function fetchChanges<Type extends ContentType>(
  api: ApiClient,
  type: Type,
  since: string,
): Promise<ContentChanges<ContentByType[Type]>> {
  try {
    const body = await api.get<`/content/${ContentType}`>(`/content/${type}`, { query: { since } });
    // TypeScript cannot relate the items of a union of routes to `Type`.
    return { ...body, since } as ContentChanges<ContentByType[Type]>;
  } catch (error) {
    if (since === INITIAL_CURSOR || !hasErrorCode(error, 'cursor_expired')) throw error;
    return fetchChanges(api, type, INITIAL_CURSOR);
  }
}

/** Returns `cachedItems` itself when nothing changed. */
function applyChanges<Item extends { id: string }>(
  cachedItems: Item[],
  { since, items, removedIds }: ContentChanges<Item>,
): Item[] {
  if (since === INITIAL_CURSOR) return sortById(items);

  const outdatedIds = new Set([...removedIds, ...items.map((item) => item.id)]);
  if (outdatedIds.size === 0) return cachedItems;
  return sortById([...cachedItems.filter((item) => !outdatedIds.has(item.id)), ...items]);
}

function sortById<Item extends { id: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => (first.id < second.id ? -1 : 1));
}
