import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { ReceiptVerifier } from './entitlement/receiptVerifier.js';
import type { Mailer } from './mail/mailer.js';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Everything that an entry point passes to the application. */
export interface AppDependencies {
  pool: Pool;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
  clock: Clock;
  logger: Logger;
  config: Config;
}
