import { expect, it } from 'vitest';
import { buildEdit, pushInOrder } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import { buildFoodLog } from '../support/records.js';
import { storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function buildTimeEdit(eatenHour: string, editedHour: string) {
  return {
    eatenAt: `2027-01-03T${eatenHour}:00:00.000Z`,
    utcOffsetMinutes: 120,
    updatedAt: `2027-01-06T${editedHour}:00:00.000Z`,
  };
}

it('does not let a time that lost a merge block the next correction through its equal offset', async () => {
  const owner = await createOwner(server);
  const firstRow = await storeRecord(owner, '/foodlogs', buildFoodLog());
  const secondRow = await pushInOrder(owner, '/foodlogs', [
    buildEdit(firstRow, buildTimeEdit('08', '20')),
  ]);

  const row = await pushInOrder(owner, '/foodlogs', [
    buildEdit(firstRow, buildTimeEdit('09', '10')),
    buildEdit(secondRow, buildTimeEdit('10', '11')),
  ]);

  expect(row.eatenAt).toBe('2027-01-03T10:00:00.000Z');
});
