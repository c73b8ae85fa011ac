import { startServerProcess } from '@tests/support/serverProcess';
import { setEnvironment, setNoonTimeZone } from './environment';
import { exportPreview, ROOT_DIRECTORY, servePreview } from './previewServer';

function startPreviewServer(): Promise<string> {
  exportPreview(ROOT_DIRECTORY);
  return servePreview(ROOT_DIRECTORY);
}

/** E2E_APP_URL names a running preview, such as that of `npm run dev`, and skips the export. */
export default async function setUpServers(): Promise<() => Promise<void>> {
  setNoonTimeZone();
  const appUrl = process.env.E2E_APP_URL || (await startPreviewServer());
  const server = await startServerProcess();
  setEnvironment(appUrl, server);
  return server.stop;
}
