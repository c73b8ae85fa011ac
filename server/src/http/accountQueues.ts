import type { MiddlewareHandler } from 'hono';
import { SECOND_MS } from '../time.js';
import { getDeclaredByteCount } from './bodySize.js';
import { createRateLimitError } from './errors.js';
import type { AppEnv } from './router.js';

/** A phone sends at most about a dozen requests at once, of which two can have a large body. */
const MAX_REQUEST_COUNT = 64;
const MAX_BODY_BYTE_COUNT = 16 * 1024 * 1024;
const RETRY_SECONDS = 2;
/** After this time the next request starts too, so that a wait for SMTP or a lock blocks no other. */
const MAX_EXCLUSIVE_MS = SECOND_MS;
const MIN_COSTLY_MS = 10;

interface AccountLoad {
  requestCount: number;
  bodyByteCount: number;
}

/**
 * Refuses a request, before its body is read, if its account has too much in progress in this
 * process. Only PUT bodies are large enough to count, and a chunked one counts as `maxPutBytes`.
 */
export function limitAccountLoad(maxPutBytes: number): MiddlewareHandler<AppEnv> {
  const loadsByUserId = new Map<string, AccountLoad>();

  return async (c, next) => {
    const userId = c.get('user').id;
    const load = loadsByUserId.get(userId) ?? { requestCount: 0, bodyByteCount: 0 };
    const byteCount =
      c.req.method === 'PUT' ? Math.min(getDeclaredByteCount(c) ?? Infinity, maxPutBytes) : 0;
    if (
      load.requestCount >= MAX_REQUEST_COUNT ||
      load.bodyByteCount + byteCount > MAX_BODY_BYTE_COUNT
    ) {
      const reason = `An account is limited to ${MAX_REQUEST_COUNT} requests and ${MAX_BODY_BYTE_COUNT} body bytes at once`;
      throw createRateLimitError(reason, RETRY_SECONDS);
    }

    loadsByUserId.set(userId, load);
    load.requestCount += 1;
    load.bodyByteCount += byteCount;
    try {
      await next();
    } finally {
      load.requestCount -= 1;
      load.bodyByteCount -= byteCount;
      if (load.requestCount === 0) loadsByUserId.delete(userId);
    }
  };
}

/**
 * Handles each account's requests one at a time. A costly request delays a waiting one by its own
 * duration, which leaves other accounts at least half of the time during a burst.
 */
export function serializeAccountRequests(): MiddlewareHandler<AppEnv> {
  /** Has an entry while one of the account's requests runs, with the starters of those that wait. */
  const queuesByUserId = new Map<string, (() => void)[]>();

  function startNextRequest(userId: string): void {
    const startRequest = queuesByUserId.get(userId)?.shift();
    if (startRequest) startRequest();
    else queuesByUserId.delete(userId);
  }

  return async (c, next) => {
    const userId = c.get('user').id;
    const queue = queuesByUserId.get(userId);
    if (queue) await new Promise<void>((resolve) => queue.push(resolve));
    else queuesByUserId.set(userId, []);

    let isExclusive = true;
    const timer = setTimeout(endExclusion, MAX_EXCLUSIVE_MS);

    function endExclusion(): void {
      clearTimeout(timer);
      if (isExclusive) startNextRequest(userId);
      isExclusive = false;
    }

    const startTime = performance.now();
    try {
      await next();
    } finally {
      const durationMs = performance.now() - startTime;
      const needsDelay = durationMs >= MIN_COSTLY_MS && queuesByUserId.get(userId)?.length;
      if (needsDelay) setTimeout(endExclusion, durationMs);
      else endExclusion();
    }
  };
}
