import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from '../config.js';
import type { AppDependencies } from '../dependencies.js';
import { hashSecret } from '../secrets.js';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../time.js';
import { createRateLimitError } from './errors.js';

type RateLimitName = keyof Config['rateLimits'];

const WINDOW_MS_BY_NAME: Record<RateLimitName, number> = {
  codesPerEmail: HOUR_MS,
  codesPerClient: HOUR_MS,
  verificationsPerClient: HOUR_MS,
  invitationsPerUser: DAY_MS,
  questionsPerUser: HOUR_MS,
  receiptsPerUser: HOUR_MS,
};

/**
 * Counts one request for `subject` and throws `rate_limited` past the limit. The counters are in
 * PostgreSQL, so all server processes share them.
 */
export async function enforceRateLimit(
  { pool, config }: AppDependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const limit = config.rateLimits[name];
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: limit,
    duration: WINDOW_MS_BY_NAME[name] / SECOND_MS,
  });
  try {
    await limiter.consume(hashSecret(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retrySeconds = Math.ceil(rejection.msBeforeNext / SECOND_MS);
    throw createRateLimitError(`${name} is limited to ${limit}`, retrySeconds);
  }
}
