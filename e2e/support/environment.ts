import type { ServerProcess } from '@tests/support/serverProcess';

/**
 * Selects a time zone whose hour is now 12. Child processes inherit TZ, so nothing runs across
 * midnight. Etc/GMT+N is N hours west of UTC.
 */
export function setNoonTimeZone(): void {
  const westOffsetHours = new Date().getUTCHours() - 12;
  process.env.TZ = `Etc/GMT${westOffsetHours < 0 ? '' : '+'}${westOffsetHours}`;
}

export function setEnvironment(appUrl: string, server: ServerProcess): void {
  process.env.E2E_APP_URL = appUrl;
  process.env.E2E_SERVER_URL = server.url;
  process.env.E2E_DATABASE_NAME = server.databaseName;
}

function requireVariable(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} is not set: globalSetup.ts has not run`);
  return value;
}

export function getAppUrl(): string {
  return requireVariable('E2E_APP_URL', process.env.E2E_APP_URL);
}

export function getServerUrl(): string {
  return requireVariable('E2E_SERVER_URL', process.env.E2E_SERVER_URL);
}

export function getDatabaseName(): string {
  return requireVariable('E2E_DATABASE_NAME', process.env.E2E_DATABASE_NAME);
}
