import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { serializeAccountRequests } from '../../src/http/accountQueues.js';
import { createRouter } from '../../src/http/router.js';
import type { Account } from '../support/accounts.js';
import { interleaveRequest, WAIT_OPTIONS } from '../support/databaseState.js';
import { createOwner } from '../support/households.js';
import { buildFoodLog } from '../support/records.js';
import { pullPage, requestPull, requestPush, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const { user } = await createOwner(server);

function pushOneLog(account: Account) {
  return requestPush(account, '/foodlogs', [buildFoodLog()]);
}

/** Sends the headers of a 4 MiB push, and none of its body. */
function startUpload({ api }: Account) {
  const headers = { ...api.headers, 'Content-Length': 4 * 1024 * 1024 };
  const upload = request(`${server.url}/foodlogs`, { method: 'PUT', headers });
  upload.on('error', () => undefined).flushHeaders();
  return upload;
}

/** Sends the requests at once, and returns the millisecond at which each handler started. */
async function listStartTimes(requests: { userId: string; durationMs: number }[]) {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const app = createRouter();
  app.use((c, next) => {
    c.set('user', { ...user, id: String(c.req.query('userId')) });
    return next();
  });
  app.get('/', serializeAccountRequests(), async (c) => {
    const startTime = Date.now();
    await new Promise((resolve) => setTimeout(resolve, Number(c.req.query('durationMs'))));
    return c.json(startTime);
  });

  const startTimes = requests.map(async ({ userId, durationMs }) => {
    const response = await app.request(`/?userId=${userId}&durationMs=${durationMs}`);
    return Number(await response.text());
  });
  await vi.runAllTimersAsync();
  return Promise.all(startTimes);
}

describe("an account's requests", () => {
  it.each([
    { rule: 'run one at a time', durationMs: 5, expectedTimes: [0, 5, 10] },
    { rule: 'take half of the time when costly', durationMs: 100, expectedTimes: [0, 200, 400] },
    {
      rule: 'wait for each other a second at most',
      durationMs: 5000,
      expectedTimes: [0, 1000, 2000],
    },
  ])('$rule', async ({ durationMs, expectedTimes }) => {
    const requests = expectedTimes.map(() => ({ userId: 'a', durationMs }));

    expect(await listStartTimes(requests)).toEqual(expectedTimes);
  });

  it("do not delay another account's", async () => {
    const requests = ['a', 'a', 'b'].map((userId) => ({ userId, durationMs: 100 }));

    expect(await listStartTimes(requests)).toEqual([0, 200, 0]);
  });

  it('are refused past 64 in progress, and the others all succeed', async () => {
    const [owner, otherOwner] = [await createOwner(server), await createOwner(server)];
    let pushes: ReturnType<typeof pushOneLog>[] = [];

    const responses = await interleaveRequest(server.pool, owner.user.householdId, {
      sendRequest: () => {
        pushes = Array.from({ length: 65 }, () => pushOneLog(owner));
        return Promise.all(pushes);
      },
      whileBlocked: async () => {
        await Promise.race(pushes);
        await storeRecord(otherOwner, '/foodlogs', buildFoodLog());
      },
    });

    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals).toMatchObject([{ status: 429, body: { code: 'rate_limited' } }]);
    expect(refusals[0]?.headers.get('Retry-After')).toBe('2');
    expect((await pullPage(owner)).foodLogs).toHaveLength(64);
  });

  it('are refused past 16 MiB of uploads, which block no pull, until those end', async () => {
    const owner = await createOwner(server);
    const uploads = Array.from({ length: 5 }, () => startUpload(owner));

    const [refusal] = (await Promise.any(
      uploads.map((upload) => once(upload, 'response')),
    )) as IncomingMessage[];
    const pull = await requestPull(owner);
    for (const upload of uploads) upload.destroy();

    expect([refusal?.statusCode, pull.status]).toEqual([429, 200]);
    await expect.poll(() => pushOneLog(owner), WAIT_OPTIONS).toMatchObject({ status: 200 });
  });
});
