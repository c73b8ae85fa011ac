import type { Context, MiddlewareHandler } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { HTTPException } from 'hono/http-exception';
import type { Config } from '../../config.js';
import type { Queryable } from '../../db/pool.js';
import type { AppDependencies } from '../../dependencies.js';
import {
  deleteStaffSession,
  resumeStaffSession,
  STAFF_SESSION_LIFETIME_MS,
} from '../../staff/sessions.js';
import { SECOND_MS } from '../../time.js';
import type { AdminEnv } from '../router.js';

export const SIGN_IN_PATH = '/admin/sign-in';

const COOKIE_NAME = 'staff_session';
const COOKIE_PATH = '/admin';

export function setSessionCookie(c: Context, token: string, config: Config): void {
  setCookie(c, COOKIE_NAME, token, {
    path: COOKIE_PATH,
    httpOnly: true,
    sameSite: 'Lax',
    secure: new URL(config.publicUrl).protocol === 'https:',
    maxAge: STAFF_SESSION_LIFETIME_MS / SECOND_MS,
  });
}

export async function endSession(c: Context, client: Queryable): Promise<void> {
  const token = deleteCookie(c, COOKIE_NAME, { path: COOKIE_PATH });
  if (token) await deleteStaffSession(client, token);
}

/** Sets `c.var.staffMember` from the session cookie, or throws a 401. */
export function requireStaffSession(dependencies: AppDependencies): MiddlewareHandler<AdminEnv> {
  const { pool, clock, config } = dependencies;
  return async (c, next) => {
    const token = getCookie(c, COOKIE_NAME);
    const staffMember = token && (await resumeStaffSession(pool, token, clock.now()));
    if (!staffMember) throw new HTTPException(401);

    c.set('staffMember', staffMember);
    setSessionCookie(c, token, config);
    await next();
  };
}
