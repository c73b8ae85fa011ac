import { useSession } from '@/contexts/SessionContext';
import type { ContactDraft } from '@/domain/contacts/contactDraft';
import type { Contact } from '@/lib/types';
import {
  createContact,
  deleteContact,
  restoreContact,
  updateContact,
} from '@/services/contactService';

interface ContactActions {
  /** Creates a contact when `original` is undefined. */
  saveContact: (original: Contact | undefined, draft: ContactDraft) => Promise<void>;
  deleteContact: (contact: Contact) => Promise<void>;
  restoreContact: (contact: Contact) => Promise<void>;
}

export function useContactActions(): ContactActions {
  const session = useSession();

  return {
    saveContact: (original, draft) =>
      original
        ? updateContact(session, original, draft, new Date())
        : createContact(session, draft, new Date()),
    deleteContact: (contact) => deleteContact(session, contact, new Date()),
    restoreContact: (contact) => restoreContact(session, contact, new Date()),
  };
}
