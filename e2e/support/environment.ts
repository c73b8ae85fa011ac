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
