import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { FoodLog } from '../../src/foodLogs/schemas.js';
import { ARRIVAL_ORDERS, buildEdit, pushConcurrentEdits } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import {
  BABY_ID,
  buildBaby,
  buildFoodLog,
  DEFAULT_INSTANT,
  LATER_INSTANT,
} from '../support/records.js';
import { pullPage, pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const TWIN_ID = randomUUID();
const HIVES: Partial<FoodLog> = { reaction: 'moderate', symptoms: ['localized_urticaria'] };

async function createOwnerOfTwins() {
  const owner = await createOwner(server);
  await storeRecord(owner, '/babies', buildBaby({ id: TWIN_ID }));
  return owner;
}

/** Stores a meal of mango and pear in one push. */
async function createMeal() {
  const owner = await createOwnerOfTwins();
  const mealId = randomUUID();
  const logs = ['mango', 'pear'].map((foodId) => buildFoodLog({ mealId, foodId }));
  const [mango, pear] = (await pushRecords(owner, '/foodlogs', logs)).map(({ item }) => item);
  if (!mango || !pear) throw new Error('The meal was not stored');

  /** Returns the reaction of each food that is not deleted. */
  async function pushBatches(batches: object[][]) {
    for (const batch of batches) await pushRecords(owner, '/foodlogs', batch);
    const liveLogs = (await pullPage(owner)).foodLogs.filter((log) => !log.deleted);
    return Object.fromEntries(liveLogs.map((log) => [log.foodId, log.reaction]));
  }

  return { mealId, mango, pear, pushBatches };
}

describe.each(ARRIVAL_ORDERS)('a reaction that arrives $order', ({ orderItems }) => {
  async function mergeEdits(
    reactionEdit: Partial<FoodLog>,
    laterEdit: Partial<FoodLog>,
    log = buildFoodLog(),
  ) {
    const changes = orderItems([reactionEdit, { ...laterEdit, updatedAt: LATER_INSTANT }]);
    return pushConcurrentEdits(await createOwnerOfTwins(), '/foodlogs', log, changes);
  }

  it('becomes severe with a symptom of another body system', async () => {
    const row = await mergeEdits(HIVES, { reaction: 'moderate', symptoms: ['single_vomiting'] });

    expect(row.reaction).toBe('severe');
    expect(row.symptoms.toSorted()).toEqual(['localized_urticaria', 'single_vomiting']);
  });

  it('outranks a milder one', async () => {
    const row = await mergeEdits({ reaction: 'severe' }, { reaction: 'mild' });

    expect(row.reaction).toBe('severe');
  });

  it('keeps the treatments of both phones', async () => {
    const row = await mergeEdits(
      { treatments: ['epinephrine'] },
      { treatments: ['doctor_call'] },
      buildFoodLog(HIVES),
    );

    expect(row.treatments.toSorted()).toEqual(['doctor_call', 'epinephrine']);
  });

  it.each([
    { change: 'deletion', edit: { deleted: true }, expected: { deleted: false } },
    { change: 'amount of none', edit: { amount: 'none' as const }, expected: { amount: 'some' } },
    { change: 'move to another baby', edit: { babyId: TWIN_ID }, expected: { babyId: BABY_ID } },
  ])('undoes a $change that had not seen it', async ({ edit, expected }) => {
    expect(await mergeEdits(HIVES, edit)).toMatchObject({ ...HIVES, ...expected });
  });

  it('undoes a ruling-out that had not seen its new symptom', async () => {
    const log = buildFoodLog({ reaction: 'severe', reactionOnsetAt: DEFAULT_INSTANT });

    const row = await mergeEdits(
      { symptoms: ['pruritic_rash'] },
      { reaction: 'none', reactionOnsetAt: null, isRuledOut: true },
      log,
    );

    expect(row).toMatchObject({
      reaction: 'severe',
      symptoms: ['pruritic_rash'],
      reactionOnsetAt: DEFAULT_INSTANT,
      isRuledOut: false,
    });
  });

  it('stays lowered when the other phone changes the liking', async () => {
    const row = await mergeEdits(
      { reaction: 'mild' },
      { liking: 'loved' },
      buildFoodLog({ reaction: 'severe' }),
    );

    expect(row).toMatchObject({ reaction: 'mild', liking: 'loved' });
  });

  it('extends to a food that another phone added to the meal', async () => {
    const { mealId, mango, pear, pushBatches } = await createMeal();
    const report = [buildEdit(mango, HIVES), buildEdit(pear, { isRuledOut: true })];
    const addition = [buildFoodLog({ mealId, foodId: 'peanut' })];

    const reactions = await pushBatches(orderItems([report, addition]));

    expect(reactions).toEqual({ mango: 'moderate', pear: 'none', peanut: 'moderate' });
  });

  it('extends to a ruled-out log whose food another phone corrected', async () => {
    const { mango, pear, pushBatches } = await createMeal();
    const report = [buildEdit(mango, HIVES), buildEdit(pear, { isRuledOut: true })];
    const correction = [buildEdit(pear, { foodId: 'peanut' })];

    const reactions = await pushBatches(orderItems([report, correction]));

    expect(reactions).toEqual({ mango: 'moderate', peanut: 'moderate' });
  });

  it("does not extend to a food added to the twin's part of the meal", async () => {
    const { mealId, mango, pushBatches } = await createMeal();
    const addition = [buildFoodLog({ mealId, babyId: TWIN_ID, foodId: 'peanut' })];

    const reactions = await pushBatches(orderItems([[buildEdit(mango, HIVES)], addition]));

    expect(reactions.peanut).toBe('none');
  });
});

describe('a reaction to one food', () => {
  it('does not extend to the foods that were logged with it', async () => {
    const { mango, pushBatches } = await createMeal();

    const reactions = await pushBatches([[{ ...mango, ...HIVES, baseRevision: mango.revision }]]);

    expect(reactions).toEqual({ mango: 'moderate', pear: 'none' });
  });

  it('can be deleted by a phone that had seen it, while another edits the liking', async () => {
    const changes: Partial<FoodLog>[] = [{ liking: 'loved' }, { deleted: true }];

    const row = await pushConcurrentEdits(
      await createOwner(server),
      '/foodlogs',
      buildFoodLog(HIVES),
      changes,
    );

    expect(row.deleted).toBe(true);
  });
});
