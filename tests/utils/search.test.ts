import { buildSearchIndex, searchItems } from '@/utils/search';

function searchNames(items: string[][], query: string): (string | undefined)[] {
  const index = buildSearchIndex(items, (terms) => terms);
  return searchItems(index, query).map(([name]) => name);
}

describe('searchItems', () => {
  it.each([
    ['PUREE', 'Apple purée'],
    ['  pear ', 'Pear'],
    ['sweet   potato', 'Sweet potato'],
    ['black eyed', 'Black-eyed peas'],
    ["cow's milk", 'Cow’s milk'],
    ['peanuts', 'Peanut butter'],
    ['cherries', 'Cherry'],
    ['mangoes', 'Mango'],
    ['berries', 'Strawberry'],
    ['boeuf', 'Bœuf'],
    ['ŒUF', 'Oeuf'],
    ['griess', 'Grieß'],
    ['ISPANAK', 'ıspanak'],
    ['свекла', 'Свёкла'],
    ['ΦΑΚΕΣ', 'φακές'],
    ['豆腐', '絹ごし豆腐'],
    ['दाल', 'मूंग दाल'],
    ['حمص', 'حُمُّص'],
    ['김치', '백김치'],
  ])('matches %j with %j', (query, name) => {
    expect(searchNames([[name], ['Fig']], query)).toEqual([name]);
  });

  it.each([
    ['かき', 'かぎ'],
    ['दिल', 'दाल'],
    ['.*', 'Pear'],
    ['p[e*', 'Pear'],
    ['oat', 'Goat cheese'],
    ['ice', 'Rice'],
    ['peas', 'Peach'],
  ])('does not match %j with %j', (query, name) => {
    expect(searchNames([[name]], query)).toEqual([]);
  });

  it('matches an alias', () => {
    expect(searchNames([['Zucchini', 'courgette']], 'courgette')).toEqual(['Zucchini']);
  });

  it('matches all words of a query, in any order and across terms', () => {
    const items = [
      ['Porridge', 'pear', 'blueberry'],
      ['Compote', 'pear'],
    ];

    expect(searchNames(items, 'blueberry pear')).toEqual(['Porridge']);
  });

  it('ranks exact, name prefix, alias prefix, word prefix and compound matches in that order', () => {
    const items = [['Chickpeas'], ['Split peas'], ['Groundnut', 'peanut'], ['Peach'], ['Pea']];

    expect(searchNames(items, 'pea')).toEqual([
      'Pea',
      'Peach',
      'Groundnut',
      'Split peas',
      'Chickpeas',
    ]);
  });

  it('returns every item for a blank query', () => {
    expect(searchNames([['Pear'], ['Fig']], ' ')).toEqual(['Pear', 'Fig']);
  });
});
