import * as fc from 'fast-check';
import { updateAllFoods, updateFood } from '@/domain/logging/foodValues';
import { hasReaction } from '@/domain/reactions/reactions';
import type { FoodLog, SymptomId, TreatmentId } from '@/lib/types';
import { getChangedFields } from '@/utils/collections';
import { TWIN } from '@tests/support/accountFixtures';
import { BABY_ID, buildFoodLog } from '@tests/support/factories';
import { createTwinSession, editLogs, type MealEdit } from '@tests/support/mealEdits';
import { listStoredRecords } from '@tests/support/storedRecords';

const SEED = 20270109;
const EATEN_AT = '2027-01-08T12:00:20.000Z';
const EARLIER_TIME = { eatenAt: '2027-01-08T08:00:00.000Z', utcOffsetMinutes: 0 };

const noteArbitrary = fc.constantFrom(null, null, '', 'Lunch', ' Gagged\n', 'a'.repeat(700));

/** Fields vary independently, as they can after release 1.0, a merge or a later release. */
const valuesArbitrary = fc.record<Partial<FoodLog>>({
  form: fc.constantFrom('puree', 'mashed'),
  amount: fc.constantFrom('none', 'taste', 'some'),
  liking: fc.constantFrom('liked', 'neutral', 'refused'),
  reaction: fc.constantFrom('none', 'none', 'mild', 'moderate', 'severe'),
  symptoms: fc.oneof(
    fc.constant([]),
    fc.shuffledSubarray(['contact_erythema', 'single_vomiting', 'hiccups'] as SymptomId[]),
  ),
  reactionOnsetAt: fc.constantFrom(null, '2027-01-08T11:00:00.000Z', '2027-01-08T15:21:07.000Z'),
  reactionDurationMinutes: fc.constantFrom(null, 7, 60),
  treatments: fc.subarray(['observation', 'cool_bath'] as TreatmentId[]),
  reactionNote: noteArbitrary,
  reportedByUserId: fc.constantFrom(null, 'partner'),
  isRuledOut: fc.boolean(),
  note: noteArbitrary,
});

/** Includes duplicate foods, a twin's logs, deleted logs, and logs moved under the same `mealId`. */
const membershipArbitrary = fc.record<Partial<FoodLog>>({
  foodId: fc.constantFrom('oats', 'pear', 'not-downloaded'),
  babyId: fc.constantFrom(BABY_ID, BABY_ID, BABY_ID, TWIN.id),
  eatenAt: fc.constantFrom(EATEN_AT, EATEN_AT, EATEN_AT, '2027-01-07T12:00:00.000Z'),
  deleted: fc.constantFrom(false, false, false, true),
});

/** Every meal has one egg log. `openedLogs` is that log alone, or its baby's whole meal. */
const mealArbitrary = fc
  .record({
    eggValues: valuesArbitrary,
    others: fc.array(fc.tuple(valuesArbitrary, membershipArbitrary), { maxLength: 4 }),
    isWholeMeal: fc.boolean(),
  })
  .map(({ eggValues, others, isWholeMeal }) => {
    const eggLog = buildFoodLog({ ...eggValues, mealId: 'meal', foodId: 'egg', eatenAt: EATEN_AT });
    const logs = [
      eggLog,
      ...others.map(([values, fields]) => buildFoodLog({ ...values, ...fields, mealId: 'meal' })),
    ];
    const mealLogs = logs.filter(
      (log) => !log.deleted && log.babyId === BABY_ID && log.eatenAt === EATEN_AT,
    );
    return {
      logs,
      eggLogs: [eggLog],
      openedLogs: isWholeMeal ? mealLogs : [eggLog],
      suspectLogs: mealLogs.filter(hasReaction),
    };
  });

type GeneratedMeal = typeof mealArbitrary extends fc.Arbitrary<infer Meal> ? Meal : never;

/** Returns every stored log after the edit, in the order of `logs`. */
async function saveEdit({ logs, openedLogs }: GeneratedMeal, edit: MealEdit) {
  const session = await createTwinSession(logs);
  await editLogs(session, openedLogs, edit);
  const savedLogs = await listStoredRecords(session, 'foodLogs');
  expect(savedLogs).toHaveLength(logs.length);
  return logs.flatMap((log) => savedLogs.filter(({ id }) => id === log.id));
}

