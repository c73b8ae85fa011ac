import { describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createOwner } from '../support/households.js';
import { spawnEntry } from '../support/serverProcess.js';
import { pullPage, requestPull } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function runCommand(name: string, databaseUrl: string): Promise<string> {
  const entry = spawnEntry(`src/commands/${name}.ts`, { DATABASE_URL: databaseUrl });
  expect(await entry.exitCode, entry.getOutput()).toBe(0);
  return entry.getOutput();
}

describe('the migrate command', () => {
  it('applies each migration once when two deployments run it at the same time', async () => {
    const databaseUrl = await createTemporaryDatabase();
    onTestFinished(() => dropDatabase(databaseUrl));

    const outputs = await Promise.all([
      runCommand('migrate', databaseUrl),
      runCommand('migrate', databaseUrl),
    ]);

    expect(outputs.sort()).toEqual([
      expect.stringMatching(/^Applied 0001_accounts, /),
      'No pending migrations.\n',
    ]);
  });
});

describe('the cursors:expire command', () => {
  it("expires a running server's cursors", async () => {
    const owner = await createOwner(server);
    const { cursor } = await pullPage(owner);

    await runCommand('expireCursors', server.config.databaseUrl);

    expect(await requestPull(owner, cursor)).toMatchObject({ status: 410 });
  });
});
