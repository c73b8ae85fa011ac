import { hasErrorCode } from '@/lib/apiClient';
import { getErrorMessage } from '@/lib/errorMessages';
import { showErrorToast } from '@/lib/toast';

export const HOUSEHOLD_NOT_EMPTY_MESSAGE = 'To join, first remove the babies from your account.';

function getInvitationErrorMessage(error: unknown): string {
  if (hasErrorCode(error, 'not_found')) {
    return 'This invitation is no longer open. It expired, or was answered or withdrawn.';
  }
  if (hasErrorCode(error, 'household_has_members')) {
    return 'Your own family still has caregivers. Remove them in Profile, then join.';
  }
  if (hasErrorCode(error, 'household_not_empty')) return HOUSEHOLD_NOT_EMPTY_MESSAGE;
  return getErrorMessage(error);
}

export function showInvitationError(error: unknown): void {
  showErrorToast(getInvitationErrorMessage(error));
}
