function readVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set: globalSetup.ts has not run`);
  return value;
}

export function getAppUrl(): string {
  return readVariable('E2E_APP_URL');
}

export function getServerUrl(): string {
  return readVariable('E2E_SERVER_URL');
}

export function getDatabaseName(): string {
  return readVariable('E2E_DATABASE_NAME');
}
