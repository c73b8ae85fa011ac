import { hasErrorCode } from '@/lib/apiClient';
import { getErrorMessage } from '@/lib/errorMessages';
import { showErrorToast } from '@/lib/toast';

export function getInvitationErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'not_found')) {
    return 'This invitation is no longer open. It expired, or was answered or withdrawn.';
  }
  if (hasErrorCode(error, 'household_has_members')) {
    return 'Your own family still has caregivers. Remove them in Profile, then join.';
  }
  if (hasErrorCode(error, 'household_not_empty') || hasErrorCode(error, 'baby_deleted')) {
    return 'A baby was just added or removed on another phone. Go back to the invitation and check it again.';
  }
  return getErrorMessage(error);
}

export function showInvitationError(error: unknown): void {
  showErrorToast(getInvitationErrorMessage(error));
}
