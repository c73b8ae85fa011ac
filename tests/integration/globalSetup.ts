import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { startSmallServer } from './smallServer';

declare global {
  var sharedServers: ServerProcess[];
}

/** Test files run in other processes, so they get the servers' details from the environment. */
export default async function startSharedServers(): Promise<void> {
  const server = await startSmallServer();
  const starterServer = await startServerProcess().catch(async (error: unknown) => {
    await server.stop();
    throw error;
  });
  globalThis.sharedServers = [server, starterServer];
  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_DATABASE_NAME = server.databaseName;
  process.env.TEST_STARTER_SERVER_URL = starterServer.url;
}
