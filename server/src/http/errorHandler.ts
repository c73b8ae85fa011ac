import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../db/availability.js';
import { ApiError, createDatabaseUnavailableError, type ErrorBody } from './errors.js';

function sendError(c: Context, error: ApiError): Response {
  return c.json(error.body, error.status, error.headers);
}

export function toApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) return createDatabaseUnavailableError(error);
  return new ApiError('internal_error', 'Internal server error', { cause: error });
}

/** Returns the status and code for a web page's error, and logs a server error as `message`. */
export function reportPageError(
  c: Context,
  error: Error,
  logger: Logger,
  message: string,
): { status: HTTPException['status']; code: ErrorBody['code'] } {
  const apiError = toApiError(error);
  const { status } = error instanceof HTTPException ? error : apiError;
  if (status >= 500) {
    logger.error({ err: error.cause ?? error, method: c.req.method, route: routePath(c) }, message);
  }
  return { status, code: apiError.body.code };
}

export function handleNotFound(c: Context): Response {
  return sendError(c, new ApiError('not_found', `No route for ${c.req.method} ${c.req.path}`));
}

export function createErrorHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof HTTPException) {
      const message = error.message || `Request refused with status ${error.status}`;
      return c.json({ code: 'invalid_request', message } satisfies ErrorBody, error.status);
    }
    const apiError = toApiError(error);
    if (apiError.status >= 500) {
      const details = { err: apiError.cause, method: c.req.method, route: routePath(c) };
      logger.error(details, apiError.message);
    }
    return sendError(c, apiError);
  };
}
