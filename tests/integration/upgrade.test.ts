import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { listBabies } from '@/services/babyService';
import { findContentItem } from '@/services/contentService';
import { getSubscription } from '@/services/entitlementService';
import { listFavoriteRecipeIds } from '@/services/favoriteService';
import { listFlaggedRecords } from '@/services/flaggedRecordService';
import { listQuestions } from '@/services/questionService';
import { getSyncStatus } from '@/services/syncStatusService';
import { NOW } from '@tests/support/factories';
import { executeSql } from '@tests/support/postgres';
import { createReleaseDevice, RELEASE_RESULTS } from '@tests/support/releaseFixture';
import {
  SERVER_DIRECTORY,
  startServerProcess,
  STARTUP_TIMEOUT_MS,
  type ServerProcess,
} from '@tests/support/serverProcess';
import { listStoredRecords } from '@tests/support/storedRecords';
import { TestDevice } from '@tests/support/testDevice';

const DUMP_PATH = path.join(SERVER_DIRECTORY, 'tests/fixtures/release-1.0/dump.sql');

let server: ServerProcess;
let upgradedDevice: TestDevice;
/** Signs in after the upgraded device has synced, so it holds what the server has. */
let newDevice: TestDevice;

async function findServerLog(idSuffix: string) {
  const logs = await listStoredRecords(newDevice.session, 'foodLogs');
  return logs.find(({ id }) => id.endsWith(idSuffix));
}

beforeAll(async () => {
  server = await startServerProcess({ dump: await readFile(DUMP_PATH, 'utf8') });
  await executeSql(server.databaseName, "UPDATE sessions SET expires_at = now() + '1 day'");
  upgradedDevice = await createReleaseDevice(server.url);
  await upgradedDevice.restart();
  await upgradedDevice.sync('full');
  newDevice = await new TestDevice(server.url, upgradedDevice.email).signIn();
  await newDevice.sync('personal');
}, STARTUP_TIMEOUT_MS);

afterAll(() => server.stop());

describe('the first sync of a 1.0 phone with a 1.0 server, both upgraded', () => {
  it('leaves nothing pending', async () => {
    expect(await getSyncStatus(upgradedDevice.session)).toMatchObject({ pendingCount: 0 });
  });

  it('keeps the flagged records', async () => {
    expect(await listFlaggedRecords(upgradedDevice.session)).toMatchObject(
      RELEASE_RESULTS.flaggedRecords,
    );
  });

  it.each([
    ['babies', { name: 'Noé', diet: 'vegetarian' }],
    ['customFoods', { name: 'Halva', allergenIds: ['sesame'] }],
    ['foodLogs', { foodId: 'custom:halva', babyId: '00000000-0000-4000-8000-0000000000c4' }],
    ['foodLogs', { foodId: 'peanut-butter', symptoms: ['single_vomiting'] }],
    ['foodLogs', { foodId: 'banana', reaction: 'moderate', note: 'Logged offline' }],
    ['foodStates', { foodId: 'peanut-butter', isAvoided: true }],
    ['progress', { allergenId: 'peanut', state: 'avoid' }],
  ] as const)('sends the queued %s record %j', async (type, fields) => {
    expect(await listStoredRecords(newDevice.session, type)).toContainEqual(
      expect.objectContaining(fields),
    );
  });

  it('sends the queued deletion', async () => {
    expect(await findServerLog('d7')).toMatchObject({ deleted: true });
  });

  it('keeps both caregivers’ entries in a baby that both edited', async () => {
    const [baby] = await listBabies(upgradedDevice.session);

    expect(baby).toMatchObject({
      feedingStyle: 'blw',
      dueDate: '2026-06-25',
      eczemaSeverity: 'severe',
      knownAllergenIds: expect.arrayContaining(['fish', 'sesame']),
    });
  });

  it('keeps both caregivers’ entries in a log that both edited', async () => {
    expect(await findServerLog('d4')).toMatchObject({
      amount: 'lots',
      reaction: 'mild',
      symptoms: ['pruritic_rash'],
      reactionOnsetAt: '2027-01-06T14:00:00.000Z',
      note: 'Rash on her neck',
    });
  });

  it('sends the added and the removed favorite', async () => {
    expect((await listFavoriteRecipeIds(newDevice.session)).sort()).toEqual([
      'first-peanut-with-banana',
      'poached-pear-puree',
    ]);
  });

  it('sends the queued question', async () => {
    expect(await listQuestions(newDevice.session)).toContainEqual(
      expect.objectContaining({ text: 'She vomited after peanut. What now?', status: 'waiting' }),
    );
  });

  it('sends the queued account update', () => {
    expect(newDevice.session.user.tipNotifications).toBe(true);
  });

  it('sends the queued receipt', async () => {
    expect(await getSubscription(newDevice.session, NOW)).toMatchObject({
      expiresAt: '2099-01-01T00:00:00.000Z',
    });
  });

  it('downloads the content that seeding added', async () => {
    expect(await findContentItem(upgradedDevice.session, 'foods', 'honey')).toMatchObject({
      minAgeMonths: 12,
    });
  });
});
