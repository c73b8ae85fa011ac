import { afterAll } from 'vitest';
import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { MemoryMailer } from '../../dev/memoryMailer.js';
import { DEV_SETTINGS } from '../../dev/settings.js';
import { createApp } from '../../src/app.js';
import { parseConfig } from '../../src/config.js';
import type { AppDependencies, Clock } from '../../src/dependencies.js';
import { startListener } from '../../src/http/listener.js';
import type { Router } from '../../src/http/router.js';
import { createLogger } from '../../src/logger.js';
import { addMilliseconds } from '../../src/time.js';
import { ApiClient } from './apiClient.js';
import { setUpTestDatabase } from './testDatabase.js';

/** Returns a constant time until a test calls `advance`. */
class TestClock implements Clock {
  #now = new Date('2027-01-09T12:00:00.000Z');

  now(): Date {
    return this.#now;
  }

  advance(milliseconds: number): void {
    this.#now = addMilliseconds(this.#now, milliseconds);
  }
}

export interface TestServer extends AppDependencies {
  mailer: MemoryMailer;
  clock: TestClock;
  app: Router;
  url: string;
  /** A client without a session. */
  api: ApiClient;
  logLines: string[];
}

/** Serves the application on its own database. Call it at the top level of a test file. */
export async function setUpTestServer(
  settings: Record<string, string> = {},
  templateUrl?: string,
): Promise<TestServer> {
  const { databaseUrl, pool } = await setUpTestDatabase(templateUrl);
  const logLines: string[] = [];
  const dependencies = {
    pool,
    mailer: new MemoryMailer(),
    receiptVerifier: fakeReceiptVerifier,
    clock: new TestClock(),
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    config: parseConfig({ ...DEV_SETTINGS, DATABASE_URL: databaseUrl, ...settings }),
  };
  const app = createApp(dependencies);
  const listener = await startListener(app, { host: '127.0.0.1', port: 0 });
  afterAll(() => listener.close());

  const url = `http://127.0.0.1:${listener.port}`;
  return { ...dependencies, app, url, api: new ApiClient(url), logLines };
}
