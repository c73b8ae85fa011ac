import { act } from '@testing-library/react-native';
import type { AxiosAdapter } from 'axios';
import type { RecordChanges } from '@/db/recordTypes';
import { ONLINE_ROUTES } from '@tests/support/accountFixtures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { respondWithJson } from '@tests/support/testNetwork';

const SYNC_INTERVAL_MS = 30_000;

/** Renders a synced phone. Its server accepts each pushed log and repeats it in the next pull. */
export async function renderOnlineApp(path: string, options: AppOptions = {}) {
  let revision = 1;
  let unpulledRows: Record<string, object[]> = {};

  function storeOnServer(type: string, records: object[]) {
    const rows = records.map((record) => ({ ...record, revision: ++revision }));
    unpulledRows[type] = [...(unpulledRows[type] ?? []), ...rows];
    return rows;
  }

  const acceptLogs: AxiosAdapter = (config) => {
    const items: Record<string, unknown>[] = JSON.parse(config.data).items;
    const logs = items.map(({ baseRevision, changedFields, edits, ...log }) => log);
    const results = storeOnServer('foodLogs', logs).map((item) => ({ status: 'accepted', item }));
    return respondWithJson({ results })(config);
  };

  const sendChanges: AxiosAdapter = (config) => {
    const page = { ...unpulledRows, members: null, cursor: String(revision), hasMore: false };
    unpulledRows = {};
    return respondWithJson({ ...page, invitationIds: [] })(config);
  };

  const routes: Record<string, AxiosAdapter> = {
    ...ONLINE_ROUTES,
    'PUT /foodlogs': acceptLogs,
    'GET /changes': sendChanges,
    ...options.routes,
  };
  await renderApp(path, {
    ...options,
    routes,
    async prepareSession(session) {
      await options.prepareSession?.(session);
      await session.database.runAsync('DELETE FROM outbox', []);
    },
  });

  return {
    routes,
    /** Saves `changes` as another phone would, and waits for the periodic sync. */
    async pullPartnerChanges(changes: RecordChanges) {
      for (const [type, records] of Object.entries(changes)) storeOnServer(type, records);
      await act(() => jest.advanceTimersByTimeAsync(SYNC_INTERVAL_MS));
    },
  };
}
