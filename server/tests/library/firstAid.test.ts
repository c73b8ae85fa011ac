import { expect, it } from 'vitest';
import { starterLibrary } from '../../content/index.js';

const { articles, tips } = starterLibrary;

function filterByBody(pattern: RegExp) {
  return [...articles, ...tips].filter(({ body }) => pattern.test(body));
}

it.each(filterByBody(/chok.*cough|cough.*chok/i))(
  'counts a weak cough and high-pitched breaths as choking in $id',
  ({ body }) => {
    expect(body).toMatch(/weak cough/);
    expect(body).toMatch(/high-pitched/);
  },
);

it('never tells gagging from choking by noise alone', () => {
  const texts = [
    ...articles.map(({ summary }) => summary),
    ...filterByBody(/gag/i).map(({ body }) => body),
  ];

  expect(texts.filter((text) => /noisy gag|gagging is noisy|gags noisily/i.test(text))).toEqual([]);
});

it.each(filterByBody(/(begin|start|give) CPR/i))('says how to give CPR in $id', ({ body }) => {
  expect(body).toMatch(/30 chest compressions.*2 breaths/s);
});
