import type { Queryable } from '../db/pool.js';
import type { AppDependencies } from '../dependencies.js';
import { assertOwner, withHouseholdLock } from '../households/access.js';
import { listMembers } from '../households/queries.js';
import type { SentInvitation } from '../households/schemas.js';
import { ApiError } from '../http/errors.js';
import { enforceRateLimit } from '../http/rateLimits.js';
import { buildInvitationMail } from '../mail/invitationMail.js';
import { sendMail } from '../mail/mailer.js';
import { INVITATION_LIFETIME_DAYS } from '../shared/accountRules.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import type { User } from '../user.js';
import { upsertInvitation } from './queries.js';

async function assertCanInvite(client: Queryable, inviter: User, email: string): Promise<void> {
  assertOwner(inviter);
  const members = await listMembers(client, inviter.householdId);
  if (members.some((member) => member.email === email)) {
    throw new ApiError('already_member', `email ${email} belongs to a member of the household`);
  }
}

/** Sends the mail first, so that a mail failure leaves no pending invitation. */
export async function sendInvitation(
  dependencies: AppDependencies,
  inviter: User,
  email: string,
): Promise<SentInvitation> {
  const { pool, mailer, clock } = dependencies;
  await assertCanInvite(pool, inviter, email);
  await enforceRateLimit(dependencies, 'invitationsPerUser', inviter.email);
  await sendMail(
    mailer,
    buildInvitationMail({ email, inviter, lifetimeDays: INVITATION_LIFETIME_DAYS }),
  );

  const expiresAt = addMilliseconds(clock.now(), INVITATION_LIFETIME_DAYS * DAY_MS);
  return withHouseholdLock(pool, inviter, async (client, { user }) => {
    // An invitee who joined during delivery could use this invitation to return after a removal.
    await assertCanInvite(client, user, email);
    return upsertInvitation(client, user, email, expiresAt);
  });
}
