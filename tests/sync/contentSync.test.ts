import type { Tip } from '@/lib/types';
import { listContent } from '@/services/contentService';
import { pullContent } from '@/sync/contentSync';
import { EMPTY_OVERVIEW } from '@tests/support/accountFixtures';
import { buildTip } from '@tests/support/factories';
import { respondWithError, respondWithJson, TestNetwork } from '@tests/support/testNetwork';
import { createTestSession } from '@tests/support/testSession';
import { countWrittenRows } from '@tests/support/writtenRows';

const NO_CHANGES = { items: [], removedIds: [], cursor: '1' };

async function setUpContentSync() {
  const network = new TestNetwork();
  network.defaultAdapter = respondWithJson(NO_CHANGES);
  const session = await createTestSession({ adapter: network.adapter });

  async function pullTips(changes: { items?: Tip[]; removedIds?: string[]; cursor?: string }) {
    network.intercept('GET /content/tips', respondWithJson({ ...NO_CHANGES, ...changes }));
    await pullContent(session, { ...EMPTY_OVERVIEW.contentCursors, tips: changes.cursor ?? '1' });
    return listContent(session, 'tips');
  }

  return { session, network, pullTips };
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

  it('writes only the changed item and the cursor, and keeps the identity of the others', async () => {
    const { session, pullTips } = await setUpContentSync();
    const tips = await pullTips({ items: ['a', 'b', 'c'].map((id) => buildTip({ id })) });
    const items = [buildTip({ id: 'a' }), buildTip({ id: 'b', body: 'New' })];

    const rowCount = await countWrittenRows(session, () => pullTips({ items, cursor: '2' }));

    const keptTips = (await listContent(session, 'tips'))?.filter((tip) => tips?.includes(tip));
    expect(rowCount).toBe(2);
    expect(keptTips).toMatchObject([{ id: 'a' }, { id: 'c' }]);
  });

  it('requests only the type whose cursor moved', async () => {
    const { network, pullTips } = await setUpContentSync();
    await pullTips({});

    const routes = await network.recordRoutes(() => pullTips({ cursor: '2' }));

    expect(routes).toEqual(['GET /content/tips']);
  });

  it('removes the items that the whole list lacks after its cursor expired', async () => {
    const { network, pullTips } = await setUpContentSync();
    await pullTips({ items: ['a', 'b'].map((id) => buildTip({ id })) });
    network.intercept('GET /content/tips', respondWithError(410, 'cursor_expired'));

    const tips = await pullTips({ items: [buildTip({ id: 'b' })], cursor: '2' });

    expect(tips).toMatchObject([{ id: 'b' }]);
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
