import type { SentInvitation } from '../../src/households/schemas.js';
import type { User } from '../../src/user.js';
import { signIn, type Account, type SignInServer } from './accounts.js';
import { buildBaby } from './records.js';
import { storeRecord } from './sync.js';

/** Creates an account whose household has the baby BABY_ID. */
export async function createOwner(server: SignInServer): Promise<Account> {
  const owner = await signIn(server);
  await storeRecord(owner, '/babies', buildBaby());
  return owner;
}

/** Returns the invitation's id. */
export async function inviteAccount(owner: Account, invitee: Account): Promise<string> {
  const { email } = invitee.user;
  const response = await owner.api.post<SentInvitation>('/household/invitations', { email });
  return response.body.id;
}

export async function joinHousehold(owner: Account, invitee: Account): Promise<Account> {
  const invitationId = await inviteAccount(owner, invitee);
  const response = await invitee.api.post<User>(`/invitations/${invitationId}/accept`);
  return { ...invitee, user: response.body };
}

export async function createSharedHousehold(
  server: SignInServer,
): Promise<{ owner: Account; member: Account }> {
  const owner = await createOwner(server);
  return { owner, member: await joinHousehold(owner, await signIn(server)) };
}

/** Returns the account with its current household and role. */
export async function refreshAccount(account: Account): Promise<Account> {
  const response = await account.api.get<User>('/account');
  return { ...account, user: response.body };
}
