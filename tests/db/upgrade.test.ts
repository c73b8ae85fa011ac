import type { ContentType } from '@/db/contentCache';
import type { Queryable } from '@/db/database';
import type { RecordType } from '@/db/recordTypes';
import { listBabies } from '@/services/babyService';
import { listContent } from '@/services/contentService';
import { getDiaryWeek } from '@/services/diaryService';
import { getSubscription } from '@/services/entitlementService';
import { listFavoriteRecipeIds } from '@/services/favoriteService';
import { listFlaggedRecords } from '@/services/flaggedRecordService';
import { getFoodDetail } from '@/services/foodService';
import { getHealthInfo } from '@/services/healthInfoService';
import { listMembers } from '@/services/householdService';
import { getPreference } from '@/services/preferenceService';
import { listQuestions } from '@/services/questionService';
import { getRecipeDetail } from '@/services/recipeService';
import type { Session } from '@/services/session';
import { getSyncStatus } from '@/services/syncStatusService';
import { BABY_ID, NOW, TODAY } from '@tests/support/factories';
import {
  createReleaseDevice,
  RELEASE_DATABASE_NAME,
  RELEASE_RESULTS as expected,
} from '@tests/support/releaseFixture';
import { listStoredRecords } from '@tests/support/storedRecords';

const JSON_COLUMNS = ['data', 'server_row', 'error', 'result'];

function parseRow(row: object) {
  return Object.fromEntries(
    Object.entries(row).map(([name, value]) => [
      name,
      JSON_COLUMNS.includes(name) ? JSON.parse(value) : value,
    ]),
  );
}

/** A migration may reset the cursor, to download the fields that 1.0 skipped. */
async function readTable(database: Queryable, tableName: string) {
  const rows = await database.getAllAsync<object>(`SELECT * FROM ${tableName} ORDER BY 1`, []);
  return rows.map(parseRow).filter((row) => row.key !== 'changesCursor');
}

it.each([
  'babies',
  'custom_foods',
  'food_logs',
  'food_states',
  'allergen_progress',
  'outbox',
  'account_state',
  'server_cache',
  'health_info',
  'preferences',
  'favorites',
  'questions',
  'receipts',
])('keeps every value of the 1.0 table %s through the migrations', async (tableName) => {
  const device = await createReleaseDevice();
  const releaseDatabase = await device.databaseStore.open(RELEASE_DATABASE_NAME);
  const expectedRows = await readTable(releaseDatabase, tableName);

  await device.restart();

  // A key that a migration adds to a key-value table is an added field.
  const releaseKeys = expectedRows.map((row) => row.key);
  const rows = await readTable(device.session.database, tableName);
  expect(expectedRows).not.toEqual([]);
  expect(rows.filter((row) => releaseKeys.includes(row.key))).toMatchObject(expectedRows);
});

it('keeps every item and cursor of the 1.0 content lists through the migrations', async () => {
  const device = await createReleaseDevice();
  const releaseDatabase = await device.databaseStore.open(RELEASE_DATABASE_NAME);
  const expectedLists = await readTable(releaseDatabase, 'content_lists');

  await device.restart();

  expect(expectedLists).toHaveLength(5);
  for (const { key, data } of expectedLists) {
    expect(await listContent(device.session, key)).toMatchObject(data.items);
    expect(await device.session.content.getCursors()).toHaveProperty(key, data.cursor);
  }
});

it('starts signed in on a 1.0 phone', async () => {
  const device = await createReleaseDevice();

  expect(await device.getSettledState()).toMatchObject({
    status: 'signedIn',
    session: { user: expected.user },
  });
});

describe('the services on a 1.0 phone', () => {
  let session: Session;

  beforeAll(async () => {
    const device = await createReleaseDevice();
    device.network.setOnline(false);
    await device.restart();
    session = device.session;
  });

  it.each(Object.entries(expected.records))('return the stored %s', async (type, records) => {
    expect(await listStoredRecords(session, type as RecordType)).toMatchObject(records);
  });

  it.each(['foodStates', 'progress'] as const)(
    'return %s whose acknowledgements cover the symptoms logged so far',
    async (type) => {
      const records = await listStoredRecords(session, type);

      expect(records.flatMap((record) => record.acknowledgedReactions)).toMatchObject([
        { reaction: 'mild', symptoms: ['localized_urticaria'] },
      ]);
    },
  );

  it.each(Object.entries(expected.content))('return the cached %s', async (type, items) => {
    expect(await listContent(session, type as ContentType)).toMatchObject(items);
  });

  it.each(['activeBabyId', 'tipTime', 'skippedSuggestions'] as const)(
    'return the preference %s',
    async (key) => {
      expect(await getPreference(session, key)).toEqual(expected.preferences[key]);
    },
  );

  it.each([
    ['babies', () => listBabies(session)],
    ['flaggedRecords', () => listFlaggedRecords(session)],
    ['syncStatus', () => getSyncStatus(session)],
    ['favoriteRecipeIds', () => listFavoriteRecipeIds(session)],
    ['questions', () => listQuestions(session)],
    ['members', () => listMembers(session)],
    ['subscription', () => getSubscription(session, NOW)],
    ['healthInfo', () => getHealthInfo(session, 'Z91.010')],
  ] as const)('return the same %s', async (name, loadResult) => {
    expect(await loadResult()).toMatchObject(expected[name]);
  });

  it('list each log in the diary on its local date', async () => {
    const { days } = await getDiaryWeek(session, BABY_ID, '2027-01-03');

    const foodIdsByDay = days.map((day) =>
      day.meals.flatMap((meal) => meal.entries.map(({ log }) => log.foodId)).sort(),
    );
    expect(foodIdsByDay).toEqual([
      [],
      ['banana'],
      ['avocado', 'egg'],
      ['yogurt'],
      ['custom:injera'],
      ['banana', 'peanut-butter', 'pear'],
      [],
    ]);
  });

  it.each(expected.content.foods)('open the cached food $name', async ({ id }) => {
    expect(await getFoodDetail(session, BABY_ID, id, TODAY)).not.toBeNull();
  });

  it.each(expected.content.recipes)('open the cached recipe $title', async ({ id }) => {
    expect(await getRecipeDetail(session, BABY_ID, id, NOW)).not.toBeNull();
  });
});
