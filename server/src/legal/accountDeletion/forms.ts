import type { HonoRequest } from 'hono';
import type { DeletionRequest } from '../../account/schemas.js';
import type { Member } from '../../households/schemas.js';
import type { User } from '../../user.js';

export const DELETION_PATH = '/delete-account';
/** The `choice` that deletes the household. Any other is a successor's user id. */
export const DELETE_HOUSEHOLD_CHOICE = 'deleteHousehold';

export type DeletionForm = Partial<
  Record<'email' | 'code' | 'token' | 'confirmedRole' | 'choice', string>
>;

/** An account whose address the visitor has verified. */
export interface VerifiedAccount {
  token: string;
  user: User;
  /** The other members of a household that the user owns. */
  successors: Member[];
}

export async function readDeletionForm(request: Pick<HonoRequest, 'text'>): Promise<DeletionForm> {
  return Object.fromEntries(new URLSearchParams(await request.text()));
}

/** Returns null unless `form` answers the question that the account's present household raises. */
export function parseDeletionRequest(
  { user, successors }: VerifiedAccount,
  { confirmedRole, choice }: DeletionForm,
): DeletionRequest | null {
  if (confirmedRole !== user.role) return null;
  if (!choice) return successors.length === 0 ? { confirmedRole } : null;
  if (successors.some(({ userId }) => userId === choice)) {
    return { confirmedRole, successorUserId: choice };
  }
  const deletesHousehold = choice === DELETE_HOUSEHOLD_CHOICE && confirmedRole === 'owner';
  return deletesHousehold ? { confirmedRole, deleteHousehold: true } : null;
}
