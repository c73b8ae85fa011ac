import type { DatabaseStore } from '@/db/database';
import type { RecordChanges } from '@/db/recordTypes';
import { writeLocalChanges } from '@/db/recordWrites';
import { serverCacheTable } from '@/db/stateTables';
import type { Article, Baby, Food, LabelTerm, Member, Recipe, Tip, User } from '@/lib/types';
import type { Session } from '@/services/session';
import { buildBaby } from '@tests/support/factories';
import { TEST_ALLERGENS, TEST_FOODS } from '@tests/support/testContent';
import { createTestSession, seedContent } from '@tests/support/testSession';

export type SessionSeed = RecordChanges & {
  /** Overrides for the default baby. `babies` replaces that baby. */
  baby?: Partial<Baby>;
  user?: Partial<User>;
  members?: Member[];
  /** The end of the household's subscription. */
  premiumExpiresAt?: string;
  /** Leaves the content cache as it is before the first download. */
  isContentMissing?: boolean;
  foods?: Food[];
  recipes?: Recipe[];
  tips?: Tip[];
  articles?: Article[];
  terms?: LabelTerm[];
};

/** Opens an offline session with the default baby, the test catalog and `seed`. */
export async function createSeededSession(
  seed: SessionSeed = {},
  databaseStore?: DatabaseStore,
): Promise<Session> {
  const session = await createTestSession({ user: seed.user, databaseStore });
  if (!seed.isContentMissing) {
    await seedContent(session, 'foods', seed.foods ?? TEST_FOODS);
    await seedContent(session, 'allergens', TEST_ALLERGENS);
    await seedContent(session, 'recipes', seed.recipes ?? []);
    await seedContent(session, 'tips', seed.tips ?? []);
    await seedContent(session, 'articles', seed.articles ?? []);
    await seedContent(session, 'terms', seed.terms ?? []);
  }
  await writeLocalChanges(session.database, { babies: [buildBaby(seed.baby)], ...seed });
  if (seed.members) await serverCacheTable.set(session.database, 'members', seed.members);
  if (seed.premiumExpiresAt) {
    await serverCacheTable.set(session.database, 'entitlement', {
      entitlement: 'premium',
      entitlementExpiresAt: seed.premiumExpiresAt,
      isPurchaser: true,
    });
  }
  return session;
}
