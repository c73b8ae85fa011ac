import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { serializeFoodValues } from '@/domain/logging/recordedValues';
import { renderLogsCsv } from '@/reports/logsCsv';
import { deleteLogs } from '@/services/mealService';
import { listExportRows } from '@/services/reportService';
import type { Session } from '@/services/session';
import { groupBy } from '@/utils/collections';
import { acceptConfirmation } from '@tests/support/confirmations';
import { addDish, logFoods } from '@tests/support/dishes';
import { buildCustomFood, buildFoodLog, NOW } from '@tests/support/factories';
import { importCsv, readImportFixture } from '@tests/support/imports';
import { listLogs } from '@tests/support/mealEdits';
import { createStarterSession } from '@tests/support/starterSession';
import { listStoredRecords } from '@tests/support/storedRecords';
import { setTimeZone } from '@tests/support/timeZone';

const RELEASE_1_COLUMN_COUNT = 19;
const MEAL = { mealId: randomUUID(), eatenAt: '2027-01-05T02:50:00.000Z', utcOffsetMinutes: -210 };
const NOTES = ['=1+1', "'=typed", '1/2', 'a, "b"\r\nc', '好吃'];

async function createHistory() {
  const session = await createStarterSession({
    customFoods: [
      buildCustomFood({ id: 'custom:mash', name: 'Mashed potato', allergenIds: ['milk'] }),
    ],
    foodLogs: [
      buildFoodLog({
        ...MEAL,
        foodId: 'egg',
        liking: 'loved',
        reaction: 'severe',
        symptoms: ['pallor_or_cyanosis', 'single_vomiting'],
        reactionOnsetAt: '2027-01-05T03:15:00.000Z',
        reactionDurationMinutes: 30,
        treatments: ['epinephrine', 'emergency_call'],
        reactionNote: '-scary',
      }),
      buildFoodLog({
        ...MEAL,
        foodId: 'caffeinated-drinks',
        liking: 'refused',
        amount: 'none',
        isRuledOut: true,
      }),
      buildFoodLog({ foodId: 'tomato', symptoms: ['contact_erythema'], recipeId: 'tomato-soup' }),
      buildFoodLog({ foodId: 'custom:mash' }),
      buildFoodLog({
        eatenAt: '2027-01-03T00:00:00.000Z',
        ...serializeFoodValues({ form: null, amount: null, liking: null }, false),
      }),
      ...NOTES.map((note) => buildFoodLog({ note })),
    ],
  });
  const dishId = await addDish(session, 'Breakfast pouch', 'Pear, oats, whey. May contain sesame.');
  await logFoods(session, [dishId], {
    time: { eatenAt: '2027-01-06T08:00:00.000Z', utcOffsetMinutes: 60 },
  });
  return session;
}

async function exportCsv(session: Session) {
  return renderLogsCsv(await listExportRows(session));
}

/** Returns each meal's rows without its id, which differs by baby. */
function listMealTexts(csv: string) {
  const { data } = Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true });
  return [...groupBy(data, (row) => row['Meal ID']).values()]
    .map((rows) => rows.map((row) => JSON.stringify({ ...row, 'Meal ID': '' })).sort())
    .sort();
}

function toRelease1Rows(csv: string) {
  const { data } = Papa.parse<string[]>(csv, { skipEmptyLines: true });
  return data.map((cells) => cells.slice(0, RELEASE_1_COLUMN_COUNT));
}

it('gives an empty baby in another time zone every exported value', async () => {
  const csv = await exportCsv(await createHistory());
  const session = await createStarterSession();
  setTimeZone('Asia/Tokyo');

  expect(await importCsv(session, csv)).toBe(13);

  expect(listMealTexts(await exportCsv(session))).toEqual(listMealTexts(csv));
});

it('gives an empty baby every value of an export of release 1.0', async () => {
  const rows = toRelease1Rows(await exportCsv(await createHistory()));
  const session = await createStarterSession();

  await importCsv(session, Papa.unparse(rows));

  expect(toRelease1Rows(await exportCsv(session)).sort()).toEqual(rows.sort());
});

it('adds nothing to the same baby, not even a log deleted since', async () => {
  const session = await createHistory();
  const csv = await exportCsv(session);
  const eggLogs = (await listLogs(session)).filter((log) => log.foodId === 'egg');
  await deleteLogs(
    session,
    eggLogs.map(({ id }) => id),
    acceptConfirmation,
    NOW,
  );

  expect(await importCsv(session, csv)).toBe(0);
  expect(await importCsv(session, Papa.unparse(toRelease1Rows(csv)))).toBe(0);
});

it('recognizes another app’s file in the export of its import', async () => {
  const [source, target] = [await createStarterSession(), await createStarterSession()];
  await importCsv(source, readImportFixture('huckleberry'));
  await importCsv(target, await exportCsv(source));

  expect(await importCsv(target, readImportFixture('huckleberry'))).toBe(0);
});

it.each([true, false])('keeps isProduct %s of a family’s food', async (isProduct) => {
  const food = buildCustomFood({ isProduct });
  const foodLogs = [buildFoodLog({ foodId: food.id })];
  const csv = await exportCsv(await createStarterSession({ customFoods: [food], foodLogs }));
  const session = await createStarterSession();

  await importCsv(session, csv);

  expect(await listStoredRecords(session, 'customFoods')).toMatchObject([{ isProduct }]);
});
