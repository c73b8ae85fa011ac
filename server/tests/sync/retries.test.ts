import { describe, expect, it } from 'vitest';
import type { FoodLog } from '../../src/foodLogs/schemas.js';
import { buildEdit, pushInOrder } from '../support/conflicts.js';
import { createOwner } from '../support/households.js';
import { buildFoodLog } from '../support/records.js';
import { storeRecord } from '../support/sync.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

/** Pushes a reaction whose response the phone never receives. */
async function pushUnansweredReaction() {
  const owner = await createOwner(server);
  const log = await storeRecord(owner, '/foodlogs', buildFoodLog());
  const item = buildEdit(log, { reaction: 'severe', symptoms: ['wheeze'] });
  const row = await pushInOrder<FoodLog>(owner, '/foodlogs', [item]);

  function buildNextItem(changes: Partial<FoodLog>) {
    const next = buildEdit(log, changes);
    const changedFields = [...item.changedFields, ...next.changedFields];
    return { ...item, ...changes, changedFields, edits: [...item.edits, ...next.edits] };
  }

  const pushItems = (...items: FoodLog[]) => pushInOrder(owner, '/foodlogs', items);
  return { item, row, buildNextItem, pushItems };
}

describe('after a lost response', () => {
  it('the same push changes nothing', async () => {
    const { item, row, pushItems } = await pushUnansweredReaction();

    expect(await pushItems(item)).toEqual(row);
  });

  it("the same push does not undo another phone's correction", async () => {
    const { item, row, pushItems } = await pushUnansweredReaction();

    const result = await pushItems(buildEdit(row, { reaction: 'none', symptoms: [] }), item);

    expect(result).toMatchObject({ reaction: 'none', symptoms: [] });
  });

  it('the phone can lower its own reaction', async () => {
    const { buildNextItem, pushItems } = await pushUnansweredReaction();

    const result = await pushItems(buildNextItem({ reaction: 'mild', symptoms: [] }));

    expect(result).toMatchObject({ reaction: 'mild', symptoms: [] });
  });

  it("the phone's next edit still merges with another phone's symptom", async () => {
    const { row, buildNextItem, pushItems } = await pushUnansweredReaction();

    const result = await pushItems(
      buildEdit(row, { symptoms: ['lethargy'] }),
      buildNextItem({ reaction: 'mild', symptoms: [] }),
    );

    expect(result).toMatchObject({ reaction: 'severe', symptoms: ['lethargy'] });
  });
});
