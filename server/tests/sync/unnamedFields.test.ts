import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { pushInOrder } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import {
  buildBaby,
  buildFoodLog,
  buildFoodState,
  DEFAULT_INSTANT,
  EARLIER_INSTANT,
  LATER_INSTANT,
} from '../support/records.js';
import { storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

/** Stores `stored`, then pushes an edit without changedFields from a device that never saw it. */
async function pushConflict<Item extends object>(
  path: string,
  stored: Item,
  edit: NoInfer<Partial<Item>>,
) {
  const owner = await createOwner(server);
  const { revision } = await storeRecord(owner, path, stored);
  return pushInOrder(owner, path, [
    { ...stored, updatedAt: LATER_INSTANT, ...edit, baseRevision: revision - 1 },
  ]);
}

describe('a conflict without changedFields', () => {
  it.each([
    { order: 'later', updatedAt: LATER_INSTANT, expected: 'loved' },
    { order: 'equal', updatedAt: DEFAULT_INSTANT, expected: 'liked' },
    { order: 'earlier', updatedAt: EARLIER_INSTANT, expected: 'liked' },
  ])('keeps $expected when the pushed updatedAt is $order', async ({ updatedAt, expected }) => {
    const row = await pushConflict('/foodlogs', buildFoodLog(), { liking: 'loved', updatedAt });

    expect(row.liking).toBe(expected);
  });

  it('keeps a value over a later null', async () => {
    const stored = buildBaby({ id: randomUUID(), dueDate: '2026-08-01' });

    const row = await pushConflict('/babies', stored, { dueDate: null });

    expect(row.dueDate).toBe('2026-08-01');
  });

  it('keeps both notes', async () => {
    const row = await pushConflict('/foodlogs', buildFoodLog({ note: 'Stored' }), {
      note: 'Pushed',
    });

    expect(row.note).toBe('Stored\nPushed');
  });

  it("unites a baby's known allergies", async () => {
    const stored = buildBaby({ id: randomUUID(), knownAllergenIds: ['milk', 'soy'] });

    const row = await pushConflict('/babies', stored, { knownAllergenIds: ['soy', 'egg'] });

    expect(row.knownAllergenIds).toEqual(['milk', 'soy', 'egg']);
  });

  it.each([
    { side: 'stored', isStoredAvoided: true, updatedAt: LATER_INSTANT },
    { side: 'pushed', isStoredAvoided: false, updatedAt: EARLIER_INSTANT },
  ])('keeps a food avoided by the earlier, $side side', async ({ isStoredAvoided, updatedAt }) => {
    const stored = buildFoodState({ isAvoided: isStoredAvoided });

    const row = await pushConflict('/foodstates', stored, {
      isAvoided: !isStoredAvoided,
      updatedAt,
    });

    expect(row.isAvoided).toBe(true);
  });

  it('keeps stored symptoms that a later edit of the same severity lacks', async () => {
    const stored = buildFoodLog({ reaction: 'severe', symptoms: ['wheeze'] });

    const row = await pushConflict('/foodlogs', stored, { symptoms: [] });

    expect(row.symptoms).toEqual(['wheeze']);
  });

  it('keeps a stored reaction that a later deletion lacks', async () => {
    const stored = buildFoodLog({ reaction: 'severe' });

    const row = await pushConflict('/foodlogs', stored, { reaction: 'none', deleted: true });

    expect(row).toMatchObject({ reaction: 'severe', deleted: false });
  });

  it('restores a deleted log for an earlier reaction', async () => {
    const edit = { reaction: 'severe', deleted: false, updatedAt: EARLIER_INSTANT } as const;

    const row = await pushConflict('/foodlogs', buildFoodLog({ deleted: true }), edit);

    expect(row).toMatchObject({ reaction: 'severe', deleted: false });
  });
});

describe('an edit of the current revision without changedFields', () => {
  it('can lower a reaction', async () => {
    const owner = await createOwner(server);
    const log = await storeRecord(owner, '/foodlogs', buildFoodLog({ reaction: 'severe' }));

    const row = await storeRecord(owner, '/foodlogs', {
      ...log,
      reaction: 'none',
      baseRevision: log.revision,
    });

    expect(row.reaction).toBe('none');
  });

  it('leaves the stored value of a field that it omits', async () => {
    const owner = await createOwner(server);
    const log = await storeRecord(
      owner,
      '/foodlogs',
      buildFoodLog({ reaction: 'severe', treatments: ['epinephrine'] }),
    );

    const row = await storeRecord(owner, '/foodlogs', {
      ...log,
      liking: 'loved',
      treatments: undefined,
      baseRevision: log.revision,
    });

    expect(row).toMatchObject({ liking: 'loved', treatments: ['epinephrine'] });
  });
});
