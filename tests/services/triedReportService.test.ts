import { randomUUID } from 'node:crypto';
import { mergeCustomFood, setCustomFoodStatus } from '@/services/customFoodService';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import {
  dismissTriedPrompt,
  isTriedPromptDue,
  undoTriedReport,
  withdrawReportEntry,
} from '@/services/triedReportService';
import {
  BABY_ID,
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  NOW,
} from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';
import { listStoredRecords } from '@tests/support/storedRecords';
import { TEST_FOODS } from '@tests/support/testContent';
import { editTriedReport, openTriedDraft } from '@tests/support/triedReports';

const TWIN_ID = randomUUID();
const INJERA = buildCustomFood();

async function loadReport(session: Session, babyId = BABY_ID) {
  return (await openTriedDraft(session, babyId)).report;
}

describe('saving a report', () => {
  it('keeps what another phone added and removed while the form was open', async () => {
    const session = await createSeededSession();
    await editTriedReport(session, { foodIds: ['banana'] });
    const draft = await openTriedDraft(session);
    await editTriedReport(session, { foodIds: ['oats'] });

    await editTriedReport(session, { foodIds: ['banana', 'pear'] }, draft);

    expect((await loadReport(session)).foodIds.sort()).toEqual(['oats', 'pear']);
  });

  it('leaves out an allergen that caused a reaction while the form was open', async () => {
    const session = await createSeededSession();
    const draft = await openTriedDraft(session);
    await saveRecords(session, { foodLogs: [buildFoodLog({ foodId: 'egg', reaction: 'mild' })] });

    await editTriedReport(session, { allergenIds: ['egg', 'milk'] }, draft);

    expect((await loadReport(session)).allergenIds).toEqual(['milk']);
  });

  it('stores no own food that was deselected again', async () => {
    const session = await createSeededSession();

    await editTriedReport(session, { foodIds: ['pear'] }, { newFoods: [INJERA] });

    expect(await listStoredRecords(session, 'customFoods')).toEqual([]);
  });

  it('adds to a sibling’s report whatever has no caution for the sibling', async () => {
    const session = await createSeededSession({
      babies: [buildBaby(), buildBaby({ id: TWIN_ID, knownAllergenIds: ['egg'] })],
    });
    await editTriedReport(session, { foodIds: ['oats'] }, { babyId: TWIN_ID });

    await editTriedReport(
      session,
      { foodIds: ['pear', 'egg', 'honey'], allergenIds: ['egg', 'peanut', 'milk'] },
      { siblingIds: [TWIN_ID] },
    );

    expect(await loadReport(session, TWIN_ID)).toEqual({
      foodIds: ['oats', 'pear'],
      allergenIds: ['milk'],
      speciesIds: [],
    });
  });
});

describe('undoing a report', () => {
  it('restores the stored records exactly', async () => {
    const progress = [buildProgress()];
    const foodStates = [buildFoodState({ triedReportedAt: '2027-01-02T12:00:00.000Z' })];
    const session = await createSeededSession({ progress, foodStates });
    const undo = await editTriedReport(session, { foodIds: [], allergenIds: ['egg'] });

    await undoTriedReport(session, undo, NOW);

    expect(await listStoredRecords(session, 'progress')).toEqual(progress);
    expect(await listStoredRecords(session, 'foodStates')).toEqual(foodStates);
  });

  it('leaves a sibling what was reported for them before', async () => {
    const session = await createSeededSession({
      babies: [buildBaby(), buildBaby({ id: TWIN_ID })],
    });
    await editTriedReport(session, { foodIds: ['oats'] }, { babyId: TWIN_ID });
    const undo = await editTriedReport(
      session,
      { foodIds: ['oats', 'pear'] },
      { siblingIds: [TWIN_ID] },
    );

    await undoTriedReport(session, undo, NOW);

    expect((await loadReport(session, TWIN_ID)).foodIds).toEqual(['oats']);
  });

  it.each([
    { foodLogs: [], status: 'deleted' },
    { foodLogs: [buildFoodLog({ foodId: INJERA.id })], status: 'active' },
  ])(
    'leaves a food that it created $status with $foodLogs.length logs',
    async ({ foodLogs, status }) => {
      const session = await createSeededSession();
      const undo = await editTriedReport(session, { foodIds: [INJERA.id] }, { newFoods: [INJERA] });
      await saveRecords(session, { foodLogs });

      await undoTriedReport(session, undo, NOW);

      expect(await listStoredRecords(session, 'customFoods')).toMatchObject([{ status }]);
    },
  );
});

it('withdraws an allergen with its species, and keeps the foods', async () => {
  const session = await createSeededSession();
  await editTriedReport(session, {
    foodIds: ['almond'],
    allergenIds: ['treenut'],
    speciesIds: ['almond'],
  });

  await withdrawReportEntry(session, BABY_ID, { type: 'allergen', id: 'treenut' }, NOW);

  expect(await loadReport(session)).toEqual({
    foodIds: ['almond'],
    allergenIds: [],
    speciesIds: [],
  });
});

describe('a reported own food', () => {
  async function createSessionWithInjera() {
    const session = await createSeededSession({ customFoods: [INJERA] });
    await editTriedReport(session, { foodIds: [INJERA.id] });
    return session;
  }

  it('passes its report to the library food that it merges into', async () => {
    const session = await createSessionWithInjera();

    await mergeCustomFood(
      session,
      { sourceId: INJERA.id, targetId: 'oats' },
      () => Promise.resolve(true),
      NOW,
    );

    expect((await loadReport(session)).foodIds).toEqual(['oats']);
  });

  it('cannot be deleted', async () => {
    const session = await createSessionWithInjera();

    await expect(setCustomFoodStatus(session, INJERA.id, 'deleted', NOW)).rejects.toThrow();
  });
});

describe('the prompt on Today', () => {
  it.each([
    [9, true],
    [10, false],
  ])('with logs of %i foods is due: %s', async (foodCount, isDue) => {
    const foods = TEST_FOODS.slice(0, foodCount);
    const session = await createSeededSession({
      foodLogs: [...foods, ...foods].map(({ id }) => buildFoodLog({ foodId: id })),
    });

    expect(await isTriedPromptDue(session, BABY_ID)).toBe(isDue);
  });

  it('ends with a report', async () => {
    const session = await createSeededSession();

    await editTriedReport(session, { allergenIds: ['egg'] });

    expect(await isTriedPromptDue(session, BABY_ID)).toBe(false);
  });

  it('is dismissed for one baby at a time', async () => {
    const session = await createSeededSession({
      babies: [buildBaby(), buildBaby({ id: TWIN_ID })],
    });

    await dismissTriedPrompt(session, BABY_ID);

    expect(await isTriedPromptDue(session, BABY_ID)).toBe(false);
    expect(await isTriedPromptDue(session, TWIN_ID)).toBe(true);
  });
});
