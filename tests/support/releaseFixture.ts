import { readFile } from 'node:fs/promises';
import path from 'node:path';
import serviceResults from '@tests/fixtures/release-1.0/serviceResults.json';
import { TestDevice } from '@tests/support/testDevice';

const DATABASE_PATH = path.join(__dirname, '../fixtures/release-1.0/phone.sqlite');

/** What the 1.0 services returned on the fixture's database. */
export const RELEASE_RESULTS = serviceResults;

export const RELEASE_DATABASE_NAME = 'spoonlet-9e1384f1-56df-49a1-b156-ec16e3f8cf1e.db';

/** Returns a phone with the 1.0 database and keychain entry, on which the app has not started. */
export async function createReleaseDevice(serverUrl = ''): Promise<TestDevice> {
  const device = new TestDevice(serverUrl, RELEASE_RESULTS.user.email);
  await device.databaseStore.importFile(RELEASE_DATABASE_NAME, await readFile(DATABASE_PATH));
  await device.tokenStore.set(JSON.stringify(RELEASE_RESULTS.credentials));
  return device;
}
