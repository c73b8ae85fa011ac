import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { EmailField, INVALID_EMAIL_MESSAGE } from '@/components/ui/forms/EmailField';
import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useInvitationActions } from '@/hooks/caregivers/useInvitations';
import { hasErrorCode } from '@/lib/apiClient';
import { getErrorMessage } from '@/lib/errorMessages';
import { showSuccessToast } from '@/lib/toast';
import { INVITATION_LIFETIME_DAYS } from '@shared/accountRules';

function getEmailError(error: unknown): string | undefined {
  if (hasErrorCode(error, 'invalid_request')) return INVALID_EMAIL_MESSAGE;
  if (hasErrorCode(error, 'already_member')) return 'This person is already in your family.';
  return undefined;
}

export function InviteSheet(): ReactElement {
  const { close } = useCurrentOverlay();
  const { sendInvitation } = useInvitationActions();
  const [email, setEmail] = useState('');
  const [error, setError] = useState<unknown>(null);
  const emailError = getEmailError(error);

  const submitInvitation = useAsyncAction(async () => {
    setError(null);
    await sendInvitation(email);
    close();
    showSuccessToast('Invitation sent');
  }, setError);

  return (
    <Sheet
      title="Invite a caregiver"
      hasUnsavedChanges={email.trim() !== ''}
      footer={
        <Button
          label="Send invitation"
          isLoading={submitInvitation.isRunning}
          onPress={submitInvitation.run}
        />
      }
    >
      <AppText color="muted">
        We’ll email them. They have {INVITATION_LIFETIME_DAYS} days to sign in to Spoonlet with this
        address and accept.
      </AppText>
      <EmailField
        value={email}
        onChangeText={setEmail}
        onSubmit={submitInvitation.run}
        error={emailError}
      />
      {error !== null && !emailError && <ErrorNotice message={getErrorMessage(error)} />}
    </Sheet>
  );
}
