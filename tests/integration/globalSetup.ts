import { startServerProcess, type ServerProcess } from '../support/serverProcess';

declare global {
  var sharedServer: ServerProcess | undefined;
}

/** Test files run in other processes, so they get the server's details from the environment. */
export default async function startSharedServer(): Promise<void> {
  const server = await startServerProcess();
  globalThis.sharedServer = server;
  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_DATABASE_NAME = server.databaseName;
}
