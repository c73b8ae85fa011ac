import Papa from 'papaparse';
import type { ImportAnswers } from '@/domain/imports/importQuestions';
import { NOW } from '@tests/support/factories';
import { readImportFixture } from '@tests/support/imports';
import { describeImport } from '../../scripts/importDescription';

const SPREADSHEET = readImportFixture('spreadsheet');

function describeCsv(csv: string, answers: ImportAnswers = {}) {
  return describeImport({ bytes: Buffer.from(csv) }, answers, NOW);
}

async function listLogTexts(csv: string, answers?: ImportAnswers) {
  const { logs } = await describeCsv(csv, answers);
  return logs.map(({ date, time, foodId, hasReaction }) =>
    [date, time, foodId, hasReaction && 'reaction'].filter(Boolean).join(' '),
  );
}

describe('the fixtures', () => {
  it('reads Huckleberry', async () => {
    expect(await describeCsv(readImportFixture('huckleberry'))).toMatchObject({
      counts: { meals: 4, logs: 7, reactions: 1, otherRows: 2 },
      unmatchedNames: ["Nonna's cheese risotto", 'Avacado'],
      omittedRows: [{ rowNumber: 4, cause: 'noFood' }],
      logs: [
        { foodId: 'custom:nonnas cheese risotto', liking: 'neutral', time: '18:05' },
        { foodId: 'custom:avacado' },
        { foodId: 'peanut-butter', reaction: 'moderate', note: 'Hives on tummy, gone by noon' },
        { foodId: 'bread', reaction: 'moderate', liking: null },
        { foodId: 'banana', liking: 'loved', hasReaction: false },
        { foodId: 'blueberry' },
        { foodId: 'parsnip', date: '2026-12-05', form: null, amount: null, liking: null },
      ],
    });
  });

  it('reads Nara', async () => {
    expect(await describeCsv(readImportFixture('nara'))).toMatchObject({
      counts: { meals: 2, logs: 3, otherRows: 2 },
      logs: [
        {
          foodId: 'tahini',
          date: '2026-12-06',
          time: '21:10',
          hasReaction: true,
          note: "At Grandpa's\nRed chin; no swelling",
        },
        { foodId: 'mango', hasReaction: false, form: 'puree', amount: 'some', liking: 'loved' },
        { foodId: 'pear', date: '2026-10-24', time: '07:05' },
      ],
    });
  });

  it('reads a spreadsheet', async () => {
    expect(await listLogTexts(SPREADSHEET)).toEqual([
      '2026-12-02 pumpkin',
      '2026-12-03 eggplant',
      '2026-12-03 green-beans',
      '2026-12-15 strawberry reaction',
    ]);
  });
});

describe.each([
  ['huckleberry', ','],
  ['nara', ','],
  ['spreadsheet', ';'],
] as const)('a variant of %s', (name, delimiter) => {
  const csv = readImportFixture(name);
  const rows = Papa.parse<string[]>(csv.trimEnd(), { delimiter }).data;

  it.each([
    ['commas', Papa.unparse(rows, { delimiter: ',' })],
    ['semicolons', Papa.unparse(rows, { delimiter: ';' })],
    ['tabs', Papa.unparse(rows, { delimiter: '\t' })],
    ['carriage returns', Papa.unparse(rows, { newline: '\r' })],
    ['a byte order mark and a sep line', `\uFEFFsep=${delimiter}\r\n${csv}`],
    [
      'title rows',
      `Food log, with notes\nBaby${delimiter}Mila\nDate${delimiter}2027-01-02\n\n${csv}\n\n`,
    ],
    ['reversed columns', Papa.unparse(rows.map((cells) => [...cells].reverse()))],
    ['upper case', csv.toUpperCase()],
    ['lower case', csv.toLowerCase()],
  ])('gives the same logs with %s', async (_, variant) => {
    expect(await listLogTexts(variant)).toEqual(await listLogTexts(csv));
  });
});

