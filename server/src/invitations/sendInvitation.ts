import type { User } from '../account/schemas.js';
import type { AppDependencies } from '../dependencies.js';
import { assertOwner } from '../households/access.js';
import { listMembers } from '../households/queries.js';
import { ApiError } from '../http/errors.js';
import { enforceRateLimit } from '../http/rateLimits.js';
import { buildInvitationMail } from '../mail/invitationMail.js';
import { sendMail } from '../mail/mailer.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import { upsertInvitation } from './queries.js';
import type { SentInvitation } from './schemas.js';

const LIFETIME_DAYS = 7;

/** Sends the mail first, so that a mail failure leaves no pending invitation. */
export async function sendInvitation(
  dependencies: AppDependencies,
  inviter: User,
  email: string,
): Promise<SentInvitation> {
  const { pool, mailer, clock } = dependencies;
  assertOwner(inviter);
  const members = await listMembers(pool, inviter.householdId);
  if (members.some((member) => member.email === email)) {
    throw new ApiError('already_member', `email ${email} belongs to a member of the household`);
  }
  await enforceRateLimit(dependencies, 'invitationsPerUser', inviter.email);

  await sendMail(mailer, buildInvitationMail({ email, inviter, lifetimeDays: LIFETIME_DAYS }));
  const expiresAt = addMilliseconds(clock.now(), LIFETIME_DAYS * DAY_MS);
  return upsertInvitation(pool, inviter, email, expiresAt);
}