it('writes nothing when any meal or reaction is opened and saved unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(mealArbitrary, async (meal) => {
      expect(await saveEdit(meal, {})).toEqual(meal.logs);
    }),
    { seed: SEED, numRuns: 150 },
  );
}, 60_000);

interface FieldCase {
  name: string;
  edit: MealEdit;
  targets: Exclude<keyof GeneratedMeal, 'logs'>;
  expected: Partial<FoodLog>;
  /** Bookkeeping that follows from the edit. */
  derivedFields?: (keyof FoodLog)[];
  /** Selects the meals in which validation refuses the edit. */
  isRefused?: (meal: GeneratedMeal) => boolean;
}

function hasSharedReaction({ openedLogs, suspectLogs }: GeneratedMeal) {
  const openedCount = suspectLogs.filter((log) => openedLogs.includes(log)).length;
  return openedCount > 0 && openedCount < suspectLogs.length;
}

it.each<FieldCase>([
  {
    name: 'the texture',
    edit: (draft) => updateAllFoods(draft, { form: 'finger' }),
    targets: 'openedLogs',
    expected: { form: 'finger' },
  },
  {
    name: 'one food’s amount',
    edit: (draft) => updateFood(draft, 'egg', { amount: 'lots' }),
    targets: 'eggLogs',
    expected: { amount: 'lots' },
  },
  {
    name: 'one food’s liking',
    edit: (draft) =>
      updateFood(draft, 'egg', { liking: 'loved', amount: draft.valuesByFoodId.egg?.amount }),
    targets: 'eggLogs',
    expected: { liking: 'loved' },
  },
  {
    name: 'the note',
    edit: { note: 'Picnic' },
    targets: 'openedLogs',
    expected: { note: 'Picnic' },
  },
  {
    name: 'the time',
    edit: { time: EARLIER_TIME, isTimeShared: false },
    targets: 'openedLogs',
    expected: { eatenAt: EARLIER_TIME.eatenAt },
    derivedFields: ['mealId', 'isRuledOut'],
    isRefused: hasSharedReaction,
  },
  {
    name: 'the symptoms',
    edit: { symptoms: ['wheeze'] },
    targets: 'suspectLogs',
    expected: { symptoms: ['wheeze'] },
    derivedFields: ['reaction', 'isRuledOut'],
  },
  {
    name: 'the onset',
    edit: { onset: { delayMinutes: 30 } },
    targets: 'suspectLogs',
    expected: { reactionOnsetAt: '2027-01-08T12:30:20.000Z' },
    derivedFields: ['isRuledOut'],
  },
  {
    name: 'the duration',
    edit: { durationMinutes: 15 },
    targets: 'suspectLogs',
    expected: { reactionDurationMinutes: 15 },
    derivedFields: ['isRuledOut'],
  },
  {
    name: 'the treatments',
    edit: { treatments: ['doctor_call'] },
    targets: 'suspectLogs',
    expected: { treatments: ['doctor_call'] },
    derivedFields: ['isRuledOut'],
  },
  {
    name: 'the reaction note',
    edit: { reactionNote: 'Sleepy' },
    targets: 'suspectLogs',
    expected: { reactionNote: 'Sleepy' },
    derivedFields: ['isRuledOut'],
  },
])(
  'changes nothing else when $name is edited',
  async ({ edit, targets, expected, derivedFields = [], isRefused }) => {
    const meals = mealArbitrary.filter((meal) => meal[targets].length > 0 && !isRefused?.(meal));

    await fc.assert(
      fc.asyncProperty(meals, async (meal) => {
        const savedLogs = await saveEdit(meal, edit);

        for (const [index, log] of meal.logs.entries()) {
          const changes = getChangedFields(log, { ...log, ...savedLogs[index] });
          for (const field of ['updatedAt', ...derivedFields] as const) delete changes[field];
          expect(changes).toEqual(meal[targets].includes(log) ? expected : {});
        }
      }),
      { seed: SEED, numRuns: 40 },
    );
  },
  60_000,
);
