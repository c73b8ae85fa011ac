import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { ApiError } from './errors.js';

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

export function limitBodySize(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError: () => {
      throw new ApiError('payload_too_large', `The request body must be at most ${maxBytes} bytes`);
    },
  });
}
