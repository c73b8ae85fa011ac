import type { AllergenAction } from '@/domain/allergens/allergenActions';
import { getFood } from '@/domain/foods/catalog';
import { getFoodVerdict } from '@/domain/foods/verdict';
import type { TriedReport } from '@/domain/triedFoods/triedReport';
import { performAllergenAction } from '@/services/allergenActionService';
import { getAllergenStep } from '@/services/allergenService';
import { getDashboard } from '@/services/dashboardService';
import { loadFeedingProfile } from '@/services/feedingProfileService';
import { getFoodDetail } from '@/services/foodService';
import type { Session } from '@/services/session';
import {
  BABY_ID,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { RELATED_FOODS } from '@tests/support/relatedFoods';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';
import { listStoredRecords } from '@tests/support/storedRecords';
import { editTriedReport } from '@tests/support/triedReports';

const REPORTED_AT = '2027-01-05T12:00:00.000Z';
const REPORTED_EGG = buildProgress({
  state: 'not_started',
  startedAt: null,
  toleranceReportedAt: REPORTED_AT,
});

async function createReportedSession(report: Partial<TriedReport>, seed: SessionSeed = {}) {
  const session = await createSeededSession({ foods: RELATED_FOODS, ...seed });
  await editTriedReport(session, report);
  return session;
}

async function getLevel(session: Session, foodId: string) {
  const profile = await loadFeedingProfile(session, BABY_ID, TODAY);
  return getFoodVerdict(profile, getFood(profile.catalog, foodId)).level;
}

function getStep(session: Session, allergenId: string, today = TODAY) {
  return getAllergenStep(session, BABY_ID, allergenId, today);
}

describe('a reported food', () => {
  it('is tried and eaten, with no log, date or liking', async () => {
    const session = await createReportedSession({ foodIds: ['pear'] });

    expect(await getFoodDetail(session, BABY_ID, 'pear', NOW)).toMatchObject({
      isTried: true,
      isNotYet: false,
      canRetry: false,
      lastOfferedDate: null,
      verdict: { level: 'eats_already' },
    });
    expect((await getDashboard(session, BABY_ID, NOW)).counts).toEqual({
      tried: 1,
      liked: 0,
      toRetry: 0,
    });
    expect(await listStoredRecords(session, 'foodLogs')).toEqual([]);
  });

  it('is not suggested as the next food', async () => {
    const foods = RELATED_FOODS.filter(({ id }) => id === 'banana' || id === 'pear');
    const session = await createReportedSession({ foodIds: ['banana'] }, { foods });

    expect((await getDashboard(session, BABY_ID, NOW)).suggestion?.food.id).toBe('pear');
  });

  it('does not introduce its allergen', async () => {
    const session = await createReportedSession({ foodIds: ['yogurt'] });

    expect((await getStep(session, 'milk'))?.state).toBe('not_started');
    expect(await getLevel(session, 'yogurt')).toBe('first_allergen');
  });

  it.each(['pesto', 'cashew-cream', 'cashew'])('clears no nut when it is %s', async (foodId) => {
    const session = await createReportedSession({
      foodIds: [foodId],
      allergenIds: ['treenut'],
      speciesIds: ['almond'],
    });

    expect(await getLevel(session, foodId)).toBe('first_allergen');
    expect((await getStep(session, 'treenut'))?.species?.eatenFoods).toMatchObject([
      { id: 'almond' },
    ]);
  });

  it('does not end the peanut advice', async () => {
    const session = await createReportedSession(
      { foodIds: ['peanut-butter'] },
      { baby: { eczemaSeverity: 'severe' } },
    );

    expect(await getLevel(session, 'peanut-butter')).toBe('ask_doctor');
  });

  it.each<[string, SessionSeed, string]>([
    [
      'its avoidance',
      { foodStates: [buildFoodState({ foodId: 'pear', isAvoided: true })] },
      'dont_give',
    ],
    [
      'its pause',
      { foodLogs: [buildFoodLog({ foodId: 'pear', reaction: 'moderate' })] },
      'dont_give',
    ],
    [
      'a mild reaction',
      { foodLogs: [buildFoodLog({ foodId: 'pear', reaction: 'mild' })] },
      'ask_doctor',
    ],
    [
      'an allergy to a mixture with it',
      {
        foodStates: [buildFoodState({ foodId: 'rusks', isAvoided: true, avoidReason: 'allergy' })],
      },
      'ask_doctor',
    ],
  ])('does not override %s', async (_name, seed, expectedLevel) => {
    const session = await createReportedSession({ foodIds: ['pear'] }, seed);

    expect(await getLevel(session, 'pear')).toBe(expectedLevel);
  });
});

describe('a reported allergen', () => {
  it('is introduced without a date, and is not the next step', async () => {
    const session = await createReportedSession({ foodIds: ['egg'], allergenIds: ['egg'] });

    expect(await getStep(session, 'egg')).toMatchObject({
      state: 'introduced',
      isReported: true,
      introducedAt: null,
    });
    expect(await getLevel(session, 'egg')).toBe('eats_already');
    expect((await getDashboard(session, BABY_ID, NOW)).nextAllergenStep?.allergenId).toBe('peanut');
  });

  it('is due again 7 days after the report', async () => {
    const session = await createReportedSession({ allergenIds: ['egg'] });

    expect((await getStep(session, 'egg', '2027-01-15'))?.isReofferDue).toBe(false);
    expect((await getStep(session, 'egg', '2027-01-16'))?.isReofferDue).toBe(true);
  });

  it('ends the peanut advice when it is peanut', async () => {
    const session = await createReportedSession(
      { allergenIds: ['peanut'] },
      { baby: { eczemaSeverity: 'severe' } },
    );

    expect(await getLevel(session, 'peanut-butter')).toBe('new');
  });

  it('clears a reported species beside an allergy to another', async () => {
    const session = await createReportedSession(
      { allergenIds: ['treenut'], speciesIds: ['almond', 'cashew'] },
      {
        foodStates: [buildFoodState({ foodId: 'cashew', isAvoided: true, avoidReason: 'allergy' })],
      },
    );

    expect(await getLevel(session, 'almond')).toBe('eats_already');
    expect(await getLevel(session, 'cashew')).toBe('dont_give');
  });

  it('resumes as in progress after a pause by hand', async () => {
    const session = await createReportedSession({ allergenIds: ['egg'] });

    for (const action of ['pause', 'resume'] satisfies AllergenAction[]) {
      await performAllergenAction(
        session,
        { babyId: BABY_ID, allergenId: 'egg', action },
        () => Promise.resolve(true),
        NOW,
      );
    }

    expect((await getStep(session, 'egg'))?.state).toBe('in_progress');
  });
});

describe('a report that merged with another phone’s records', () => {
  it('leaves a known allergy', async () => {
    const session = await createSeededSession({
      baby: { knownAllergenIds: ['egg'] },
      progress: [REPORTED_EGG],
    });

    expect((await getStep(session, 'egg'))?.state).toBe('avoid');
  });

  it('leaves a pause by hand', async () => {
    const session = await createSeededSession({ progress: [{ ...REPORTED_EGG, state: 'paused' }] });

    expect((await getStep(session, 'egg'))?.pauseCause).toBe('manual');
  });

  describe.each(['2027-01-02T12:00:00.000Z', '2027-01-08T12:00:00.000Z'])(
    'with a reaction at %s',
    (eatenAt) => {
      it.each([
        ['moderate', 'dont_give'],
        ['mild', 'ask_doctor'],
      ] as const)('leaves a %s one in force', async (reaction, expectedLevel) => {
        const session = await createSeededSession({
          progress: [REPORTED_EGG],
          foodLogs: [buildFoodLog({ foodId: 'egg-noodles', reaction, eatenAt })],
        });

        expect(await getLevel(session, 'egg')).toBe(expectedLevel);
      });

      it('does not skip the reintroduction after the doctor cleared it', async () => {
        const log = buildFoodLog({ foodId: 'egg', reaction: 'moderate', eatenAt });
        const acknowledgedReactions = [{ logId: log.id, reaction: log.reaction, symptoms: [] }];
        const session = await createSeededSession({
          progress: [{ ...REPORTED_EGG, state: 'in_progress', acknowledgedReactions }],
          foodLogs: [log],
        });

        expect((await getStep(session, 'egg'))?.state).toBe('in_progress');
      });
    },
  );
});
