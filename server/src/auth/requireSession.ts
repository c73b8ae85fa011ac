import type { MiddlewareHandler } from 'hono';
import { wasAccountDeleted } from '../account/deletedAccounts.js';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { AppEnv } from '../http/router.js';
import { getKnownEpoch } from './restoreEpoch.js';
import { createSessionLoader, extendSession } from './sessions.js';

function createSessionError(code: 'unauthorized' | 'account_deleted'): ApiError {
  return new ApiError(code, 'Authorization must hold an unexpired bearer token', {
    headers: { 'WWW-Authenticate': 'Bearer' },
  });
}

/** Sets `c.var.user` from the request's bearer token, or responds with 401. */
export function requireSession({
  pool,
  clock,
  logger,
}: AppDependencies): MiddlewareHandler<AppEnv> {
  const loadSession = createSessionLoader(pool, clock);

  return async (c, next) => {
    const token = c.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw createSessionError('unauthorized');

    const session = await loadSession(token);
    if (!session) {
      const isDeleted = await wasAccountDeleted(pool, token, getKnownEpoch(c) ?? 0);
      throw createSessionError(isDeleted ? 'account_deleted' : 'unauthorized');
    }
    if (session.needsExtension) {
      // A read-only database must still serve reads.
      await extendSession(pool, token, clock.now()).catch((err: unknown) => {
        logger.warn({ err }, 'Failed to extend a session');
      });
    }

    c.set('user', session.user);
    c.set('sessionToken', token);
    c.set('syncState', session.syncState);
    // Without this header, iOS stores the response in a disk cache that outlives the session.
    c.header('Cache-Control', 'no-store');
    await next();
  };
}
