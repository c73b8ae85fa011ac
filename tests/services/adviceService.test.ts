import { groupArticles, type ArticleFilter } from '@/domain/advice/articles';
import { getArticle, listArticles, listDailyTips } from '@/services/adviceService';
import { BABY_ID, buildArticle, buildTip, NOW } from '@tests/support/factories';
import { createSeededSession } from '@tests/support/seededSession';

const articles = [
  buildArticle({ id: 'iron', topic: 'nutrition', premium: true }),
  buildArticle({ id: 'first-meals' }),
  buildArticle({ id: 'snacks', title: 'Le goûter', stage: 4 }),
];

async function listSectionArticleIds(filter: ArticleFilter): Promise<string[][]> {
  const articleListings = await listArticles(await createSeededSession({ articles }), NOW);
  return groupArticles(articleListings ?? [], filter).map(({ listings }) =>
    listings.map(({ article }) => article.id),
  );
}

describe('articles', () => {
  it('are grouped by topic within a stage', async () => {
    expect(await listSectionArticleIds({ stage: 2, query: '' })).toEqual([
      ['first-meals'],
      ['iron'],
    ]);
  });

  it('are searched across stages', async () => {
    expect(await listSectionArticleIds({ stage: 2, query: 'gouter' })).toEqual([['snacks']]);
  });

  it('are searched by their unlocked body', async () => {
    expect(await listSectionArticleIds({ stage: 2, query: 'one meal a day' })).toEqual([
      ['first-meals', 'snacks'],
    ]);
  });

  it.each([
    ['iron', true],
    ['first-meals', false],
  ])('lock only when premium after a subscription ends: %s', async (articleId, isLocked) => {
    const session = await createSeededSession({
      articles,
      premiumExpiresAt: '2027-01-01T00:00:00.000Z',
    });

    expect(await getArticle(session, articleId, NOW)).toMatchObject({ isLocked });
  });
});

describe('listDailyTips', () => {
  const times = [new Date(2027, 1, 24, 9), new Date(2027, 1, 25, 9)];

  it('follows a change of stage between the days', async () => {
    const session = await createSeededSession({
      tips: [buildTip({ stage: 2 }), buildTip({ id: 'later', stage: 3 })],
    });

    expect(await listDailyTips(session, BABY_ID, times)).toMatchObject([
      { date: '2027-02-24', tip: { stage: 2 } },
      { date: '2027-02-25', tip: { stage: 3 } },
    ]);
  });

  it('has no premium tip after the subscription ends', async () => {
    const session = await createSeededSession({
      tips: [
        buildTip({ stage: 2, premium: true }),
        buildTip({ id: 'later', stage: 3, premium: true }),
      ],
      premiumExpiresAt: new Date(2027, 1, 25).toISOString(),
    });

    expect(await listDailyTips(session, BABY_ID, times)).toMatchObject([
      { tip: { premium: true } },
      { tip: null },
    ]);
  });
});
