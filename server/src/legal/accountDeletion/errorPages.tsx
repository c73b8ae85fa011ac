import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { toApiError } from '../../http/errorHandler.js';
import type { ErrorBody } from '../../http/errors.js';
import { OutcomePage, type Outcome } from './OutcomePage.js';

const OUTCOMES_BY_CODE: Partial<Record<ErrorBody['code'], Outcome>> = {
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
};

export function createErrorPageHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const apiError = toApiError(error);
    const { status } = error instanceof HTTPException ? error : apiError;
    if (status >= 500) {
      const details = { err: error.cause ?? error, method: c.req.method, route: routePath(c) };
      logger.error(details, 'Account deletion request failed');
    }
    const outcome = OUTCOMES_BY_CODE[apiError.body.code] ?? 'failed';
    return c.html(<OutcomePage outcome={outcome} />, status);
  };
}
