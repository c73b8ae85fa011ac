import type { Pool } from 'pg';
import { withHouseholdLock } from '../households/access.js';
import { moveToNewHousehold } from '../households/members.js';
import { getJoinTime } from '../households/memberships.js';
import { listMembers } from '../households/queries.js';
import { addMilliseconds, DAY_MS } from '../time.js';
import type { User } from '../user.js';
import { advanceReportTime, replaceReadmissions } from './queries.js';
import type { Checkpoint } from './schemas.js';

const READMISSION_LIFETIME_MS = 30 * DAY_MS;

/**
 * Applies the member list of the owner's phone: members who had gone by then are removed again,
 * and members whom the backup lacks may return.
 */
export function recoverMemberList(
  pool: Pool,
  owner: User,
  known: Checkpoint,
  now: Date,
): Promise<void> {
  const { householdId } = owner;
  const asOf = new Date(known.membersChangedAt);

  return withHouseholdLock(pool, owner, async (client) => {
    const isNewestReport = await advanceReportTime(client, householdId, asOf);
    if (!isNewestReport) return;

    const members = await listMembers(client, householdId);
    for (const { userId, email, role } of members) {
      const isUnlisted = role === 'member' && !known.memberEmails.includes(email);
      if (isUnlisted && (await getJoinTime(client, userId)) <= asOf) {
        await moveToNewHousehold(client, { id: userId, householdId }, asOf);
      }
    }

    const storedEmails = new Set(members.map((member) => member.email));
    await replaceReadmissions(client, owner, {
      emails: known.memberEmails.filter((email) => !storedEmails.has(email)),
      asOf,
      expiresAt: addMilliseconds(now, READMISSION_LIFETIME_MS),
    });
  });
}
