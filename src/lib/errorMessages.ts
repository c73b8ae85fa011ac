import { ApiError, hasErrorCode, isOfflineError } from './apiClient';
import { ValidationError } from './validationError';

export const SIGN_IN_FAILURE_MESSAGE = 'Sign-in didn’t complete, try again.';

/** Returns what to tell the parent about a failed action. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ValidationError) return Object.values(error.fieldErrors).join(' ');
  if (isOfflineError(error)) return 'Spoonlet can’t connect. Check your connection and try again.';
  if (hasErrorCode(error, 'rate_limited')) {
    return 'That was too many tries. Please wait a while and try again.';
  }
  if (hasErrorCode(error, 'mail_unavailable')) {
    return 'We couldn’t send the email. Please try again in a few minutes.';
  }
  if (hasErrorCode(error, 'membership_unconfirmed')) {
    return 'This phone is still waiting to rejoin your family. Profile says what you can do.';
  }
  if (error instanceof ApiError) return 'Something went wrong on our side. Please try again.';
  return 'That didn’t work. Please try again.';
}
