import type { VisitDraft } from '@/domain/visits/visitDraft';
import { performAllergenAction } from '@/services/allergenActionService';
import { getDashboard } from '@/services/dashboardService';
import { getFoodDetail } from '@/services/foodService';
import { saveRecords } from '@/services/recordService';
import { listVisits, openVisit, saveVisit } from '@/services/visitService';
import { declineConfirmation } from '@tests/support/confirmations';
import {
  BABY_ID,
  buildBaby,
  buildCustomFood,
  buildFoodState,
  buildProgress,
  NOW,
} from '@tests/support/factories';
import type { SessionSeed } from '@tests/support/seededSession';
import { buildAnsweredDraft, getSubjectId, recordVisit } from '@tests/support/visits';
import {
  buildHivesLog,
  createSessionAfterHives,
  loadAllergenStatus,
  loadVerdictLevel,
} from '@tests/support/visitSession';

const REQUEST = { babyId: BABY_ID };
const MEAL_FOOD_IDS = ['egg', 'yogurt', 'banana'];
const ALL_CLEARED = { egg: 'cleared', milk: 'cleared', banana: 'cleared' } as const;

describe('the form', () => {
  it.each<[string[], string[], SessionSeed]>([
    [MEAL_FOOD_IDS, ['egg', 'milk', 'banana'], {}],
    [['oat-cereal', 'oat-drink'], ['oats'], {}],
    [['cashew-cream'], ['treenut', 'cashew'], {}],
    [['egg-noodles'], ['egg', 'wheat'], {}],
    [['yogurt'], ['yogurt'], { baby: { knownAllergenIds: ['milk'] } }],
    [['yogurt'], ['milk', 'egg'], { progress: [buildProgress({ state: 'paused' })] }],
    [
      ['custom:injera'],
      ['wheat', 'custom:injera'],
      { customFoods: [buildCustomFood({ allergenIds: ['wheat'] })] },
    ],
  ])('after hives from %j asks about %j', async (foodIds, expected, seed) => {
    const { visit } = await openVisit(await createSessionAfterHives(foodIds, seed), REQUEST, NOW);

    expect(visit.outcomes.map(getSubjectId)).toEqual(expected);
  });

  it.each<[Partial<VisitDraft>, string]>([
    [{ date: '2027-01-10' }, 'can’t be in the future'],
    [{ date: '2026-05-24' }, 'before Léa was born'],
    [{ date: '2027-01-07' }, 'after it happened'],
    [{ note: 'a'.repeat(501) }, 'up to 500 characters'],
  ])('refuses invalid value %#', async (changes, message) => {
    const session = await createSessionAfterHives(['egg']);
    const snapshot = await openVisit(session, REQUEST, NOW);
    const draft = { ...buildAnsweredDraft(snapshot, ALL_CLEARED), ...changes };

    await expect(saveVisit(session, snapshot, draft, NOW)).rejects.toThrow(message);
  });

  it('leaves an unanswered pause by hand out of the record', async () => {
    const progress = [buildProgress({ state: 'paused' })];
    const session = await createSessionAfterHives(['banana'], { progress });

    await recordVisit(session, {});

    expect(await listVisits(session, BABY_ID)).toMatchObject([
      { answers: [{ answer: 'waiting', names: ['Banana'] }] },
    ]);
  });
});

