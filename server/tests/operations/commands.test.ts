import { describe, expect, it } from 'vitest';
import { withPool } from '../../dev/databases.js';
import { applyMigrations } from '../../src/db/migrations.js';
import { findStaffMember } from '../../src/staff/queries.js';
import { createOwner } from '../support/households.js';
import { loadReleaseDump } from '../support/releaseFixture.js';
import { spawnEntry } from '../support/serverProcess.js';
import { pullPage, requestPull } from '../support/sync.js';
import { createUnmigratedDatabase } from '../support/testDatabase.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

async function runCommand(
  name: string,
  databaseUrl: string,
  commandArguments: string[] = [],
): Promise<{ exitCode: number | null; output: string }> {
  const settings = { DATABASE_URL: databaseUrl };
  const entry = spawnEntry(`src/commands/${name}.ts`, settings, commandArguments);
  return { exitCode: await entry.exitCode, output: entry.getOutput() };
}

describe('the migrate command', () => {
  it('applies each migration once when two deployments run it at the same time', async () => {
    const databaseUrl = await createUnmigratedDatabase();

    const results = await Promise.all([
      runCommand('migrate', databaseUrl),
      runCommand('migrate', databaseUrl),
    ]);

    expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
    expect(results.map((result) => result.output).sort()).toEqual([
      expect.stringMatching(/^Applied 0001_accounts, /),
      'No pending migrations.\n',
    ]);
  });
});

describe('the seed command', () => {
  it('exits with one line that names the migrate command while migrations are pending', async () => {
    const { exitCode, output } = await runCommand('seed', await createUnmigratedDatabase());

    expect(exitCode).toBe(1);
    expect(output).toMatch(/^Pending migrations: 0001_accounts, .+ Run npm run migrate\.\n$/);
  });

  it('prints each item that keeps an editor’s version', async () => {
    const databaseUrl = await createUnmigratedDatabase();
    await loadReleaseDump(databaseUrl);
    await withPool(databaseUrl, applyMigrations);

    const { output } = await runCommand('seed', databaseUrl);

    expect(output).toContain(
      "Kept an editor's version of /admin/recipes/poached-pear-puree, which differs in: title",
    );
  });
});

describe('the staff:add command', () => {
  it('adds a member under the normalized address', async () => {
    const result = await runCommand('addStaff', server.config.databaseUrl, ['SAM@example.com']);

    expect(result).toMatchObject({ exitCode: 0 });
    expect(await findStaffMember(server.pool, 'sam@example.com')).not.toBeNull();
  });

  it('fails on an invalid address, and names it', async () => {
    const { exitCode, output } = await runCommand('addStaff', server.config.databaseUrl, ['sam']);

    expect(exitCode).toBe(1);
    expect(output).toContain('received "sam"');
  });
});

describe('the cursors:expire command', () => {
  it("expires a running server's cursors", async () => {
    const owner = await createOwner(server);
    const { cursor } = await pullPage(owner);

    const result = await runCommand('expireCursors', server.config.databaseUrl);

    expect(result).toMatchObject({ exitCode: 0 });
    expect(await requestPull(owner, cursor)).toMatchObject({ status: 410 });
  });
});
