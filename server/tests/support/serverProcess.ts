import { spawn, type ChildProcess } from 'node:child_process';
import { onTestFinished, vi } from 'vitest';
import type { SignInServer } from './accounts.js';
import { ApiClient } from './apiClient.js';
import { WAIT_OPTIONS } from './databaseState.js';
import type { TestSmtpServer } from './smtpServer.js';

interface EntryProcess {
  child: ChildProcess;
  exitCode: Promise<number | null>;
  /** Returns stdout and stderr so far. */
  getOutput: () => string;
}

/** Runs an entry point with only `settings` in its environment, until the current test finishes. */
export function spawnEntry(
  entryPath: string,
  settings: Record<string, string>,
  commandArguments: string[] = [],
): EntryProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath, ...commandArguments], {
    cwd: new URL('../..', import.meta.url),
    env: settings,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => (output += chunk));
  }
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, exitCode, getOutput: () => output };
}

/** Waits until the output matches `portPattern`, and returns a client for the port it captures. */
export async function connectToEntry(entry: EntryProcess, portPattern: RegExp): Promise<ApiClient> {
  const port = await vi.waitUntil(() => {
    if (entry.child.exitCode !== null) throw new Error(`The server exited: ${entry.getOutput()}`);
    return entry.getOutput().match(portPattern)?.[1];
  }, WAIT_OPTIONS);
  return new ApiClient(`http://127.0.0.1:${port}`);
}

export function buildProductionSettings(
  databaseUrl: string,
  smtpUrl: string,
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Spoonlet <hello@example.com>',
    PUBLIC_URL: 'https://api.example.com',
    PORT: '0',
  };
}

export async function startProductionServer(
  databaseUrl: string,
  smtp: TestSmtpServer,
  settings: Record<string, string> = {},
): Promise<EntryProcess & SignInServer> {
  const entry = spawnEntry('src/main.ts', {
    ...buildProductionSettings(databaseUrl, smtp.url),
    ...settings,
  });
  return { ...entry, api: await connectToEntry(entry, /"port":(\d+),/), mailer: smtp.inbox };
}
