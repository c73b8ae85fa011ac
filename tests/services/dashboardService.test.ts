import { getDashboard, type Dashboard } from '@/services/dashboardService';
import { saveRecords } from '@/services/recordService';
import {
  BABY_ID,
  buildArticle,
  buildBaby,
  buildFoodLog,
  buildProgress,
  buildRecipe,
  buildTip,
  NOW,
} from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';
import { createTestSession } from '@tests/support/testSession';

const stage1Content = {
  tips: [buildTip({ stage: 1 })],
  articles: [buildArticle({ stage: 1 })],
  recipes: [buildRecipe({ stage: 1 })],
};

async function loadDashboard(seed: SessionSeed): Promise<Dashboard> {
  return getDashboard(await createSeededSession(seed), BABY_ID, NOW);
}

describe('getDashboard', () => {
  it('has stage 1, a tip and zero counts at 6 months and 2 weeks', async () => {
    expect(
      await loadDashboard({ ...stage1Content, baby: { birthDate: '2026-06-26' } }),
    ).toMatchObject({
      age: { stage: 1 },
      dailyTip: { tip: { id: 'funny-face' } },
      counts: { tried: 0, liked: 0, toRetry: 0 },
      recipes: [{ recipe: { id: 'porridge' } }],
      isContentMissing: false,
    });
  });

  it('has only articles under 4 months', async () => {
    expect(
      await loadDashboard({ ...stage1Content, baby: { birthDate: '2026-10-01' } }),
    ).toMatchObject({
      articles: [{ id: 'first-meals' }],
      dailyTip: { tip: null },
      suggestion: null,
      nextAllergenStep: null,
      recipes: [],
    });
  });

  it('selects an unlocked article for the stage', async () => {
    const articles = [
      buildArticle({ id: 'locked', premium: true }),
      buildArticle({ id: 'toddler', stage: 4 }),
      buildArticle(),
    ];

    expect((await loadDashboard({ articles })).articles).toMatchObject([{ id: 'first-meals' }]);
  });

  it('lists the allergens due again together, without a paused one', async () => {
    const dashboard = await loadDashboard({
      progress: (['egg', 'milk', 'soy'] as const).map((allergenId) =>
        buildProgress({ allergenId, state: 'introduced' }),
      ),
      foodLogs: [
        buildFoodLog({
          foodId: 'yogurt',
          reaction: 'moderate',
          eatenAt: '2026-12-20T12:00:00.000Z',
        }),
      ],
    });

    expect(dashboard.reofferReminders).toMatchObject([
      { allergenId: 'egg' },
      { allergenId: 'soy' },
    ]);
  });

  it('reports what reactions paused, and no manual pause', async () => {
    const dashboard = await loadDashboard({
      progress: [buildProgress({ state: 'paused' })],
      foodLogs: [buildFoodLog({ foodId: 'oats', reaction: 'moderate' })],
    });

    expect(dashboard.pauses).toMatchObject({ allergenIds: [], foods: [{ id: 'oats' }] });
  });

  it('counts logs and reports missing content before the first download', async () => {
    const session = await createTestSession();
    await saveRecords(session, { babies: [buildBaby()], foodLogs: [buildFoodLog()] });

    expect(await getDashboard(session, BABY_ID, NOW)).toMatchObject({
      counts: { tried: 1 },
      isContentMissing: true,
    });
  });
});
