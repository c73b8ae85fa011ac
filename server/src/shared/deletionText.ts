/** What the app and the public page both say before an account is deleted. */
export const DELETION_TEXT = {
  choiceIntroduction:
    'Your account, favorites and questions will be erased. Your caregivers keep their own accounts.',
  choiceLabel: 'What happens to your family?',
  handOverDetail: 'They become the owner and keep every baby and log.',
  deleteHouseholdTitle: 'Delete it for everyone',
  deleteHouseholdDetail: 'Every baby, log and reaction is erased, on all phones.',
  subscriptionTitle: 'This doesn’t cancel a subscription',
  subscriptionDetail: 'If you pay for Premium, cancel it in the store too, or it keeps renewing.',
  confirmationTitle: 'Delete your account for good?',
  changedHouseholdDetail:
    'Nothing was deleted. Please check what would be erased now, then decide again.',
};

export function formatDeletionWarning(role: 'owner' | 'member', isHandedOver: boolean): string {
  if (role === 'member' || isHandedOver) {
    return 'Your account, favorites and questions will be erased. The family keeps its babies and logs.';
  }
  return 'Your account will be erased, with every baby, log, reaction, favorite and question.';
}
