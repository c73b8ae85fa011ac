import { createHash } from 'node:crypto';
import { openDatabase } from '@/db/openDatabase';
import { createSqlJsDatabaseStore } from '@tests/support/sqlJsDatabase';

/** SHA-256 of each migration's SQL, in order. Append each release's, and never change an entry. */
const RELEASED_CHECKSUMS = [
  '55fba12dea3d2efe8b8b9a6640f6ea594440d83c891d440178ae6029db2e10a1',
  '9599b61c0befda5b6256a67f964b20efdd534dc50f9e95e7ba9965248992c84f',
  '28591d72ff0542e75c043d357f7153ca54b0f7bb0ff28f10d39a903f5a0d2bc6',
  '7989e45724c434e012b4a57ca9b08c69c487073c57b7ce2a0ed600e52c2f82bd',
  '4a4ecbe52f686b84215440f8b542f815885ee757f3a43ea3998535a511aad43e',
  '4df9d2e1f31502be3a4afeade22fff0c73efe401ad8fcc526e4e3c52b859f281',
  'f9cc609b7123a4536989ba0852cbdbdd888cfabef1ae982e1b72c5659b995a1d',
  'c13b7573260b17ed2d2a22cd1a350237e8d496b2e491661dc3a215f5f258db0d',
  'a417bb9d8260af6cdedc52fb5a4e1524a6f6356cd1c009380d540af9ec13ccd0',
  'aa265676b45e9d85f051553ca6056dec44ed64651e4c5c94448875dcd207c04f',
  'beb0f8806b50260e85b5125783fd0ad7628dad578319701bb697e9b712856dd8',
  '251fa26b791279b9f935f875cfa1d895b0eaa16eab03b13c21989e3a3aad0c2d',
  '203602ac2ace9da706ab39e0924d6d8dd92e143b21f3a4553bc677974303a3f1',
];

async function listExecutedMigrations(): Promise<string[]> {
  const store = createSqlJsDatabaseStore();
  const connection = await store.open('empty.db');
  const executeSql = jest.spyOn(connection, 'execAsync');
  await openDatabase({ ...store, open: async () => connection }, 'user');
  return executeSql.mock.calls.map(([sql]) => sql).filter((sql) => !sql.startsWith('PRAGMA'));
}

it('runs the released migrations first, unchanged and in their order', async () => {
  const migrations = await listExecutedMigrations();

  const checksums = migrations.map((sql) => createHash('sha256').update(sql).digest('hex'));
  expect(checksums.slice(0, RELEASED_CHECKSUMS.length)).toEqual(RELEASED_CHECKSUMS);
});
