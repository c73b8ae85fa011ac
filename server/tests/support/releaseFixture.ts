import { readFile } from 'node:fs/promises';
import { afterAll } from 'vitest';
import { createTemporaryDatabase, dropDatabase, withPool } from '../../dev/databases.js';
import { applyMigrations } from '../../src/db/migrations.js';
import responses from '../fixtures/release-1.0/responses.json' with { type: 'json' };
import type { ApiClient } from './apiClient.js';
import { setUpTestServer, type TestServer } from './testServer.js';

/** What the 1.0 server answered on the dumped database. */
export const RELEASE_RESPONSES = responses;

export const RELEASE_HOUSEHOLD_ID = '53c64f9c-e03b-4987-b826-0908dff11249';
const OWNER_TOKEN = 'sdUKg9mpFwyyOQBwbQFGvdTGtVDPZnTCBGqKTeZq1A0';

/** The dump clears `search_path`, so it runs on a connection of its own. */
export async function loadReleaseDump(databaseUrl: string): Promise<void> {
  const dump = await readFile(new URL('../fixtures/release-1.0/dump.sql', import.meta.url), 'utf8');
  await withPool(databaseUrl, (pool) => pool.query(dump));
}

/** Serves the migrated, unseeded 1.0 database. Call it at the top level of a test file. */
export async function setUpUpgradedServer(): Promise<{ server: TestServer; ownerApi: ApiClient }> {
  const templateUrl = await createTemporaryDatabase();
  afterAll(() => dropDatabase(templateUrl));
  await loadReleaseDump(templateUrl);
  await withPool(templateUrl, applyMigrations);

  const server = await setUpTestServer({}, templateUrl);
  return { server, ownerApi: server.api.withHeaders({ Authorization: `Bearer ${OWNER_TOKEN}` }) };
}