it('keeps the reaction of a Huckleberry export whose headers have no spaces', async () => {
  const csv = readImportFixture('huckleberry');

  expect(await listLogTexts(csv.replaceAll(' Condition', 'Condition'))).toEqual(
    await listLogTexts(csv),
  );
});

it('gives a Nara tag after a note of several lines to that note’s food', async () => {
  const { logs } = await describeCsv(`Type,Start Date/time,[Solid Feed] Food
Solid Feed,2026-11-05 08:00,"Yogurt: note=Red cheeks\nat noon\ngone later; allergy=true\nPear"`);

  expect(logs).toMatchObject([
    { foodId: 'yogurt', hasReaction: true, note: 'Red cheeks\nat noon\ngone later' },
    { foodId: 'pear', hasReaction: false },
  ]);
});

describe('a spreadsheet', () => {
  it.each([
    ['2026-11-14', '2026-11-14'],
    ['2026/11/5', '2026-11-05'],
    ['14.11.26', '2026-11-14'],
    ['14. 11. 2026', '2026-11-14'],
    ['11/14/2026 8:05:59 PM', '2026-11-14 20:05'],
    ['11-14-26 12:10 a.m.', '2026-11-14 00:10'],
    ['Sat 14/11/2026 8h30', '2026-11-14 08:30'],
    ['Thursday, November 5th, 2026 at 6pm', '2026-11-05 18:00'],
    ['5-Nov-26', '2026-11-05'],
    ['mar. 1er déc. 2026', '2026-12-01'],
    ['2026-11-05T23:30:00-07:00', '2026-11-05 23:30'],
    ['11/11/2026', '2026-11-11'],
    ['2026/11/05 9:00:00 PM GMT+1', '2026-11-05 21:00'],
  ])('reads the date %j', async (dateText, expected) => {
    expect(await listLogTexts(`Date;Food\n${dateText};pear`)).toEqual([`${expected} pear`]);
  });

  it('asks for the order of day and month, and applies the answer', async () => {
    const csv = 'Date,Food\n10/11/2026,pear';

    expect(await describeCsv(csv)).toMatchObject({
      logs: [],
      question: { kind: 'dateOrder', options: [{ date: '2026-11-10' }, { date: '2026-10-11' }] },
    });
    expect(await listLogTexts(csv, { dateOrder: 'monthFirst' })).toEqual(['2026-10-11 pear']);
  });

  it('asks which child, and reports a row that names none', async () => {
    const csv =
      'Child,Date,Food\nMila,2026-11-05,pear\nNoé,2026-11-05,egg\nMILA ,2026-11-06,kiwi\n,2026-11-07,fig';

    expect((await describeCsv(csv)).question?.options).toEqual([
      { value: 'Mila', rowCount: 2 },
      { value: 'Noé', rowCount: 1 },
    ]);
    expect(await describeCsv(csv, { child: 'Noé' })).toMatchObject({
      logs: [{ foodId: 'egg' }],
      counts: { otherChildRows: 2 },
      omittedRows: [{ rowNumber: 5, cause: 'noChild' }],
    });
  });

  it('asks which column has the foods', async () => {
    const csv = 'Tried,Lunch,Dinner\n2026-11-05,pear,egg';

    expect((await describeCsv(csv)).question).toMatchObject({
      options: [{ header: 'Lunch' }, { header: 'Dinner' }],
    });
    expect(await listLogTexts(csv, { foodColumn: 2 })).toEqual(['2026-11-05 egg']);
  });

  it('reads separate columns by their synonyms', async () => {
    const csv = `Day,Date tried,Time,What she ate,Food group,Allergen?,Liked it?,Amount,Any issues?,Comments
Thu,2026-11-05,5.30pm,Omelette,Protein,Egg,Yes,2 tsp,No,Messy`;

    expect(await describeCsv(csv)).toMatchObject({
      ignoredHeaders: ['Day', 'Food group', 'Allergen?'],
      logs: [
        {
          time: '17:30',
          foodId: 'egg',
          liking: 'liked',
          hasReaction: false,
          note: 'Messy\nAmount: 2 tsp',
        },
      ],
    });
  });

  it.each([
    ['No.', { hasReaction: false, liking: null }],
    ['-', { hasReaction: false }],
    ['n/a', { hasReaction: false }],
    ['no, loved it!', { hasReaction: false, liking: 'loved' }],
    ['hated', { hasReaction: false, liking: 'refused', amount: null }],
    ['refused', { liking: 'refused', amount: 'none' }],
    ['—', { hasReaction: false }],
    ['FAUX', { hasReaction: false }],
    ['ninguna', { hasReaction: false }],
    ['None noted', { hasReaction: false }],
    ['no signs of an allergic reaction', { hasReaction: false }],
    ['Well tolerated', { hasReaction: false }],
    ['No reaction. She really liked it', { hasReaction: false, liking: 'liked' }],
    ['not tolerated', { hasReaction: true }],
    ['No rash. Vomited twice', { hasReaction: true }],
    ['!!', { hasReaction: true }],
    ['Yes', { hasReaction: true }],
    ['?', { hasReaction: true }],
    ['no rash but vomited', { reaction: 'moderate', reactionNote: 'no rash but vomited' }],
    ['loved it, hives later', { hasReaction: true, liking: 'loved' }],
  ])('reads the reaction cell %j', async (cell, expected) => {
    const { logs } = await describeCsv(`Date;Food;Reaction\n2026-11-05;egg;${cell}`);

    expect(logs).toMatchObject([expected]);
  });

  it.each([
    ['No reaction', 'x', 'no'],
    ['Reaction-free?', 'TRUE', 'FALSE'],
    ['Tolerated? (Y/N)', 'Y', 'N'],
    ['Allergy risk,Reaction', 'low,', 'high,rash'],
    ['Watch for reactions until,Reaction', '2026-11-08,no', '2026-11-09,rash'],
    ['Hives,Vomiting', 'no,no', 'no,yes'],
  ])('finds the one reaction under %j', async (headers, pearCells, kiwiCells) => {
    const csv = `Date,Food,${headers}\n2026-11-05,pear,${pearCells}\n2026-11-06,kiwi,${kiwiCells}`;

    expect(await listLogTexts(csv)).toEqual(['2026-11-05 pear', '2026-11-06 kiwi reaction']);
  });

  it('names a skipped column that has text but no header', async () => {
    const { ignoredHeaders } = await describeCsv('Date,Food,,\n2026-11-05,kiwi,rash,');

    expect(ignoredHeaders).toEqual(['unnamed column 3']);
  });

  it('reports a row whose unquoted comma moves a food into the reaction column', async () => {
    const csv = 'Date,Food,Reaction\n2026-11-05,pear,peas,\n2026-11-06,kiwi,rash';

    expect(await describeCsv(csv)).toMatchObject({
      logs: [{ foodId: 'kiwi', hasReaction: true }],
      omittedRows: [{ rowNumber: 2, cause: 'extraCells' }],
    });
  });

  it('prefers the date of the meal to a form’s timestamp', async () => {
    const csv = 'Timestamp,Date,Food\n11/20/2026 21:00:00,2026-11-05,pear';

    expect(await listLogTexts(csv)).toEqual(['2026-11-05 pear']);
  });

  it('skips a repeated header row', async () => {
    const csv = 'Date,Food,Reaction\n2026-11-05,pear,\nDate,Food,Reaction\n2026-12-05,kiwi,';

    expect((await describeCsv(csv)).counts).toMatchObject({ logs: 2, omittedRows: 0 });
  });

  it('splits a food list at a plus sign or a slash', async () => {
    const { logs } = await describeCsv('Date,Food\n2026-11-05,pear + peas / kiwi');

    expect(logs.map(({ foodId }) => foodId)).toEqual(['pear', 'peas', 'kiwi']);
  });

  it('reads a food list whose commas are not quoted', async () => {
    expect(await listLogTexts(SPREADSHEET.replaceAll(';', ','))).toEqual(
      await listLogTexts(SPREADSHEET),
    );
  });

  it('reports each row that it cannot import, reactions first', async () => {
    const { omittedRows, logs } = await describeCsv(`Date,Food,Reaction
2026-11-05,pear,
2026-02-30,fig,

2027-01-10,kiwi,
,egg,hives
2026-11-06,,rash
2026-11-07,oats,peas,rash
2026-11-08,plum,${'x'.repeat(10_000)}`);

    expect(logs).toHaveLength(1);
    expect(omittedRows?.map(({ rowNumber, cause }) => `${rowNumber} ${cause}`)).toEqual([
      '6 noDate',
      '7 noFood',
      '8 extraCells',
      '9 tooLong',
      '3 unreadableDate',
      '5 future',
    ]);
  });

  it('reads quoted line breaks across the parser’s chunks', async () => {
    const { logs } = await describeCsv(
      `Date,Food,Note\r\n${'2026-11-05,pear,"a ""b""\nc"\r\n'.repeat(7000)}`,
    );

    expect(logs.filter(({ note }) => note === 'a "b"\nc')).toHaveLength(7000);
  });
});

