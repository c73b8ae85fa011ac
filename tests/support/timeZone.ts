import { runInThisContext } from 'node:vm';

/** Jest gives tests a copy of `process.env`. Only the real one changes Node's time zone. */
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(initialTimeZone));

/** Sets the device's time zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  hostEnvironment.TZ = timeZone;
}
