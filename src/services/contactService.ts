import { selectContacts } from '@/db/recordQueries';
import {
  normalizeContactDraft,
  validateContactDraft,
  type ContactDraft,
} from '@/domain/contacts/contactDraft';
import type { Contact } from '@/lib/types';
import { saveRecords, updateRecords } from '@/services/recordService';
import type { Session } from '@/services/session';
import { getChangedFields } from '@/utils/collections';
import { assertValid } from '@/utils/validation';

/** Returns the household's phone numbers in order of creation. */
export function listContacts(session: Session): Promise<Contact[]> {
  return selectContacts(session.database);
}

export async function createContact(
  session: Session,
  draft: ContactDraft,
  now: Date,
): Promise<void> {
  assertValid(validateContactDraft(draft));
  const createdAt = now.toISOString();
  const contact = {
    ...normalizeContactDraft(draft),
    id: session.generateId(),
    createdAt,
    updatedAt: createdAt,
    deleted: false,
  };
  await saveRecords(session, { contacts: [contact] });
}

/** Writes only what `draft` changed from `original`, the record that the form opened with. */
export async function updateContact(
  session: Session,
  original: Contact,
  draft: ContactDraft,
  now: Date,
): Promise<void> {
  assertValid(validateContactDraft(draft));
  const changes = getChangedFields<ContactDraft>(original, normalizeContactDraft(draft));
  await changeContact(session, original, changes, now);
}

export function deleteContact(session: Session, contact: Contact, now: Date): Promise<void> {
  return changeContact(session, contact, { deleted: true }, now);
}

export function restoreContact(session: Session, contact: Contact, now: Date): Promise<void> {
  return changeContact(session, contact, { deleted: false }, now);
}

function changeContact(
  session: Session,
  original: Contact,
  changes: Partial<Contact>,
  now: Date,
): Promise<void> {
  return updateRecords(session, async (transaction) => {
    const stored = (await selectContacts(transaction)).find(({ id }) => id === original.id);
    return { contacts: [{ ...(stored ?? original), ...changes, updatedAt: now.toISOString() }] };
  });
}
