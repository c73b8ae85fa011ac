import { describe, expect, it, vi } from 'vitest';
import { interleaveRequest, WAIT_OPTIONS } from '../support/databaseState.js';
import { createOwner } from '../support/households.js';
import { buildFoodLog } from '../support/records.js';
import {
  buildProductionSettings,
  spawnEntry,
  startProductionServer,
} from '../support/serverProcess.js';
import { setUpSmtpServer } from '../support/smtpServer.js';
import { requestPush } from '../support/sync.js';
import { createUnmigratedDatabase, setUpTestDatabase } from '../support/testDatabase.js';

const SETTINGS = { WORKER_COUNT: '2' };

const { databaseUrl, pool } = await setUpTestDatabase();
const smtp = await setUpSmtpServer();

/** Waits for `lineCount` log lines with `message`, and returns the ids of their processes. */
function waitForLogLines(getOutput: () => string, message: string, lineCount: number) {
  return vi.waitUntil(() => {
    const matches = [...getOutput().matchAll(new RegExp(`"pid":(\\d+).*"msg":"${message}"`, 'g'))];
    return matches.length === lineCount && matches.map(([, pid]) => Number(pid));
  }, WAIT_OPTIONS);
}

// A test starts up to four processes in sequence.
describe('a server with two workers', { timeout: 120_000 }, () => {
  it('replaces a worker that crashes', async () => {
    const { api, getOutput } = await startProductionServer(databaseUrl, smtp, SETTINGS);
    const pids = await waitForLogLines(getOutput, 'Listening', 2);

    process.kill(Math.min(...pids), 'SIGKILL');

    expect(new Set(await waitForLogLines(getOutput, 'Listening', 3)).size).toBe(3);
    expect(await api.get('/readyz')).toMatchObject({ status: 200 });
  });

  it('finishes a request and exits with 0 when every process gets SIGTERM', async () => {
    const server = await startProductionServer(databaseUrl, smtp, SETTINGS);
    await waitForLogLines(server.getOutput, 'Listening', 2);
    const owner = await createOwner(server);

    const response = await interleaveRequest(pool, owner.user.householdId, {
      sendRequest: () => requestPush(owner, '/foodlogs', [buildFoodLog()]),
      whileBlocked: async () => {
        for (const pid of await waitForLogLines(server.getOutput, 'Listening', 2)) {
          process.kill(pid, 'SIGTERM');
        }
        await waitForLogLines(server.getOutput, 'Draining connections', 2);
        server.child.kill('SIGTERM');
      },
    });

    expect(response.body).toMatchObject({ results: [{ status: 'accepted' }] });
    expect(await server.exitCode).toBe(0);
  });

  it('passes SIGTERM on to its workers', async () => {
    const server = await startProductionServer(databaseUrl, smtp, SETTINGS);
    await waitForLogLines(server.getOutput, 'Listening', 2);

    server.child.kill('SIGTERM');

    expect(await server.exitCode).toBe(0);
    expect(server.getOutput().match(/Draining connections/g)).toHaveLength(2);
  });

  it('exits with one line when it cannot start', async () => {
    const settings = buildProductionSettings(await createUnmigratedDatabase(), smtp.url);

    const entry = spawnEntry('src/main.ts', { ...settings, ...SETTINGS });

    expect(await entry.exitCode).toBe(1);
    expect(entry.getOutput()).toMatch(/^Pending migrations: .* Run npm run migrate\.\n$/);
  });
});
