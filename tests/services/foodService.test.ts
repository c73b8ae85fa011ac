import { filterTracker } from '@/domain/tracker/tracker';
import { getFoodDetail, getTracker, type FoodDetail } from '@/services/foodService';
import { setFoodToRetry } from '@/services/foodStateService';
import { saveRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import {
  BABY_ID,
  buildFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  NOW,
  TODAY,
} from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

const BANANA_KEY = { babyId: BABY_ID, foodId: 'banana' };
const EARLIER = '2027-01-04T12:00:00.000Z';
const LATER = '2027-01-11T12:00:00.000Z';

function getBanana(session: Session): Promise<FoodDetail | null> {
  return getFoodDetail(session, BABY_ID, 'banana', NOW);
}

describe('food status', () => {
  it('is Not Yet when the only log is deleted', async () => {
    const session = await createSeededSession({ foodLogs: [buildFoodLog({ deleted: true })] });

    expect(await getBanana(session)).toMatchObject({ isNotYet: true, isTried: false, entries: [] });
  });

  it.each([
    ['loved', true, false],
    ['liked', true, false],
    ['neutral', false, true],
    ['refused', false, true],
  ] as const)('follows the liking %s', async (liking, isLiked, isToRetry) => {
    const session = await createSeededSession({ foodLogs: [buildFoodLog({ liking })] });

    expect(await getBanana(session)).toMatchObject({
      isTried: true,
      offerCount: 1,
      isLiked,
      isToRetry,
    });
  });

  it('moves a liked food to To Retry after a later refusal', async () => {
    const session = await createSeededSession({
      foodLogs: [
        buildFoodLog({ liking: 'loved', eatenAt: EARLIER }),
        buildFoodLog({ liking: 'refused' }),
      ],
    });

    expect(await getBanana(session)).toMatchObject({ isLiked: false, isToRetry: true });
  });

  it('stays Liked after a backdated refusal', async () => {
    const session = await createSeededSession({
      foodLogs: [
        buildFoodLog({ liking: 'loved' }),
        buildFoodLog({ liking: 'refused', eatenAt: EARLIER, updatedAt: LATER }),
      ],
    });

    expect(await getBanana(session)).toMatchObject({ isLiked: true, isToRetry: false });
  });

  it('has the offer count, the last local date and the worst reaction', async () => {
    const session = await createSeededSession({
      foodLogs: [
        buildFoodLog({ reaction: 'mild', eatenAt: EARLIER }),
        buildFoodLog({ eatenAt: '2027-01-08T02:00:00.000Z', utcOffsetMinutes: -300 }),
      ],
    });

    expect(await getBanana(session)).toMatchObject({
      offerCount: 2,
      lastOfferedDate: '2027-01-07',
      worstReaction: 'mild',
    });
  });

  it.each<[string, string, SessionSeed]>([
    ['an avoided food', 'banana', { foodStates: [buildFoodState({ isAvoided: true })] }],
    [
      'a paused food',
      'banana',
      { foodLogs: [buildFoodLog({ liking: 'refused', reaction: 'moderate' })] },
    ],
    ['a known allergen', 'egg', { baby: { knownAllergenIds: ['egg'] } }],
    ['a paused allergen', 'egg', { progress: [buildProgress({ state: 'paused' })] }],
    ['honey before 12 months', 'honey', {}],
  ])('keeps %s out of To Retry', async (_description, foodId, seed) => {
    const session = await createSeededSession({
      foodLogs: [buildFoodLog({ foodId, liking: 'refused' })],
      ...seed,
    });

    expect((await getTracker(session, BABY_ID, TODAY)).counts).toMatchObject({
      tried: 1,
      toRetry: 0,
    });
  });
});

describe('setFoodToRetry', () => {
  it.each([
    ['loved', true],
    ['refused', false],
  ] as const)('overrides the liking %s', async (liking, isToRetry) => {
    const session = await createSeededSession({ foodLogs: [buildFoodLog({ liking })] });

    await setFoodToRetry(session, BANANA_KEY, isToRetry, NOW);

    expect(await getBanana(session)).toMatchObject({ isToRetry });
  });

  it.each([
    ['ends with a newer log', LATER, true],
    ['survives a backdated log', EARLIER, false],
  ])('%s', async (_description, eatenAt, isToRetry) => {
    const session = await createSeededSession({ foodLogs: [buildFoodLog({ liking: 'refused' })] });
    await setFoodToRetry(session, BANANA_KEY, false, NOW);

    await saveRecords(session, { foodLogs: [buildFoodLog({ liking: 'refused', eatenAt })] });

    expect(await getBanana(session)).toMatchObject({ isToRetry });
  });

  it('overrides a log from a device with a fast clock', async () => {
    const session = await createSeededSession({ foodLogs: [buildFoodLog({ eatenAt: LATER })] });

    await setFoodToRetry(session, BANANA_KEY, true, NOW);

    expect(await getBanana(session)).toMatchObject({ isToRetry: true });
  });
});

describe('getTracker', () => {
  it('filters a tab by food group', async () => {
    const tracker = await getTracker(await createSeededSession(), BABY_ID, TODAY);

    const { rows } = filterTracker(tracker, { tab: 'notYet', group: 'fruit', query: '' });

    expect(rows.map((row) => row.food.id)).toEqual(['banana', 'pear']);
  });

  it('lists the common foods of Not Yet first, each part by name', async () => {
    const foods = [
      buildFood({ id: 'pear', name: 'Pear', isCommon: true }),
      buildFood({ id: 'amala', name: 'Amala', isCommon: false }),
      buildFood({ id: 'carrot', name: 'Carrot', isCommon: true }),
    ];
    const tracker = await getTracker(await createSeededSession({ foods }), BABY_ID, TODAY);

    const { rows } = filterTracker(tracker, { tab: 'notYet', group: null, query: '' });

    expect(rows.map(({ food }) => food.id)).toEqual(['carrot', 'pear', 'amala']);
  });

  it('finds a food above the baby’s age outside Not Yet, with the reason', async () => {
    const tracker = await getTracker(await createSeededSession(), BABY_ID, TODAY);

    expect(filterTracker(tracker, { tab: 'notYet', group: null, query: 'honey' })).toMatchObject({
      rows: [],
      otherMatches: [
        {
          verdict: {
            reasons: [
              { type: 'age', minAgeReason: 'Risk of infant botulism.' },
              { type: 'new_food' },
            ],
          },
        },
      ],
    });
  });

  it('lists a logged food that is missing from the catalog', async () => {
    const session = await createSeededSession({
      foodLogs: [buildFoodLog({ foodId: 'satay-sauce' })],
    });
    const tracker = await getTracker(session, BABY_ID, TODAY);

    expect(filterTracker(tracker, { tab: 'tried', group: null, query: '' }).rows).toMatchObject([
      { food: { name: 'Satay sauce', status: 'unknown' } },
    ]);
  });
});

describe('getFoodDetail', () => {
  it('returns null for an id that nothing refers to', async () => {
    expect(await getFoodDetail(await createSeededSession(), BABY_ID, 'missing', NOW)).toBeNull();
  });
});
