import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';

/** Logs the route's pattern, because a path or a query string can contain personal data. */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startTime = performance.now();
    await next();
    const durationMs = Math.round(performance.now() - startTime);
    const details = { method: c.req.method, route: routePath(c), status: c.res.status, durationMs };
    logger.info(details, 'Handled a request');
  };
}
