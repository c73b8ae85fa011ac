import { randomInt } from 'node:crypto';
import type { Queryable } from '../db/pool.js';
import type { AppDependencies } from '../dependencies.js';
import { enforceRateLimit } from '../http/rateLimits.js';
import { sendMail } from '../mail/mailer.js';
import { buildSignInCodeMail, type SignInPurpose } from '../mail/signInCodeMail.js';
import { hashSecret } from '../secrets.js';
import { CODE_LENGTH } from '../shared/accountRules.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

interface SignInCode {
  email: string;
  purpose: SignInPurpose;
  code: string;
}

function hashCode({ email, purpose, code }: SignInCode): string {
  return hashSecret(`${purpose}:${email}:${code}`);
}

/** Counts a request for a code against the limits of its client address and email address. */
export async function enforceCodeRequestLimits(
  dependencies: AppDependencies,
  request: { email: string; purpose: SignInPurpose; clientAddress: string },
): Promise<void> {
  await enforceRateLimit(dependencies, 'codesPerClient', request.clientAddress);
  await enforceRateLimit(dependencies, 'codesPerEmail', `${request.purpose}:${request.email}`);
}

/** Mails a new code, which replaces any earlier code for the same address and purpose. */
export async function sendSignInCode(
  { pool, mailer, clock }: AppDependencies,
  email: string,
  purpose: SignInPurpose,
): Promise<void> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const expiresAt = addMilliseconds(clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS);
  await pool.query(
    `INSERT INTO sign_in_codes (email, purpose, code_hash, expires_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (email, purpose) DO UPDATE
     SET code_hash = $3, expires_at = $4, attempt_count = 0, is_consumed = false`,
    [email, purpose, hashCode({ email, purpose, code }), expiresAt],
  );
  const mail = buildSignInCodeMail({
    email,
    purpose,
    code,
    lifetimeMinutes: CODE_LIFETIME_MINUTES,
  });
  await sendMail(mailer, mail);
}

/**
 * Returns whether the code was valid. One statement counts the attempt and consumes the code, so
 * that concurrent requests can neither reuse it nor exceed the attempt limit.
 */
export async function consumeSignInCode(
  client: Queryable,
  attempt: SignInCode,
  now: Date,
): Promise<boolean> {
  const { rows } = await client.query<{ isConsumed: boolean }>(
    `UPDATE sign_in_codes
     SET attempt_count = attempt_count + 1, is_consumed = (code_hash = $3)
     WHERE email = $1 AND purpose = $2 AND NOT is_consumed AND attempt_count < $4 AND expires_at > $5
     RETURNING is_consumed AS "isConsumed"`,
    [attempt.email, attempt.purpose, hashCode(attempt), MAX_ATTEMPT_COUNT, now],
  );
  return rows[0]?.isConsumed === true;
}
