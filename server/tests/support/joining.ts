import type { Baby } from '../../src/babies/schemas.js';
import type { BabyChoice } from '../../src/joining/schemas.js';
import type { User } from '../../src/user.js';
import { signIn, type Account, type SignInServer } from './accounts.js';
import type { ApiResponse } from './apiClient.js';
import { createOwner, inviteAccount, refreshAccount } from './households.js';
import { BABY_ID, buildBaby } from './records.js';
import { storeRecord } from './sync.js';

export const DUPLICATE_ID = '5a1d7c3e-2b4f-4c6d-8e9a-0f1b2c3d4e5f';

export const MERGE_CHOICE = { babyId: DUPLICATE_ID, mergeIntoBabyId: BABY_ID };

/** Returns the owners of two households, with the babies BABY_ID and DUPLICATE_ID. */
export async function createParents(
  server: SignInServer,
  duplicate: Partial<Baby> = {},
): Promise<{ owner: Account; partner: Account }> {
  const partner = await signIn(server);
  await storeRecord(partner, '/babies', buildBaby({ id: DUPLICATE_ID, ...duplicate }));
  return { owner: await createOwner(server), partner };
}

export async function requestJoin(
  owner: Account,
  invitee: Account,
  choices: BabyChoice[] = [MERGE_CHOICE],
): Promise<ApiResponse<User>> {
  const path = `/invitations/${await inviteAccount(owner, invitee)}/join`;
  return invitee.api.post(path, { displayName: 'Sam', choices });
}

/** Returns the invitee as a member. */
export async function joinWithChoices(
  owner: Account,
  invitee: Account,
  choices?: BabyChoice[],
): Promise<Account> {
  const { status, body } = await requestJoin(owner, invitee, choices);
  if (status !== 200) throw new Error(`Expected status 200, received ${JSON.stringify(body)}`);
  return refreshAccount(invitee);
}
