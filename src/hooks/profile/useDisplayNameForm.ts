import { useSession } from '@/contexts/SessionContext';
import { useDraftForm, type DraftForm } from '@/hooks/ui/useDraftForm';
import { setDisplayName, validateDisplayName } from '@/services/accountService';

interface DisplayNameForm extends DraftForm<{ displayName: string }> {
  saveDraft: () => Promise<void>;
}

export function useDisplayNameForm(): DisplayNameForm {
  const session = useSession();
  const form = useDraftForm({ displayName: session.user.displayName ?? '' }, (draft) =>
    validateDisplayName(draft.displayName),
  );
  return { ...form, saveDraft: () => setDisplayName(session, form.draft.displayName) };
}