describe('clearing', () => {
  it('ends the doctor reminder for a meal of egg, yogurt and banana', async () => {
    const session = await createSessionAfterHives(MEAL_FOOD_IDS);

    await recordVisit(session, ALL_CLEARED);

    expect((await getDashboard(session, BABY_ID, NOW)).pauses).toEqual({
      allergenIds: [],
      foods: [],
    });
  });

  it('resumes one allergen and pauses the next by hand', async () => {
    const session = await createSessionAfterHives(MEAL_FOOD_IDS);

    await recordVisit(session, ALL_CLEARED);

    expect(await loadAllergenStatus(session, 'egg')).toMatchObject({ state: 'in_progress' });
    expect(await loadAllergenStatus(session, 'milk')).toMatchObject({ pauseCause: 'manual' });
  });

  it('lets the waiting allergen resume later without a confirmation', async () => {
    const session = await createSessionAfterHives(MEAL_FOOD_IDS);
    await recordVisit(session, ALL_CLEARED);

    for (const [allergenId, action] of [
      ['egg', 'pause'],
      ['milk', 'resume'],
    ] as const) {
      await performAllergenAction(
        session,
        { ...REQUEST, allergenId, action },
        declineConfirmation,
        NOW,
      );
    }

    expect(await loadVerdictLevel(session, 'yogurt')).toBe('first_allergen');
  });

  it('resumes the interrupted allergen first', async () => {
    const progress = [buildProgress({ allergenId: 'milk' })];
    const session = await createSessionAfterHives(MEAL_FOOD_IDS, { progress });

    await recordVisit(session, ALL_CLEARED);

    expect(await loadAllergenStatus(session, 'milk')).toMatchObject({ state: 'in_progress' });
  });

  it('leaves an allergen that started after the reaction in progress', async () => {
    const progress = [
      buildProgress(),
      buildProgress({ allergenId: 'soy', startedAt: NOW.toISOString() }),
    ];
    const session = await createSessionAfterHives(['egg'], { progress });

    await recordVisit(session, ALL_CLEARED);

    expect(await loadAllergenStatus(session, 'soy')).toMatchObject({ state: 'in_progress' });
  });

  it('makes an allergen that is already eaten introduced, with its first date', async () => {
    const introducedAt = '2026-12-20T12:00:00.000Z';
    const progress = [buildProgress({ state: 'introduced', introducedAt })];
    const session = await createSessionAfterHives(['egg'], { progress });
    const snapshot = await openVisit(session, REQUEST, NOW);
    const draft = buildAnsweredDraft(snapshot, ALL_CLEARED);
    const outcomes = draft.outcomes.map((outcome) => ({ ...outcome, isAlreadyEaten: true }));

    await saveVisit(session, snapshot, { ...draft, outcomes }, NOW);

    expect(await loadAllergenStatus(session, 'egg')).toMatchObject({
      state: 'introduced',
      introducedAt,
    });
  });

  it('starts no allergen under 4 months', async () => {
    const session = await createSessionAfterHives(['formula'], {
      baby: { birthDate: '2026-11-01' },
    });

    await recordVisit(session, ALL_CLEARED);

    expect(await loadAllergenStatus(session, 'milk')).toMatchObject({ state: 'not_started' });
  });

  it('keeps what is still waiting paused', async () => {
    const session = await createSessionAfterHives(MEAL_FOOD_IDS);

    await recordVisit(session, { egg: 'cleared', banana: 'cleared' });

    expect((await getDashboard(session, BABY_ID, NOW)).pauses).toMatchObject({
      allergenIds: ['milk'],
      foods: [{ id: 'yogurt' }],
    });
  });

  it('keeps a source paused that is still waiting, although the other is cleared', async () => {
    const session = await createSessionAfterHives(['rusks']);

    await recordVisit(session, { pear: 'cleared' });

    expect(await loadVerdictLevel(session, 'oats')).toBe('dont_give');
  });

  it('leaves an avoided food avoided', async () => {
    const foodStates = [buildFoodState({ isAvoided: true })];
    const session = await createSessionAfterHives(['banana'], { foodStates });

    await recordVisit(session, ALL_CLEARED);

    expect(await getFoodDetail(session, BABY_ID, 'banana', NOW)).toMatchObject({
      isPaused: false,
      isAvoided: true,
    });
  });

  it('leaves the twin paused', async () => {
    const twin = buildBaby({ id: '00000000-0000-4000-8000-0000000000c2' });
    const session = await createSessionAfterHives(['egg'], { babies: [buildBaby(), twin] });
    await saveRecords(session, { foodLogs: [{ ...buildHivesLog('egg'), babyId: twin.id }] });

    await recordVisit(session, ALL_CLEARED);

    expect((await getDashboard(session, twin.id, NOW)).pauses.allergenIds).toEqual(['egg']);
  });

  it('does not acknowledge a reaction that arrives while the form is open', async () => {
    const session = await createSessionAfterHives(['egg']);
    const snapshot = await openVisit(session, REQUEST, NOW);
    const unseenLog = buildHivesLog('egg');
    await saveRecords(session, { foodLogs: [unseenLog] });

    await saveVisit(session, snapshot, buildAnsweredDraft(snapshot, ALL_CLEARED), NOW);

    expect(await loadAllergenStatus(session, 'egg')).toMatchObject({ pausingLogs: [unseenLog] });
  });

  it.each([
    {
      changes: { symptoms: ['localized_urticaria' as const, 'bloody_stool' as const] },
      expected: ['egg'],
    },
    { changes: { note: 'Gone by bedtime' }, expected: [] },
  ])('followed by the edit $changes pauses $expected', async ({ changes, expected }) => {
    const log = buildHivesLog('egg');
    const session = await createSessionAfterHives([], { foodLogs: [log] });
    await recordVisit(session, ALL_CLEARED);

    await saveRecords(session, { foodLogs: [{ ...log, ...changes }] });

    expect((await getDashboard(session, BABY_ID, NOW)).pauses).toMatchObject({
      allergenIds: expected,
      foods: expected.map((id) => ({ id })),
    });
  });
});

describe('confirming', () => {
  it('adds a known allergy, also for a caregiver who is not the owner', async () => {
    const session = await createSessionAfterHives(['yogurt'], { user: { role: 'member' } });

    await recordVisit(session, { milk: 'allergy' });

    expect(await loadAllergenStatus(session, 'milk')).toMatchObject({ state: 'avoid' });
  });

  it('ends the doctor reminder', async () => {
    const session = await createSessionAfterHives(['yogurt', 'oat-cereal']);

    await recordVisit(session, { milk: 'allergy', oats: 'allergy' });

    expect((await getDashboard(session, BABY_ID, NOW)).pauses).toEqual({
      allergenIds: [],
      foods: [],
    });
  });

  it('avoids the source of a food, with the reason allergy', async () => {
    const session = await createSessionAfterHives(['oat-cereal']);

    await recordVisit(session, { oats: 'allergy' });

    expect(await getFoodDetail(session, BABY_ID, 'oats', NOW)).toMatchObject({
      isAvoided: true,
      avoidReason: 'allergy',
    });
  });

  it('keeps the reason FPIES', async () => {
    const foodStates = [buildFoodState({ isAvoided: true, avoidReason: 'fpies' })];
    const session = await createSessionAfterHives(['banana'], { foodStates });

    await recordVisit(session, { banana: 'allergy' });

    expect(await getFoodDetail(session, BABY_ID, 'banana', NOW)).toMatchObject({
      avoidReason: 'fpies',
    });
  });

  it('excludes cashew while almond is cleared', async () => {
    const session = await createSessionAfterHives(['cashew', 'almond']);

    await recordVisit(session, { treenut: 'cleared', cashew: 'allergy', almond: 'cleared' });

    expect(await loadVerdictLevel(session, 'cashew-cream')).toBe('dont_give');
    expect(await loadVerdictLevel(session, 'almond')).toBe('first_allergen');
  });
});
