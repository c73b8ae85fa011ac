import { describe, expect, it } from 'vitest';
import {
  generateEmail,
  requestCode,
  type Account,
  type SignInServer,
} from '../support/accounts.js';
import { createOwner } from '../support/households.js';
import { buildFoodLogs } from '../support/records.js';
import { startProductionServer } from '../support/serverProcess.js';
import { setUpSmtpServer } from '../support/smtpServer.js';
import { pullPage, pushRecords, storeRecord } from '../support/sync.js';
import { setUpTestDatabase } from '../support/testDatabase.js';

const { databaseUrl } = await setUpTestDatabase();
const smtp = await setUpSmtpServer();

function startTwoServers(): Promise<[SignInServer, SignInServer]> {
  return Promise.all([
    startProductionServer(databaseUrl, smtp),
    startProductionServer(databaseUrl, smtp),
  ]);
}

/** Returns an account, and eight writers that share its session and alternate between two servers. */
async function createWriters(): Promise<{ owner: Account; writers: Account[] }> {
  const [first, second] = await startTwoServers();
  const owner = await createOwner(first);
  const ownerOnSecond = { ...owner, api: second.api.withHeaders(owner.api.headers) };
  const writers = Array.from({ length: 8 }, (_, index) => (index % 2 ? owner : ownerOnSecond));
  return { owner, writers };
}

async function storeLogsOneByOne(writer: Account, logCount: number): Promise<string[]> {
  const logs = buildFoodLogs(logCount);
  for (const log of logs) await storeRecord(writer, '/foodlogs', log);
  return logs.map((log) => log.id);
}

/** Follows the cursor while `isWriting` holds, and once more afterwards. */
async function collectPulledIds(reader: Account, isWriting: () => boolean): Promise<string[]> {
  const ids: string[] = [];
  let cursor = '0';
  let isLastPull = false;
  while (!isLastPull) {
    isLastPull = !isWriting();
    const page = await pullPage(reader, cursor);
    ids.push(...page.foodLogs.map((log) => log.id));
    cursor = page.cursor;
  }
  return ids;
}

describe('two server processes on one database', () => {
  it('give a reader each row exactly once while 8 writers push', async () => {
    const { owner, writers } = await createWriters();
    let isWriting = true;

    const [idsByWriter, pulledIds] = await Promise.all([
      Promise.all(writers.map((writer) => storeLogsOneByOne(writer, 40))).finally(() => {
        isWriting = false;
      }),
      collectPulledIds(owner, () => isWriting),
    ]);

    expect(pulledIds.sort()).toEqual(idsByWriter.flat().sort());
  });

  it('keep the worst reaction of concurrent batches in opposite orders', async () => {
    const { owner, writers } = await createWriters();
    const logs = buildFoodLogs(40);

    await Promise.all(
      writers.map((writer, writerIndex) => {
        const batch = logs.map((log, logIndex) => ({
          ...log,
          reaction: logIndex % writers.length === writerIndex ? 'severe' : 'none',
        }));
        return pushRecords(writer, '/foodlogs', writerIndex % 2 ? batch : batch.reverse());
      }),
    );

    const { foodLogs } = await pullPage(owner);
    expect(foodLogs.map((log) => log.reaction)).toEqual(new Array(40).fill('severe'));
  });

  it('accept a code once between them', async () => {
    const servers = await startTwoServers();
    const email = generateEmail();
    const code = await requestCode(servers[0], email);

    const responses = await Promise.all(
      servers.map(({ api }) => api.post('/auth/verify', { email, code })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('share the limit of 10 codes per address', async () => {
    const servers = await startTwoServers();
    const email = generateEmail();

    await Promise.all(
      servers.flatMap(({ api }) =>
        Array.from({ length: 8 }, () => api.post('/auth/code', { email })),
      ),
    );

    expect(smtp.inbox.listMails(email)).toHaveLength(10);
  });
});
