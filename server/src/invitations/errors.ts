import { ApiError } from '../http/errors.js';

export function createInvitationNotFoundError(invitationId: string): ApiError {
  return new ApiError('not_found', `Invitation ${invitationId} is unknown or no longer pending`);
}
