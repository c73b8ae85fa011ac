import type { Context, MiddlewareHandler } from 'hono';
import { ApiError } from '../http/errors.js';
import type { AppEnv } from '../http/router.js';

const EPOCH_HEADER = 'Spoonlet-Epoch';

/** Returns null for a phone that holds no data yet, and for a 1.0 phone. */
export function getKnownEpoch(c: Context): number | null {
  const value = c.req.header(EPOCH_HEADER);
  if (value === undefined) return null;
  if (/^\d{1,16}$/.test(value)) return Number(value);
  throw new ApiError('invalid_request', `${EPOCH_HEADER} must have 1 to 16 digits`);
}

/** Valid for a push or a pull, before which every later release has learned its epoch. */
export function isRelease1Phone(c: Context): boolean {
  return getKnownEpoch(c) === null;
}

/** Refuses a phone that has not seen the last restore, before a response can replace its data. */
export const requireCurrentEpoch: MiddlewareHandler<AppEnv> = (c, next) => {
  const knownEpoch = getKnownEpoch(c);
  if (knownEpoch !== null && knownEpoch !== c.get('syncState').epoch) {
    const message = `${EPOCH_HEADER} ${knownEpoch} has ended; call POST /account/reconcile`;
    throw new ApiError('server_restored', message);
  }
  return next();
};
