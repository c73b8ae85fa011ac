import type { MiddlewareHandler } from 'hono';
import type { AppDependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import type { AppEnv } from '../http/router.js';
import { resumeSession } from './sessions.js';

/** Sets `c.var.user` from the request's bearer token, or responds with 401. */
export function requireSession({ pool, clock }: AppDependencies): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const token = c.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    const user = token && (await resumeSession(pool, token, clock.now()));
    if (!user) {
      throw new ApiError('unauthorized', 'Authorization must hold an unexpired bearer token', {
        headers: { 'WWW-Authenticate': 'Bearer' },
      });
    }
    c.set('user', user);
    c.set('sessionToken', token);
    // Without this header, iOS stores the response in a disk cache that outlives the session.
    c.header('Cache-Control', 'no-store');
    await next();
  };
}
