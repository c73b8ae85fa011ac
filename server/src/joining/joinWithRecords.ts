import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import { updateUser } from '../account/queries.js';
import { findBabyError } from '../babies/errors.js';
import { listBabies, listBabyRecords } from '../babies/queries.js';
import type { Baby, BabyRecord } from '../babies/schemas.js';
import { ApiError } from '../http/errors.js';
import { consumeInvitation, joinHousehold, runJoinOnce } from '../invitations/acceptInvitation.js';
import type { User } from '../user.js';
import type { BabyChoice, JoinRequest } from './schemas.js';
import { transferHousehold } from './transferHousehold.js';

/** A baby without a choice was added after the user was told who would see their babies. */
function getChosenBabyId(baby: Baby, choices: BabyChoice[], familyBabies: BabyRecord[]): string {
  const choice = choices.find(({ babyId }) => babyId === baby.id);
  if (!choice) throw new ApiError('household_not_empty', `choices lacks baby ${baby.id}`);

  if (choice.mergeIntoBabyId === null) {
    // Two households have the same id if one was started from a phone's copy after a restore.
    return familyBabies.some(({ id }) => id === baby.id) ? randomUUID() : baby.id;
  }
  const error = findBabyError(familyBabies, choice.mergeIntoBabyId);
  if (error) throw new ApiError(error.code, error.message);
  return choice.mergeIntoBabyId;
}

/** Moves the user and the household that they own into the inviting one. A retry changes nothing. */
export function joinWithRecords(
  pool: Pool,
  sessionUser: User,
  { invitationId, displayName, choices }: JoinRequest & { invitationId: string },
  now: Date,
): Promise<User> {
  return runJoinOnce(pool, sessionUser, invitationId, async (client) => {
    const request = { invitationId, bringsBabies: true };
    const { householdId } = await consumeInvitation(client, sessionUser, request, now);
    const user = await updateUser(client, sessionUser.id, { displayName });

    if (user.role === 'owner') {
      const familyBabies = await listBabyRecords(client, householdId);
      const ownBabies = await listBabies(client, user.householdId);
      const chosenBabyIds = Object.fromEntries(
        ownBabies.map((baby) => [baby.id, getChosenBabyId(baby, choices, familyBabies)]),
      );
      await transferHousehold(client, user, { householdId, invitationId, chosenBabyIds });
    }
    return joinHousehold(client, user, { householdId, invitationId });
  });
}
