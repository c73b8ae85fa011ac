import type { ContentChanges, PulledType } from '../../src/content/changes.js';
import type { ContentLibrary } from '../../src/content/contentTypes.js';
import { seedContent, type SeedResult } from '../../src/content/seed.js';
import type { WireItems } from '../../src/content/wireSchemas.js';
import type { Account } from './accounts.js';
import type { TestServer } from './testServer.js';

const EMPTY_LIBRARY = {
  tips: [],
  articles: [],
  recipes: [],
  foods: [],
  allergens: [],
  health: [],
  terms: [],
};

export function publishItems(
  server: TestServer,
  items: Partial<ContentLibrary>,
): Promise<SeedResult> {
  return seedContent(server.pool, { ...EMPTY_LIBRARY, ...items }, server.clock.now());
}

export async function pullContent<Type extends PulledType>(
  account: Account,
  type: Type,
  since = '0',
): Promise<ContentChanges<Type>> {
  const { body } = await account.api.get<ContentChanges<Type>>(`/content/${type}?since=${since}`);
  return body;
}

export async function pullItem<Type extends PulledType>(
  account: Account,
  type: Type,
  id: string,
): Promise<WireItems[Type] | undefined> {
  const { items } = await pullContent(account, type);
  return items.find((item) => item.id === id);
}
