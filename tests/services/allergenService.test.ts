import type { AllergenId } from '@/lib/types';
import {
  getAllergenStep,
  getAllergenTimeline,
  type AllergenStep,
  type AllergenTimeline,
} from '@/services/allergenService';
import {
  BABY_ID,
  buildCustomFood,
  buildFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  TODAY,
} from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';

const severeEggLog = buildFoodLog({ foodId: 'egg', reaction: 'severe' });
const avoidedEgg = buildFoodState({ foodId: 'egg', isAvoided: true });
const introducedEgg = buildProgress({ state: 'introduced' });

async function loadStep(allergenId: AllergenId, seed: SessionSeed): Promise<AllergenStep | null> {
  return getAllergenStep(await createSeededSession(seed), BABY_ID, allergenId, TODAY);
}

async function loadTimeline(seed: SessionSeed): Promise<AllergenTimeline | null> {
  return getAllergenTimeline(await createSeededSession(seed), BABY_ID, TODAY);
}

describe('allergen state', () => {
  it('is avoid for a known allergy, above a reaction and a stored state', async () => {
    const step = await loadStep('egg', {
      baby: { knownAllergenIds: ['egg'] },
      foodLogs: [severeEggLog],
      progress: [introducedEgg],
    });

    expect(step).toMatchObject({ state: 'avoid', actions: [] });
  });

  it.each(['not_started', 'in_progress', 'introduced', 'paused'] as const)(
    'is paused by a moderate reaction from the stored state %s',
    async (state) => {
      const step = await loadStep('egg', {
        foodLogs: [{ ...severeEggLog, reaction: 'moderate' }],
        progress: [buildProgress({ state })],
      });

      expect(step).toMatchObject({ state: 'paused', pauseCause: 'reaction' });
    },
  );

  it.each([{ reaction: 'mild' }, { deleted: true }, { babyId: 'twin' }] as const)(
    'is not paused by a log with %j',
    async (overrides) => {
      const step = await loadStep('egg', { foodLogs: [{ ...severeEggLog, ...overrides }] });

      expect(step?.state).toBe('not_started');
    },
  );

  it('is paused for each allergen of the food', async () => {
    const timeline = await loadTimeline({ foodLogs: [{ ...severeEggLog, foodId: 'egg-noodles' }] });

    expect(timeline?.entries.filter((entry) => entry.state === 'paused')).toMatchObject([
      { allergenId: 'egg' },
      { allergenId: 'wheat' },
    ]);
  });

  it.each<[string, string, SessionSeed]>([
    [
      'a custom food',
      'custom:injera',
      { customFoods: [buildCustomFood({ allergenIds: ['egg'] })] },
    ],
    [
      'an archived food',
      'quiche',
      { foods: [buildFood({ id: 'quiche', allergenIds: ['egg'], status: 'archived' })] },
    ],
    ['a food missing from the catalog', 'quiche', {}],
  ])('is paused by a reaction to %s', async (_description, foodId, seed) => {
    const step = await loadStep('egg', {
      ...seed,
      foodLogs: [{ ...severeEggLog, foodId }],
      progress: [introducedEgg],
    });

    expect(step).toMatchObject({ state: 'paused', reactions: [{ worstReaction: 'severe' }] });
  });

  it.each([
    ['severe', 'severe', 'in_progress'],
    ['moderate', 'severe', 'in_progress'],
    ['severe', 'moderate', 'paused'],
  ] as const)(
    'with a %s log acknowledged as %s is %s',
    async (reaction, acknowledged, expected) => {
      const step = await loadStep('egg', {
        foodLogs: [{ ...severeEggLog, reaction }],
        progress: [
          buildProgress({
            acknowledgedReactions: [{ logId: severeEggLog.id, reaction: acknowledged }],
          }),
        ],
      });

      expect(step?.state).toBe(expected);
    },
  );

  it('keeps the earlier of two starts and shows the other as paused by hand', async () => {
    const timeline = await loadTimeline({
      progress: [
        buildProgress({ allergenId: 'egg', startedAt: '2027-01-05T12:00:00.000Z' }),
        buildProgress({ allergenId: 'peanut', startedAt: '2027-01-04T12:00:00.000Z' }),
      ],
    });

    expect(timeline?.entries.slice(0, 2)).toMatchObject([
      { allergenId: 'egg', state: 'paused', pauseCause: 'manual' },
      { allergenId: 'peanut', state: 'in_progress' },
    ]);
  });
});

