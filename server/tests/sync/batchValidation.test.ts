import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOwner } from '../support/households.js';
import {
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodLogs,
  LATER_INSTANT,
} from '../support/records.js';
import { pullPage, pushRecords, requestPush, storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

describe('an invalid item', () => {
  it.each([
    { problem: 'a NUL character', field: 'note', value: 'a\0b' },
    { problem: 'a lone surrogate', field: 'note', value: 'a\ud83e' },
    { problem: '501 characters', field: 'note', value: 'a'.repeat(501) },
    { problem: 'year 0000', field: 'eatenAt', value: '0000-01-01T00:00:00.000Z' },
    { problem: 'February 30', field: 'eatenAt', value: '2027-02-30T00:00:00.000Z' },
    { problem: 'a smallint overflow', field: 'utcOffsetMinutes', value: 40_000 },
    { problem: 'a fraction', field: 'baseRevision', value: 1.5 },
  ])('with $problem in $field is rejected alone', async ({ field, value }) => {
    const owner = await createOwner(server);
    const logs = [buildFoodLog(), { ...buildFoodLog(), [field]: value }, buildFoodLog()];

    const results = await pushRecords(owner, '/foodlogs', logs);

    expect(results.map((result) => result.status)).toEqual(['accepted', 'rejected', 'accepted']);
    expect(results[1]?.error?.fieldErrors).toHaveProperty(field);
  });

  it('has an error that names the field and the value', async () => {
    const owner = await createOwner(server);

    const [result] = await pushRecords(owner, '/babies', [buildBaby({ birthDate: '0000-06-20' })]);

    expect(result?.error?.message).toBe('birthDate is "0000-06-20" (Invalid year: 0000)');
  });

  it('has a result with the stored row, which the device can restore', async () => {
    const owner = await createOwner(server);
    const stored = await storeRecord(owner, '/foodlogs', buildFoodLog());

    const results = await pushRecords(owner, '/foodlogs', [{ ...stored, liking: 'adored' }]);

    expect(results).toMatchObject([{ status: 'rejected', item: stored }]);
  });

  it.each(['banana', 'custom:'])('includes a custom food with the id "%s"', async (id) => {
    const owner = await createOwner(server);

    const results = await pushRecords(owner, '/customfoods', [buildCustomFood({ id })]);

    expect(results).toMatchObject([{ status: 'rejected', item: null }]);
  });

  it('includes a log of an unknown baby', async () => {
    const owner = await createOwner(server);
    const logs = [buildFoodLog({ babyId: randomUUID() }), buildFoodLog()];

    const results = await pushRecords(owner, '/foodlogs', logs);

    expect(results).toMatchObject([{ error: { code: 'baby_not_found' } }, { status: 'accepted' }]);
  });
});

describe('a batch', () => {
  it('merges a repeated id, also when its case differs', async () => {
    const owner = await createOwner(server);
    const log = buildFoodLog({ reaction: 'severe' });
    const repeat = {
      ...log,
      id: log.id.toUpperCase(),
      reaction: 'none',
      note: 'Second',
      updatedAt: LATER_INSTANT,
    };

    const results = await pushRecords(owner, '/foodlogs', [log, repeat]);

    expect(results.map((result) => result.status)).toEqual(['accepted', 'merged']);
    expect(await pullPage(owner)).toMatchObject({
      foodLogs: [{ id: log.id, reaction: 'severe', note: 'Second' }],
    });
  });

  it('normalizes instants', async () => {
    const owner = await createOwner(server);
    const log = buildFoodLog({ eatenAt: '2027-01-04T12:00:00Z' });

    const stored = await storeRecord(owner, '/foodlogs', log);

    expect(stored.eatenAt).toBe('2027-01-04T12:00:00.000Z');
  });

  it('can hold 500 items whose text has the longest JSON encoding', async () => {
    const owner = await createOwner(server);
    const logs = buildFoodLogs(500, {
      note: '\x01'.repeat(500),
      foodId: '\x01'.repeat(300),
      recipeId: '\x01'.repeat(80),
    });

    const results = await pushRecords(owner, '/foodlogs', logs);

    expect(results.map((result) => result.item?.id)).toEqual(logs.map((log) => log.id));
  });

  it('is rejected with 501 items', async () => {
    const owner = await createOwner(server);

    const response = await requestPush(owner, '/foodlogs', buildFoodLogs(501));

    expect(response).toMatchObject({
      status: 400,
      body: {
        message: 'items is an array of length 501 (Too big: expected array to have <=500 items)',
      },
    });
  });
});
