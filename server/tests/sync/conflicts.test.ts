import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { foodLogResource } from '../../src/foodLogs/resource.js';
import type { PushResult } from '../../src/sync/batchResolver.js';
import { createOwner } from '../support/households.js';
import {
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  DEFAULT_INSTANT,
  EARLIER_INSTANT,
  LATER_INSTANT,
} from '../support/records.js';
import { pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

/** Stores `stored`, then pushes an edit from a device that never saw it. */
async function pushConflict<Item extends object>(
  path: string,
  stored: Item,
  edit: Partial<Item>,
): Promise<PushResult<Item> | undefined> {
  const owner = await createOwner(server);
  const { revision } = await storeRecord(owner, path, stored);
  const [result] = await pushRecords(owner, path, [
    { ...stored, ...edit, baseRevision: revision - 1 },
  ]);
  return result;
}

describe('a conflict', () => {
  it.each([
    { order: 'later', updatedAt: LATER_INSTANT, expectedNote: 'Pushed' },
    { order: 'equal', updatedAt: DEFAULT_INSTANT, expectedNote: 'Stored' },
    { order: 'earlier', updatedAt: EARLIER_INSTANT, expectedNote: 'Stored' },
  ])(
    'keeps $expectedNote when the pushed updatedAt is $order',
    async ({ updatedAt, expectedNote }) => {
      const stored = buildFoodLog({ note: 'Stored' });

      const result = await pushConflict('/foodlogs', stored, { note: 'Pushed', updatedAt });

      expect(result).toMatchObject({ status: 'merged', item: { note: expectedNote } });
    },
  );

  it("unites a baby's known allergies", async () => {
    const stored = buildBaby({ id: randomUUID(), knownAllergenIds: ['milk', 'soy'] });

    const result = await pushConflict('/babies', stored, {
      name: 'Noé',
      knownAllergenIds: ['soy', 'egg'],
      updatedAt: LATER_INSTANT,
    });

    expect(result?.item).toMatchObject({ name: 'Noé', knownAllergenIds: ['milk', 'soy', 'egg'] });
  });

  it("unites a custom food's allergens, also from an earlier edit", async () => {
    const stored = buildCustomFood({ allergenIds: ['wheat'] });

    const result = await pushConflict('/customfoods', stored, {
      group: 'other',
      allergenIds: ['sesame'],
      updatedAt: EARLIER_INSTANT,
    });

    expect(result?.item).toMatchObject({ group: 'grain', allergenIds: ['wheat', 'sesame'] });
  });

  it.each([
    { side: 'stored', isStoredAvoided: true, updatedAt: LATER_INSTANT },
    { side: 'pushed', isStoredAvoided: false, updatedAt: EARLIER_INSTANT },
  ])('keeps a food avoided by the earlier, $side side', async ({ isStoredAvoided, updatedAt }) => {
    const stored = buildFoodState({ isAvoided: isStoredAvoided });

    const result = await pushConflict('/foodstates', stored, {
      isAvoided: !isStoredAvoided,
      updatedAt,
    });

    expect(result?.item?.isAvoided).toBe(true);
  });

  it('takes the later allergen progress', async () => {
    const result = await pushConflict('/progress', buildProgress(), {
      state: 'introduced',
      updatedAt: LATER_INSTANT,
    });

    expect(result).toMatchObject({ status: 'merged', item: { state: 'introduced' } });
  });

  it('keeps stored symptoms that a later edit of the same severity never saw', async () => {
    const stored = buildFoodLog({
      reaction: 'severe',
      symptoms: ['wheeze'],
      reactionOnsetAt: DEFAULT_INSTANT,
    });

    const result = await pushConflict('/foodlogs', stored, {
      symptoms: [],
      reactionOnsetAt: null,
      note: 'Later',
      updatedAt: LATER_INSTANT,
    });

    expect(result?.item).toMatchObject({
      symptoms: ['wheeze'],
      reactionOnsetAt: DEFAULT_INSTANT,
      note: 'Later',
    });
  });

  it('keeps a stored reaction that a later deletion never saw', async () => {
    const stored = buildFoodLog({ reaction: 'severe' });

    const result = await pushConflict('/foodlogs', stored, {
      reaction: 'none',
      deleted: true,
      updatedAt: LATER_INSTANT,
    });

    expect(result?.item).toMatchObject({ reaction: 'severe', deleted: false });
  });
});

describe('merging two logs', () => {
  const safetyFields = {
    reaction: 'severe',
    reactionOnsetAt: DEFAULT_INSTANT,
    babyId: randomUUID(),
    foodId: 'egg',
    deleted: false,
  } as const;
  const worse = buildFoodLog({ ...safetyFields, symptoms: ['wheeze'] });
  const later = buildFoodLog({
    id: worse.id,
    reaction: 'mild',
    symptoms: ['pruritic_rash'],
    note: 'Later',
    deleted: true,
    updatedAt: LATER_INSTANT,
  });

  it.each([
    { side: 'stored', stored: worse, pushed: later },
    { side: 'pushed', stored: later, pushed: worse },
  ])(
    'takes the safety fields from the $side side when its reaction is worse',
    ({ stored, pushed }) => {
      const merged = foodLogResource.merge(stored, pushed);

      expect(merged).toEqual({ ...later, ...safetyFields, symptoms: ['wheeze'] });
    },
  );
});

describe('an edit without a conflict', () => {
  it('can lower a reaction', async () => {
    const owner = await createOwner(server);
    const log = await storeRecord(owner, '/foodlogs', buildFoodLog({ reaction: 'severe' }));

    const stored = await storeRecord(owner, '/foodlogs', {
      ...log,
      reaction: 'none',
      baseRevision: log.revision,
    });

    expect(stored.reaction).toBe('none');
  });
});