describe('next allergen step', () => {
  it.each<[string, SessionSeed, AllergenId | undefined]>([
    ['the first in order', {}, 'egg'],
    ['the one in progress', { progress: [buildProgress({ allergenId: 'soy' })] }, 'soy'],
    [
      'the first not started',
      { progress: [introducedEgg], baby: { knownAllergenIds: ['peanut'] } },
      'milk',
    ],
    ['the first that fits the diet', { baby: { diet: 'vegan' } }, 'peanut'],
    ['not egg when the food egg is avoided', { foodStates: [avoidedEgg] }, 'peanut'],
    ['none at 5 months', { baby: { birthDate: '2026-08-01' } }, undefined],
  ])('is %s', async (_description, seed, expected) => {
    expect((await loadTimeline(seed))?.nextStep?.allergenId).toBe(expected);
  });

  it('advises the doctor before peanut after a reaction to egg', async () => {
    expect((await loadTimeline({ foodLogs: [severeEggLog] }))?.nextStep).toMatchObject({
      allergenId: 'peanut',
      verdict: { reasons: [{ type: 'peanut_risk' }] },
    });
  });

  it('advises the doctor after a mild reaction', async () => {
    const timeline = await loadTimeline({
      foodLogs: [{ ...severeEggLog, reaction: 'mild' }],
      progress: [buildProgress()],
    });

    expect(timeline?.nextStep).toMatchObject({ needsDoctorCheck: true, exposure: { dayCount: 1 } });
  });
});

describe('re-offer reminder', () => {
  it.each([
    ['2027-01-03T00:10:00.000Z', 0, 6, false],
    ['2027-01-02T23:50:00.000Z', 0, 7, true],
    ['2027-01-03T02:50:00.000Z', -300, 7, true],
  ])(
    'counts calendar days from %s at offset %i',
    async (eatenAt, utcOffsetMinutes, daysSinceOffered, isReofferDue) => {
      const step = await loadStep('egg', {
        foodLogs: [buildFoodLog({ foodId: 'egg', eatenAt, utcOffsetMinutes })],
        progress: [introducedEgg],
      });

      expect(step).toMatchObject({ daysSinceOffered, isReofferDue });
    },
  );

  it.each([
    ['egg', false],
    ['egg-noodles', true],
  ])('with the food egg avoided and only %s logged is %s', async (foodId, isReofferDue) => {
    const step = await loadStep('egg', {
      foodLogs: [buildFoodLog({ foodId, eatenAt: '2026-12-20T12:00:00.000Z' })],
      foodStates: [avoidedEgg],
      progress: [introducedEgg],
    });

    expect(step).toMatchObject({ isReofferDue });
  });
});

describe('species', () => {
  it('does not clear cashew after almond', async () => {
    const step = await loadStep('treenut', {
      foodLogs: [
        buildFoodLog({ foodId: 'almond' }),
        buildFoodLog({ foodId: 'cashew', amount: 'none' }),
      ],
    });

    expect(step?.species).toMatchObject({
      eatenFoods: [{ id: 'almond' }],
      uneatenFoods: [{ id: 'cashew' }],
    });
  });

  it('omits a species that never counts as an exposure', async () => {
    const chestnut = buildFood({
      id: 'chestnut',
      allergenIds: ['treenut'],
      isSpecies: true,
      isLowInAllergenProtein: true,
    });

    const step = await loadStep('treenut', {
      foods: [chestnut],
      foodLogs: [buildFoodLog({ foodId: 'chestnut' })],
    });

    expect(step?.species).toEqual({ eatenFoods: [], uneatenFoods: [] });
  });

  it('does not apply to milk', async () => {
    expect((await loadStep('milk', {}))?.species).toBeNull();
  });
});

describe('foods that contain the allergen', () => {
  it('lists an offered food before the others', async () => {
    const step = await loadStep('milk', { foodLogs: [buildFoodLog({ foodId: 'yogurt' })] });

    expect(step?.foods.map(({ food }) => food.id)).toEqual(['yogurt', 'cheddar']);
  });
});
