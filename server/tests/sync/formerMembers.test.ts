import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/time.js';
import { signIn, type Account } from '../support/accounts.js';
import { createSharedHousehold } from '../support/households.js';
import { buildBaby, buildFoodLog } from '../support/records.js';
import { pullPage, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function getInstant(offsetMs: number) {
  return addMilliseconds(server.clock.now(), offsetMs).toISOString();
}

/** The returned member still names the former household. */
async function createFormerMember(elapsedMs = HOUR_MS) {
  const { owner, member } = await createSharedHousehold(server);
  await owner.api.delete(`/household/members/${member.user.id}`);
  await server.pool.query('UPDATE ended_memberships SET ended_at = $2 WHERE user_id = $1', [
    member.user.id,
    getInstant(-elapsedMs),
  ]);
  return { owner, member };
}

function deliverRecord(
  { api, user }: Account,
  path: string,
  record: object,
  sentAt = getInstant(0),
) {
  const items = [{ baseRevision: null, ...record }];
  return api.put(path, { householdId: user.householdId, sentAt, items });
}

const BEFORE_REMOVAL = getInstant(-2 * HOUR_MS);
const AFTER_REMOVAL = getInstant(-HOUR_MS / 2);

describe.each([
  ['is right', 0],
  ['is a year ahead', 365 * DAY_MS],
  ['is a year behind', -365 * DAY_MS],
])('a delivery from a phone whose clock %s', (_name, offsetMs) => {
  it.each([
    ['stores a log made before the removal', 2 * HOUR_MS, 1],
    ['refuses a log made after the removal', HOUR_MS / 2, 0],
  ])('%s', async (_title, ageMs, expectedCount) => {
    const { owner, member } = await createFormerMember();
    const log = buildFoodLog({ updatedAt: getInstant(offsetMs - ageMs) });

    await deliverRecord(member, '/foodlogs', log, getInstant(offsetMs));

    expect((await pullPage(owner)).foodLogs).toHaveLength(expectedCount);
  });
});

describe('a delivery', () => {
  it('stores a log from a clock that was ahead and has been corrected', async () => {
    const { owner, member } = await createFormerMember();

    await deliverRecord(member, '/foodlogs', buildFoodLog({ updatedAt: getInstant(DAY_MS) }));

    expect((await pullPage(owner)).foodLogs).toHaveLength(1);
  });

  it('stores a new reaction whose latest edit came after the removal', async () => {
    const { owner, member } = await createFormerMember();
    const log = buildFoodLog({ reaction: 'severe', updatedAt: AFTER_REMOVAL });

    await deliverRecord(member, '/foodlogs', log);

    expect((await pullPage(owner)).foodLogs).toMatchObject([{ reaction: 'severe' }]);
  });

  it.each([
    ['can raise', 'severe', 'severe'],
    ['cannot lower', 'mild', 'moderate'],
  ])('%s a reaction by an edit after the removal', async (_title, reaction, expectedReaction) => {
    const { owner, member } = await createFormerMember();
    const log = await storeRecord(owner, '/foodlogs', buildFoodLog({ reaction: 'moderate' }));
    const edit = { reaction, updatedAt: AFTER_REMOVAL, baseRevision: log.revision };

    await deliverRecord(member, '/foodlogs', { ...log, ...edit });

    expect((await pullPage(owner)).foodLogs).toMatchObject([{ reaction: expectedReaction }]);
  });

  it('reveals nothing of the row that it merges with', async () => {
    const { owner, member } = await createFormerMember();
    const log = buildFoodLog({ updatedAt: BEFORE_REMOVAL });
    await storeRecord(owner, '/foodlogs', { ...log, note: 'Private' });

    const response = await deliverRecord(member, '/foodlogs', log);

    expect(response.body).toEqual({ results: [{ status: 'accepted', item: null }] });
  });

  it('cannot delete a log', async () => {
    const { owner, member } = await createFormerMember();
    const log = await storeRecord(owner, '/foodlogs', buildFoodLog({ updatedAt: BEFORE_REMOVAL }));

    await deliverRecord(member, '/foodlogs', { ...log, deleted: true, baseRevision: log.revision });

    expect((await pullPage(owner)).foodLogs).toMatchObject([{ deleted: false }]);
  });

  it('cannot remove a known allergy, although its sender now owns a household', async () => {
    const { owner, member } = await createFormerMember();
    const baby = buildBaby({ id: randomUUID(), updatedAt: BEFORE_REMOVAL });
    const { revision } = await storeRecord(owner, '/babies', {
      ...baby,
      knownAllergenIds: ['milk'],
    });

    const response = await deliverRecord(member, '/babies', { ...baby, baseRevision: revision });

    expect(response.body).toMatchObject({ results: [{ status: 'rejected' }] });
  });

  it('is refused more than 14 days after the removal', async () => {
    const { member } = await createFormerMember(14 * DAY_MS + 1);

    expect(await deliverRecord(member, '/foodlogs', buildFoodLog())).toMatchObject({ status: 409 });
  });

  it('is refused to a user who never was a member', async () => {
    const { member } = await createFormerMember();
    const { api } = await signIn(server);

    const response = await deliverRecord({ ...member, api }, '/foodlogs', buildFoodLog());

    expect(response).toMatchObject({ status: 409 });
  });
});