it.each([
  ['UTF-16', Buffer.from(`\uFEFF${SPREADSHEET}`, 'utf16le'), 'isn’t UTF-8'],
  ['UTF-16 without a byte order mark', Buffer.from('Date,Food', 'utf16le'), 'isn’t UTF-8'],
  ['Latin-1', Buffer.from(SPREADSHEET, 'latin1'), 'isn’t UTF-8'],
  ['xlsx or Numbers', Buffer.from('PK\x03\x04\x14\x00'), 'workbook'],
  ['xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'workbook'],
  ['an empty file', Buffer.from('\uFEFF\n'), 'is empty'],
  ['a file above the size limit', null, 'larger than 20 MB'],
  ['no header', Buffer.from('2026-11-05,pear\n2026-11-06,fig'), 'no header row'],
  ['no date column', Buffer.from('Food,Reaction\npear,no'), 'no date column'],
  [
    'spaces before quotes',
    Buffer.from('"Date", "Food"\n"2026-11-05", "pear"'),
    'Row 1 has a quotation mark',
  ],
  ['only a header', Buffer.from('Date,Food'), 'no solid-food rows'],
  ['dates without a year', Buffer.from('Date,Food\n5 Nov,pear'), '“5 Nov” in row 2'],
  [
    'an open quote',
    Buffer.from('Date,Food\n2026-11-05,"pear\n2026-11-06,fig'),
    'Row 2 has a quotation mark',
  ],
])('refuses %s with its cause', async (_, bytes, cause) => {
  await expect(describeImport({ bytes }, {}, NOW)).rejects.toMatchObject({
    fieldErrors: { file: expect.stringContaining(cause) },
  });
});

describe('a reaction that only a note names', () => {
  it.each([
    ['hives after this', 'moderate'],
    ['Threw up an hour later', 'moderate'],
    ['no rash, vomited twice', 'moderate'],
    ['didn’t like it and got red cheeks', 'moderate'],
    ['No rash, hives or swelling', 'none'],
    ['no signs of an allergic reaction', 'none'],
    ['Reaction: none', 'none'],
    ['watch for hives', 'none'],
    ['with red pepper and rashers', 'none'],
  ])('reads %j as %s', async (note, reaction) => {
    const { logs } = await describeCsv(`Date,Food,Notes\n2026-11-05,egg,"${note}"`);

    expect(logs).toMatchObject([{ reaction, note }]);
  });

  it('is found in an app’s export', async () => {
    const csv = readImportFixture('huckleberry').replace('ALLERGIC', 'MEH');

    expect((await describeCsv(csv)).counts).toMatchObject({ reactions: 1 });
  });

  it('leaves a row alone that marks which food caused it', async () => {
    const csv = readImportFixture('nara').replace("At Grandpa's", 'Hives');

    const { logs } = await describeCsv(csv);

    expect(logs.map(({ hasReaction }) => hasReaction)).toEqual([true, false, false]);
  });
});
