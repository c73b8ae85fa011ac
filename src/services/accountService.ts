import { accountStateTable } from '@/db/stateTables';
import { assertValid, type FieldErrors } from '@/utils/validation';
import type { AccountUpdate } from '@/lib/types';
import type { Session } from '@/services/session';
import { countCharacters, sanitizeText } from '@/utils/text';

const MAX_DISPLAY_NAME_LENGTH = 60;

export function validateDisplayName(displayName: string): FieldErrors<{ displayName: string }> {
  if (countCharacters(displayName) <= MAX_DISPLAY_NAME_LENGTH) return {};
  return { displayName: `Your name can have up to ${MAX_DISPLAY_NAME_LENGTH} characters.` };
}

/** A blank `displayName` removes the name. */
export async function setDisplayName(session: Session, displayName: string): Promise<void> {
  assertValid(validateDisplayName(displayName));
  await updateAccount(session, { displayName: sanitizeText(displayName) || null });
}

export function setTipNotifications(session: Session, isEnabled: boolean): Promise<void> {
  return updateAccount(session, { tipNotifications: isEnabled });
}

/** Changes `session.user` at once and queues `update` for the server. */
async function updateAccount(session: Session, update: AccountUpdate): Promise<void> {
  await session.database.runTransaction(async (transaction) => {
    const storedUser = (await accountStateTable.get(transaction, 'user')) ?? session.user;
    const pendingUpdate = await accountStateTable.get(transaction, 'pendingUpdate');
    await accountStateTable.set(transaction, 'user', { ...storedUser, ...update });
    await accountStateTable.set(transaction, 'pendingUpdate', { ...pendingUpdate, ...update });
  });
  session.user = { ...session.user, ...update };
  session.changes.emit('account');
  void session.sync.requestSync('personal');
}
