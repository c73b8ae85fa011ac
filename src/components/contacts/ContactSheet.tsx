import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { TextField } from '@/components/ui/forms/TextField';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { validateContactDraft, type ContactDraft } from '@/domain/contacts/contactDraft';
import { useContactActions } from '@/hooks/contacts/useContactActions';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDraftForm } from '@/hooks/ui/useDraftForm';
import { showSuccessToast } from '@/lib/toast';
import type { Contact } from '@/lib/types';

const EMPTY_DRAFT: ContactDraft = { name: '', phoneNumber: '' };

interface ContactSheetProps {
  /** Undefined for a new contact. */
  contact?: Contact;
}

export function ContactSheet({ contact }: ContactSheetProps): ReactElement {
  const { close } = useCurrentOverlay();
  const contactActions = useContactActions();
  const form = useDraftForm<ContactDraft>(contact ?? EMPTY_DRAFT, validateContactDraft);
  const restoreContact = useAsyncAction(contactActions.restoreContact);

  const saveContact = useAsyncAction(() =>
    form.submit(async (draft) => {
      await contactActions.saveContact(contact, draft);
      close();
    }),
  );

  const deleteContact = useAsyncAction(async (savedContact: Contact) => {
    await contactActions.deleteContact(savedContact);
    close();
    showSuccessToast('Number removed', {
      label: 'Undo',
      onPress: () => restoreContact.run(savedContact),
    });
  });

  return (
    <Sheet
      title={contact ? 'Edit phone number' : 'Add a phone number'}
      hasUnsavedChanges={form.hasChanges}
      footer={<Button label="Save" isLoading={saveContact.isRunning} onPress={saveContact.run} />}
    >
      <TextField
        label="Name"
        placeholder="Mom, Grandpa, Dr. Lee"
        autoCapitalize="words"
        value={form.draft.name}
        error={form.errors.name}
        onChangeText={(name) => form.update({ name })}
      />
      <TextField
        label="Phone number"
        hint="Every caregiver sees it, and it’s on the daycare sheet."
        inputMode="tel"
        autoComplete="tel"
        value={form.draft.phoneNumber}
        error={form.errors.phoneNumber}
        onChangeText={(phoneNumber) => form.update({ phoneNumber })}
      />
      {contact && (
        <Button
          variant="destructiveLink"
          icon="trash-outline"
          label="Remove this number"
          className="self-start"
          onPress={() => deleteContact.run(contact)}
        />
      )}
    </Sheet>
  );
}
