import { mergeCustomFood } from '@/services/customFoodService';
import { getDashboard } from '@/services/dashboardService';
import { getFoodDetail } from '@/services/foodService';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { deleteVisit, listVisits, openVisit, saveVisit } from '@/services/visitService';
import { acceptConfirmation } from '@tests/support/confirmations';
import {
  BABY_ID,
  buildCustomFood,
  buildFoodState,
  buildProgress,
  NOW,
} from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import { listStoredRecords } from '@tests/support/storedRecords';
import { buildAnsweredDraft, recordVisit } from '@tests/support/visits';
import {
  createSessionAfterHives,
  loadAllergenStatus,
  loadVerdictLevel,
} from '@tests/support/visitSession';

async function deleteVisitById(session: Session, visitId: string) {
  const { visit } = await openVisit(session, { babyId: BABY_ID, visitId }, NOW);
  await deleteVisit(session, visit, NOW);
}

describe('correcting a visit', () => {
  it('pauses again what it had cleared', async () => {
    const session = await createSessionAfterHives(['yogurt', 'banana']);
    const visitId = await recordVisit(session, { milk: 'cleared', banana: 'cleared' });

    await recordVisit(session, { milk: 'waiting' }, visitId);

    expect((await getDashboard(session, BABY_ID, NOW)).pauses).toMatchObject({
      allergenIds: ['milk'],
      foods: [{ id: 'yogurt' }],
    });
  });

  it('restores a pause by hand', async () => {
    const session = await createSessionAfterHives([], {
      progress: [buildProgress({ state: 'paused' })],
    });
    const visitId = await recordVisit(session, { egg: 'cleared' });

    await deleteVisitById(session, visitId);

    expect(await loadAllergenStatus(session, 'egg')).toMatchObject({ pauseCause: 'manual' });
  });

  it('ends a food allergy that it had confirmed', async () => {
    const session = await createSessionAfterHives(['banana']);
    const visitId = await recordVisit(session, { banana: 'allergy' });

    await recordVisit(session, { banana: 'cleared' }, visitId);

    expect(await loadVerdictLevel(session, 'banana')).toBe('eats_already');
  });

  it.each([
    ['allergy', 'cleared', 'eats_already'],
    ['cleared', 'waiting', 'dont_give'],
    ['cleared', 'allergy', 'dont_give'],
  ] as const)(
    'from %s to %s reaches a food that was merged since',
    async (answer, correctedAnswer, expectedLevel) => {
      const food = buildCustomFood({ allergenIds: [] });
      const session = await createSessionAfterHives([food.id], { customFoods: [food] });
      const visitId = await recordVisit(session, { [food.id]: answer });
      await mergeCustomFood(
        session,
        { sourceId: food.id, targetId: 'banana' },
        acceptConfirmation,
        NOW,
      );

      await recordVisit(session, { [food.id]: correctedAnswer }, visitId);

      expect(await loadVerdictLevel(session, 'banana')).toBe(expectedLevel);
    },
  );

  it('restores the reason for which a food was avoided before', async () => {
    const foodStates = [buildFoodState({ isAvoided: true, avoidReason: 'family_choice' })];
    const session = await createSessionAfterHives(['banana'], { foodStates });
    const visitId = await recordVisit(session, { banana: 'allergy' });

    await recordVisit(session, { banana: 'cleared' }, visitId);

    expect(await getFoodDetail(session, BABY_ID, 'banana', NOW)).toMatchObject({
      avoidReason: 'family_choice',
    });
  });

  it('never removes a known allergy', async () => {
    const session = await createSessionAfterHives(['egg']);
    const visitId = await recordVisit(session, { egg: 'allergy' });

    await recordVisit(session, { egg: 'cleared' }, visitId);

    expect(await loadAllergenStatus(session, 'egg')).toMatchObject({ state: 'avoid' });
  });

  it('leaves the later progress of an allergen whose answer is unchanged', async () => {
    const session = await createSessionAfterHives(['egg', 'banana']);
    const visitId = await recordVisit(session, { egg: 'cleared' });
    const progress = getOnlyItem(await listStoredRecords(session, 'progress'));
    await saveRecords(session, { progress: [{ ...progress, state: 'paused' }] });

    await recordVisit(session, { banana: 'cleared' }, visitId);

    expect(await loadAllergenStatus(session, 'egg')).toMatchObject({ pauseCause: 'manual' });
  });

  it('writes nothing when nothing is changed', async () => {
    const session = await createSessionAfterHives(['egg', 'yogurt', 'banana']);
    const visitId = await recordVisit(session, {
      egg: 'cleared',
      milk: 'allergy',
      banana: 'allergy',
    });
    const readOutbox = () => session.database.getAllAsync('SELECT * FROM outbox', []);
    const expected = await readOutbox();

    await recordVisit(session, {}, visitId);

    expect(await readOutbox()).toEqual(expected);
  });

  it('keeps an answer that changed while the form was open', async () => {
    const session = await createSessionAfterHives(['egg']);
    const visitId = await recordVisit(session, {});
    const snapshot = await openVisit(session, { babyId: BABY_ID, visitId }, NOW);
    await recordVisit(session, { egg: 'allergy' }, visitId);

    await saveVisit(
      session,
      snapshot,
      { ...buildAnsweredDraft(snapshot, {}), note: 'Skin test' },
      NOW,
    );

    expect(await listVisits(session, BABY_ID)).toMatchObject([
      { note: 'Skin test', answers: [{ answer: 'allergy', names: ['Egg'] }] },
    ]);
  });
});

describe('deleting a visit', () => {
  it('removes it and pauses again what it had cleared', async () => {
    const session = await createSessionAfterHives(['egg']);

    await deleteVisitById(session, await recordVisit(session, { egg: 'cleared' }));

    expect(await listVisits(session, BABY_ID)).toEqual([]);
    expect(await loadAllergenStatus(session, 'egg')).toMatchObject({ pauseCause: 'reaction' });
  });

  it('keeps the effects of a duplicate that remains', async () => {
    const answers = { egg: 'cleared', banana: 'allergy' } as const;
    const session = await createSessionAfterHives(['egg', 'banana']);
    const duplicate = await openVisit(session, { babyId: BABY_ID }, NOW);
    const visitId = await recordVisit(session, answers);
    await saveVisit(session, duplicate, buildAnsweredDraft(duplicate, answers), NOW);

    await deleteVisitById(session, visitId);

    expect(await loadAllergenStatus(session, 'egg')).toMatchObject({ state: 'in_progress' });
    expect(await getFoodDetail(session, BABY_ID, 'banana', NOW)).toMatchObject({
      avoidReason: 'allergy',
    });
  });
});
