import { describe, expect, it } from 'vitest';
import { publishItems } from '../support/content.js';
import {
  buildArticle,
  buildFood,
  buildHealthInfo,
  buildRecipe,
  buildTip,
} from '../support/contentFactories.js';
import { listTexts, signInEditor } from '../support/editorClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const editor = await signInEditor(server);

const zucchini = buildFood({ name: 'Zucchini', aliases: ['Courgette'], group: 'vegetable' });
const egg = buildFood({ name: 'Egg', aliases: ['Œuf'], group: 'protein' });
await publishItems(server, {
  foods: [
    zucchini,
    egg,
    buildFood({ name: 'Strawberry' }),
    buildFood({ name: 'Kiwi', generalNote: 'It stings like a strawberry.' }),
  ],
  health: [buildHealthInfo('Z91.010')],
  recipes: [
    buildRecipe([zucchini], { title: 'Green purée' }),
    buildRecipe([egg], { title: 'Flan' }),
  ],
  articles: [
    buildArticle({ id: 'cups', title: 'Cups', stage: 2, premium: true }),
    buildArticle({ id: 'iron', title: 'Iron' }),
    buildArticle({ id: 'salt', title: 'Salt', body: '## Also\n\nHoney must wait.' }),
  ],
  tips: Array.from({ length: 510 }, (_, dayIndex) => buildTip({ dayIndex, body: `${dayIndex}` })),
});
await editor.edit('/admin/articles/iron', { intent: 'review' });
await editor.edit('/admin/articles/salt', { intent: 'archive' });
await editor.edit('/admin/tips/new', { body: 'Unfinished', stage: '4', intent: 'save' });

describe('search and filters', () => {
  it.each([
    ['foods?search=+COURG+', ['Zucchini']],
    ['foods?search=oeuf', ['Egg']],
    ['foods?search=%25%27%5C%00', []],
    ['foods?search=berry', ['Strawberry']],
    ['foods?search=strawberry', ['Strawberry', 'Kiwi']],
    ['foods?search=dietitian', []],
    ['articles?search=honey', ['Salt']],
    ['health?search=Z91', ['Food allergy']],
    ['health?search=z91.010', ['Food allergy']],
    ['foods?category=protein', ['Egg']],
    ['recipes?search=PUREE', ['Green purée']],
    ['recipes?search=zucchini+green', ['Green purée']],
    ['articles?search=&stage=&status=', ['Cups', 'Iron', 'Salt']],
    ['articles?stage=2', ['Cups']],
    ['articles?access=free&status=published', ['Iron']],
    ['articles?review=pending', ['Cups']],
    ['articles?review=reviewed', ['Iron']],
  ])('%s lists %o', async (path, expectedTitles) => {
    const page = await editor.open(`/admin/${path}`);

    expect([page.status, listTexts(page, '.item a')]).toEqual([200, expectedTitles]);
  });

  it.each([
    ['foods?search=durian', 'No foods match'],
    ['terms', 'No label terms yet'],
  ])('%s says "%s"', async (path, expectedTitle) => {
    const page = await editor.open(`/admin/${path}`);

    expect(listTexts(page, '.empty-state-title')).toEqual([expectedTitle]);
  });
});

describe('paging', () => {
  it('keeps the filters in the link to the next page', async () => {
    const page = await editor.open('/admin/tips?stage=1');

    expect(page.$('[rel=next]').attr('href')).toBe('?stage=1&page=2');
  });

  it.each([
    ['1', '1–25 of 500+'],
    ['21', '501–510 of 510'],
    ['22', '1–25 of 500+'],
    ['last', '1–25 of 500+'],
  ])('page=%s shows %s', async (pageNumber, expectedRange) => {
    const page = await editor.open(`/admin/tips?stage=1&page=${pageNumber}`);

    expect(listTexts(page, '.pagination p')).toEqual([expectedRange]);
  });
});

describe('the overview', () => {
  it('counts drafts and the unarchived items without a review', async () => {
    const page = await editor.open('/admin');

    expect(listTexts(page, '.statistic')).toEqual([
      '0 Open questions',
      '1 Drafts',
      '519 Awaiting review',
      '0 Change requests',
    ]);
  });

  it('counts published items by stage and access', async () => {
    const page = await editor.open('/admin');

    expect(listTexts(page, 'tr:contains("Free articles") td')).toEqual(['1', '0', '0', '0']);
    expect(listTexts(page, 'tr:contains("Premium articles") td')).toEqual(['0', '1', '0', '0']);
  });
});
