import type { ErrorHandler } from 'hono';
import type { Logger } from 'pino';
import { reportPageError } from '../../http/errorHandler.js';
import type { ErrorBody } from '../../http/errors.js';
import { OutcomePage, type Outcome } from './OutcomePage.js';

const OUTCOMES_BY_CODE: Partial<Record<ErrorBody['code'], Outcome>> = {
  rate_limited: 'rateLimited',
  mail_unavailable: 'mailUnavailable',
};

export function createErrorPageHandler(logger: Logger): ErrorHandler {
  return (error, c) => {
    const { status, code } = reportPageError(c, error, logger, 'Account deletion request failed');
    const outcome = OUTCOMES_BY_CODE[code] ?? 'failed';
    return c.html(<OutcomePage outcome={outcome} />, status);
  };
}
