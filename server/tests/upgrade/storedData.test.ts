import pg from 'pg';
import { expect, it } from 'vitest';
import { withPool } from '../../dev/databases.js';
import { applyMigrations } from '../../src/db/migrations.js';
import {
  loadReleaseDump,
  RELEASE_RESPONSES,
  setUpUpgradedServer,
} from '../support/releaseFixture.js';
import { createUnmigratedDatabase } from '../support/testDatabase.js';

const { server } = await setUpUpgradedServer();

async function listDataTables(pool: pg.Pool): Promise<string[]> {
  const { rows } = await pool.query<{ name: string }>(
    `SELECT tablename AS name
     FROM pg_tables
     WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  return rows.map(({ name }) => name);
}

/** Each 1.0 table has its primary key among its first three columns. The search index is omitted. */
async function readTables(pool: pg.Pool, tableNames: string[]): Promise<object> {
  const rowsByTable: Record<string, unknown[]> = {};
  for (const name of tableNames) {
    const result = await pool.query<Record<string, unknown>>(
      `SELECT * FROM ${pg.escapeIdentifier(name)} ORDER BY 1, 2, 3`,
    );
    rowsByTable[name] = result.rows.map(({ search_vector, ...row }) => row);
  }
  return rowsByTable;
}

it('keeps every value of every 1.0 row through the migrations', async () => {
  const databaseUrl = await createUnmigratedDatabase();
  await loadReleaseDump(databaseUrl);

  await withPool(databaseUrl, async (pool) => {
    const tableNames = await listDataTables(pool);
    const expectedRows = await readTables(pool, tableNames);

    await applyMigrations(pool);

    expect(tableNames).toHaveLength(18);
    expect(await readTables(pool, tableNames)).toMatchObject(expectedRows);
  });
});

it.each(['allergen_progress', 'food_states'])(
  'adds the symptoms logged so far to the acknowledgements in %s',
  async (tableName) => {
    const { rows } = await server.pool.query(
      `SELECT acknowledged_reactions AS entries
       FROM ${tableName}
       WHERE acknowledged_reactions <> '[]'`,
    );

    expect(rows).toMatchObject([{ entries: [{ symptoms: ['localized_urticaria'] }] }]);
  },
);

function isContentResponse({ path }: { path: string }): boolean {
  return path.startsWith('/content/');
}

it.each(RELEASE_RESPONSES)('answers GET $path to the $role as 1.0 did', async (expected) => {
  const api = server.api.withHeaders({ Authorization: `Bearer ${expected.token}` });
  // A content cursor is opaque, and follows only the published items of its own type.
  const body = isContentResponse(expected)
    ? { ...(expected.body as object), cursor: expect.any(String) as unknown }
    : expected.body;

  expect(await api.get(expected.path)).toMatchObject({ status: 200, body });
});

it.each(RELEASE_RESPONSES.filter(isContentResponse))(
  'continues from the cursor that 1.0 returned for $path',
  async ({ path, token, body }) => {
    const api = server.api.withHeaders({ Authorization: `Bearer ${token}` });
    const { cursor } = body as { cursor: string };

    const response = await api.get(path.replace('since=0', `since=${cursor}`));

    expect(response).toMatchObject({ status: 200, body: { items: [], removedIds: [] } });
  },
);
