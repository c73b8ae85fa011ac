import type { Pool } from 'pg';
import { listBabies } from '../babies/queries.js';
import type { Baby } from '../babies/schemas.js';
import { listMembers } from '../households/queries.js';
import { findJoinObstacle } from '../invitations/acceptInvitation.js';
import { getInvitingHouseholdId } from '../invitations/queries.js';
import { normalizeName } from '../names.js';
import { DAY_MS } from '../time.js';
import type { User } from '../user.js';
import type { JoiningBaby, JoinPreview } from './schemas.js';

/** Allows for a wrong day or month, and is less than the time between two siblings' births. */
const MAX_BIRTH_DATE_DIFFERENCE_MS = 62 * DAY_MS;

function hasSameName(baby: Baby, other: Baby): boolean {
  return normalizeName(baby.name) === normalizeName(other.name);
}

function isPossibleMatch(baby: Baby, other: Baby): boolean {
  const differenceMs = Math.abs(Date.parse(baby.birthDate) - Date.parse(other.birthDate));
  return hasSameName(baby, other) || differenceMs <= MAX_BIRTH_DATE_DIFFERENCE_MS;
}

/** A birth date alone is no match, because twins share it. */
function listExactMatches(baby: Baby, others: Baby[]): Baby[] {
  return others.filter((other) => hasSameName(baby, other) && baby.birthDate === other.birthDate);
}

function buildJoiningBaby(baby: Baby, ownBabies: Baby[], familyBabies: Baby[]): JoiningBaby {
  const [match, ...otherMatches] = listExactMatches(baby, familyBabies);
  const isUnambiguous = otherMatches.length === 0 && listExactMatches(baby, ownBabies).length === 1;
  return {
    id: baby.id,
    name: baby.name,
    candidates: familyBabies
      .filter((other) => isPossibleMatch(baby, other))
      .map(({ id, name, birthDate }) => ({
        id,
        name,
        hasSameBirthDate: birthDate === baby.birthDate,
      })),
    suggestedBabyId: match && isUnambiguous ? match.id : null,
  };
}

/** The invitee is not a member yet, so this holds only what their choices need. */
export async function previewJoin(
  pool: Pool,
  user: User,
  invitationId: string,
  now: Date,
): Promise<JoinPreview> {
  const householdId = await getInvitingHouseholdId(pool, user, invitationId, now);
  const obstacle = await findJoinObstacle(pool, user, { bringsBabies: true });
  const ownBabies = obstacle ? [] : await listBabies(pool, user.householdId);
  if (ownBabies.length === 0) return { obstacle, caregiverNames: [], babies: [] };

  const familyBabies = await listBabies(pool, householdId);
  const members = await listMembers(pool, householdId);
  return {
    obstacle,
    caregiverNames: members
      .filter(({ role }) => role === 'member')
      .map((member) => member.displayName),
    babies: ownBabies.map((baby) => buildJoiningBaby(baby, ownBabies, familyBabies)),
  };
}
