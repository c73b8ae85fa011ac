import type { Tip } from '@/lib/types';
import { listContent } from '@/services/contentService';
import { pullContent } from '@/sync/contentSync';
import { buildTip } from '@tests/support/factories';
import { respondWithJson, TestNetwork } from '@tests/support/testNetwork';
import { createTestSession } from '@tests/support/testSession';

const NO_CHANGES = { items: [], removedIds: [], cursor: '1' };

async function setUpContentSync() {
  const network = new TestNetwork();
  network.defaultAdapter = respondWithJson(NO_CHANGES);
  const session = await createTestSession({ adapter: network.adapter });

  async function pullTips(changes: { items?: Tip[]; removedIds?: string[]; cursor?: string }) {
    network.intercept('GET /content/tips', respondWithJson({ ...NO_CHANGES, ...changes }));
    await pullContent(session);
    return listContent(session, 'tips');
  }

  return { session, pullTips };
}

describe('pullContent', () => {
  it('distinguishes an empty list from one that was never downloaded', async () => {
    const { session, pullTips } = await setUpContentSync();

    expect(await listContent(session, 'tips')).toBeNull();
    expect(await pullTips({})).toEqual([]);
  });

  it('adds, replaces and removes items, ordered by id', async () => {
    const { pullTips } = await setUpContentSync();
    await pullTips({ items: ['d', 'c', 'b'].map((id) => buildTip({ id, body: 'Old' })) });

    const items = ['c', 'a'].map((id) => buildTip({ id, body: 'New' }));

    expect(await pullTips({ items, removedIds: ['d'], cursor: '2' })).toMatchObject([
      { id: 'a', body: 'New' },
      { id: 'b', body: 'Old' },
      { id: 'c', body: 'New' },
    ]);
  });

  it('keeps the array and reports no change when only the cursor moved', async () => {
    const { session, pullTips } = await setUpContentSync();
    const tips = await pullTips({ items: [buildTip()] });
    const listener = jest.fn();
    session.changes.subscribe(listener);

    expect(await pullTips({ cursor: '2' })).toBe(tips);
    expect(listener).not.toHaveBeenCalledWith('content');
  });
});
