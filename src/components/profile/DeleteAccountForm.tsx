import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DELETION_TEXT, formatDeletionWarning } from '@shared/deletionText';
import { Notice } from '@/components/ui/feedback/Notice';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { useConfirm } from '@/components/ui/overlays/useConfirm';
import { useSessionManager, useSignedInUser } from '@/contexts/SessionContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { hasErrorCode, isOfflineError } from '@/lib/apiClient';
import { getErrorMessage } from '@/lib/errorMessages';
import { showErrorToast } from '@/lib/toast';
import type { Member } from '@/lib/types';
import type { HouseholdChoice } from '@/services/sessionService';
import { DeletionChecklist } from './DeletionChecklist';
import { HouseholdChoiceField } from './HouseholdChoiceField';

interface DeleteAccountFormProps {
  members: Member[];
}

function getDeletionErrorMessage(error: unknown): string {
  if (isOfflineError(error)) return 'Deleting your account needs a connection.';
  if (hasErrorCode(error, 'household_choice_required') || hasErrorCode(error, 'not_found')) {
    return 'Your caregivers just changed. Please check what happens to your family and try again.';
  }
  return getErrorMessage(error);
}

export function DeleteAccountForm({ members }: DeleteAccountFormProps): ReactElement {
  const user = useSignedInUser();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirm();
  const [choice, setChoice] = useState<HouseholdChoice>();
  const [hasRoleChanged, setHasRoleChanged] = useState(false);
  const successors = members.filter((member) => member.userId !== user.id);
  const needsChoice = user.role === 'owner' && successors.length > 0;
  const applicableChoice = needsChoice ? choice : undefined;
  const isHandedOver = applicableChoice !== undefined && 'successorUserId' in applicableChoice;
  const warning = formatDeletionWarning(user.role, isHandedOver);

  const deleteAccount = useAsyncAction(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: DELETION_TEXT.confirmationTitle,
        message: `${warning} It can’t be undone.`,
        confirmLabel: 'Delete for good',
        cancelLabel: 'Keep my account',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      setHasRoleChanged(false);
      await sessionManager.deleteAccount(user.role, applicableChoice);
    },
    (error) => {
      if (hasErrorCode(error, 'role_changed')) setHasRoleChanged(true);
      else showErrorToast(getDeletionErrorMessage(error));
    },
  );

  return (
    <>
      <ScreenContent className="gap-4 pb-6">
        {hasRoleChanged && (
          <View role="alert">
            <Notice
              tone="yellow"
              icon="alert-circle"
              title={
                user.role === 'owner' ? 'You’re now the family’s owner' : 'You’ve joined a family'
              }
              message={DELETION_TEXT.changedHouseholdDetail}
            />
          </View>
        )}
        <AppText color="muted">{needsChoice ? DELETION_TEXT.choiceIntroduction : warning}</AppText>
        {needsChoice && (
          <HouseholdChoiceField successors={successors} value={choice} onChange={setChoice} />
        )}
        <DeletionChecklist />
      </ScreenContent>
      <ActionFooter>
        <Button
          variant="destructive"
          label="Delete my account"
          isDisabled={needsChoice && !choice}
          isLoading={deleteAccount.isRunning}
          onPress={deleteAccount.run}
        />
      </ActionFooter>
    </>
  );
}
