import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  ARRIVAL_ORDERS,
  buildEdit,
  pushConcurrentEdits,
  pushInOrder,
} from '../support/conflicts.js';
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
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe.each(ARRIVAL_ORDERS)('two edits, with the $order one arriving first', ({ orderItems }) => {
  /** The second edit has the later updatedAt. */
  async function mergeEdits<Item extends { updatedAt: string }>(
    path: string,
    record: Item,
    first: NoInfer<Partial<Item>>,
    second: NoInfer<Partial<Item>>,
  ) {
    const changes = orderItems([first, { ...second, updatedAt: LATER_INSTANT }]);
    return pushConcurrentEdits(await createOwner(server), path, record, changes);
  }

  it('keep the fields that only one of them changed', async () => {
    const baby = buildBaby({ id: randomUUID() });

    const row = await mergeEdits(
      '/babies',
      baby,
      { eczemaSeverity: 'severe', dueDate: '2026-08-01' },
      { feedingStyle: 'blw' },
    );

    expect(row).toMatchObject({
      eczemaSeverity: 'severe',
      dueDate: '2026-08-01',
      feedingStyle: 'blw',
    });
  });

  it('take the later value of an ordinary field', async () => {
    const row = await mergeEdits(
      '/foodlogs',
      buildFoodLog(),
      { liking: 'loved' },
      { liking: 'neutral' },
    );

    expect(row.liking).toBe('neutral');
  });

  it('take a later null', async () => {
    const baby = buildBaby({ id: randomUUID(), dueDate: '2026-08-01' });

    const row = await mergeEdits('/babies', baby, { dueDate: '2026-08-02' }, { dueDate: null });

    expect(row.dueDate).toBeNull();
  });

  it('take a time together with its UTC offset', async () => {
    const row = await mergeEdits(
      '/foodlogs',
      buildFoodLog(),
      { eatenAt: LATER_INSTANT, utcOffsetMinutes: 60 },
      { eatenAt: EARLIER_INSTANT },
    );

    expect(row).toMatchObject({ eatenAt: EARLIER_INSTANT, utcOffsetMinutes: -300 });
  });

  it('unite the known allergies', async () => {
    const baby = buildBaby({ id: randomUUID() });

    const row = await mergeEdits(
      '/babies',
      baby,
      { knownAllergenIds: ['milk'] },
      { knownAllergenIds: ['egg'] },
    );

    expect(row.knownAllergenIds.toSorted()).toEqual(['egg', 'milk']);
  });

  it('remove an allergy that only one of them touched', async () => {
    const baby = buildBaby({ id: randomUUID(), knownAllergenIds: ['milk'] });

    const row = await mergeEdits('/babies', baby, { knownAllergenIds: [] }, { name: 'Noé' });

    expect(row.knownAllergenIds).toEqual([]);
  });

  it('keep an allergy that one of them removed and added again', async () => {
    const baby = buildBaby({ id: randomUUID(), knownAllergenIds: ['milk'] });

    const row = await mergeEdits(
      '/babies',
      baby,
      { knownAllergenIds: ['milk'] },
      { knownAllergenIds: [] },
    );

    expect(row.knownAllergenIds).toEqual(['milk']);
  });

  it('take the more severe eczema', async () => {
    const baby = buildBaby({ id: randomUUID() });

    const row = await mergeEdits(
      '/babies',
      baby,
      { eczemaSeverity: 'severe' },
      { eczemaSeverity: 'mild' },
    );

    expect(row.eczemaSeverity).toBe('severe');
  });

  it("unite a custom food's allergens", async () => {
    const row = await mergeEdits(
      '/customfoods',
      buildCustomFood(),
      { allergenIds: ['wheat'] },
      { allergenIds: ['sesame'] },
    );

    expect(row.allergenIds.toSorted()).toEqual(['sesame', 'wheat']);
  });

  it('keep a food avoided when one of them gives the reason', async () => {
    const state = buildFoodState({ isAvoided: true });

    const row = await mergeEdits(
      '/foodstates',
      state,
      { avoidReason: 'fpies' },
      { isAvoided: false },
    );

    expect(row).toMatchObject({ isAvoided: true, avoidReason: 'fpies' });
  });

  it('take allergy over family choice as the reason', async () => {
    const state = buildFoodState({ isAvoided: true });

    const row = await mergeEdits(
      '/foodstates',
      state,
      { avoidReason: 'allergy' },
      { avoidReason: 'family_choice' },
    );

    expect(row.avoidReason).toBe('allergy');
  });

  it('unite the acknowledged reactions', async () => {
    const shared = { logId: randomUUID(), reaction: 'moderate' } as const;
    const other = { logId: randomUUID(), reaction: 'severe' } as const;

    const row = await mergeEdits(
      '/progress',
      buildProgress(),
      { acknowledgedReactions: [shared, other] },
      { acknowledgedReactions: [shared] },
    );

    expect(row.acknowledgedReactions).toMatchObject([shared, other]);
  });

  it('keep an introduction and its dates over a later start', async () => {
    const introduced = buildProgress({
      state: 'introduced',
      startedAt: EARLIER_INSTANT,
      introducedAt: DEFAULT_INSTANT,
    });
    const started = buildProgress({ startedAt: LATER_INSTANT, updatedAt: LATER_INSTANT });

    const row = await pushInOrder(
      await createOwner(server),
      '/progress',
      orderItems([introduced, started]),
    );

    expect(row).toMatchObject({
      state: 'introduced',
      startedAt: EARLIER_INSTANT,
      introducedAt: DEFAULT_INSTANT,
    });
  });

  it('take a later pause over an introduction', async () => {
    const row = await mergeEdits(
      '/progress',
      buildProgress(),
      { state: 'introduced' },
      { state: 'paused' },
    );

    expect(row.state).toBe('paused');
  });

  it('keep both notes', async () => {
    const row = await mergeEdits(
      '/foodlogs',
      buildFoodLog(),
      { note: 'Gagged once' },
      { note: 'Ate it all' },
    );

    expect(row.note?.split('\n').toSorted()).toEqual(['Ate it all', 'Gagged once']);
  });

  it('keep only the note that contains the other', async () => {
    const row = await mergeEdits(
      '/foodlogs',
      buildFoodLog(),
      { note: 'Ate it all, twice' },
      { note: 'Ate it all' },
    );

    expect(row.note).toBe('Ate it all, twice');
  });
});

describe('an edit that lost a merge', () => {
  it("does not contest the winner's next edit", async () => {
    const owner = await createOwner(server);
    const log = await pushInOrder(owner, '/foodlogs', [buildFoodLog()]);
    const winner = await pushInOrder(owner, '/foodlogs', [
      buildEdit(log, { liking: 'loved', updatedAt: LATER_INSTANT }),
    ]);

    const row = await pushInOrder(owner, '/foodlogs', [
      buildEdit(log, { liking: 'neutral' }),
      buildEdit(winner, { liking: 'refused' }),
    ]);

    expect(row.liking).toBe('refused');
  });
});
