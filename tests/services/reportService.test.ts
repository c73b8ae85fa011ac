import { getDaycareSheet, getDoctorReport, listExportRows } from '@/services/reportService';
import type { Session } from '@/services/session';
import {
  BABY_ID,
  buildFoodLog,
  buildFoodState,
  buildProgress,
  TODAY,
} from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';

let session: Session;

beforeEach(async () => {
  session = await createSeededSession({
    baby: { knownAllergenIds: ['peanut'] },
    progress: [buildProgress({ allergenId: 'milk', state: 'introduced' })],
    foodStates: [buildFoodState({ foodId: 'pear', isAvoided: true })],
    foodLogs: [
      buildFoodLog({ foodId: 'yogurt', form: 'puree' }),
      buildFoodLog({ foodId: 'yogurt' }),
      buildFoodLog({ foodId: 'cheddar', amount: 'none', form: 'finger' }),
      buildFoodLog({ foodId: 'almond' }),
      buildFoodLog({ foodId: 'honey' }),
      buildFoodLog({ foodId: 'satay' }),
      buildFoodLog({ foodId: 'egg', reaction: 'severe' }),
      buildFoodLog({ foodId: 'oats', reaction: 'mild', eatenAt: '2027-01-05T12:00:00.000Z' }),
      buildFoodLog({ foodId: 'beef', deleted: true }),
    ],
  });
});

describe('getDoctorReport', () => {
  it('lists reactions to any food, newest first', async () => {
    const { reactions } = await getDoctorReport(session, BABY_ID, TODAY);

    expect(reactions).toMatchObject([
      { worstReaction: 'severe', allergenIds: ['egg'] },
      { worstReaction: 'mild', allergenIds: [] },
    ]);
  });

  it('counts only eaten logs as exposures', async () => {
    const { allergens } = await getDoctorReport(session, BABY_ID, TODAY);

    expect(allergens.slice(0, 3)).toMatchObject([
      { allergenId: 'egg', state: 'paused', exposureCount: 1 },
      { allergenId: 'peanut', state: 'avoid', exposureCount: 0 },
      { allergenId: 'milk', state: 'introduced', exposureCount: 2 },
    ]);
  });

  it('lists the tried foods by name', async () => {
    const { triedFoods } = await getDoctorReport(session, BABY_ID, TODAY);

    expect(triedFoods.map(({ food }) => food.name).join()).toBe(
      'Almond,Cheddar,Egg,Honey,Oats,Satay,Yogurt',
    );
  });
});

describe('getDaycareSheet', () => {
  it('lists what to avoid, with the reason', async () => {
    expect(await getDaycareSheet(session, BABY_ID, TODAY)).toMatchObject({
      exclusions: [
        { name: 'Peanut', cause: 'allergy' },
        { name: 'Pear', cause: 'avoided' },
        { name: 'Egg', cause: 'paused' },
        { name: 'Oats', cause: 'doctor_check' },
      ],
    });
  });

  it('lists as eaten only foods without a warning or an unintroduced allergen', async () => {
    const { eatenFoods } = await getDaycareSheet(session, BABY_ID, TODAY);

    expect(eatenFoods).toMatchObject([{ id: 'yogurt' }]);
  });

  it('ranks the textures that were eaten', async () => {
    expect((await getDaycareSheet(session, BABY_ID, TODAY)).textures).toEqual(['mashed', 'puree']);
  });
});

describe('listExportRows', () => {
  it('has every log that is not deleted', async () => {
    expect(await listExportRows(session)).toHaveLength(8);
  });

  it('has the logs after a subscription ends', async () => {
    const expiredSession = await createSeededSession({
      foodLogs: [buildFoodLog()],
      premiumExpiresAt: '2027-01-01T00:00:00.000Z',
    });

    expect(await listExportRows(expiredSession)).toHaveLength(1);
  });
});
