import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useSessionState } from '@/contexts/SessionContext';
import type { SignOutReason } from '@/services/sessionService';

const MESSAGES: Record<NonNullable<SignOutReason>, string> = {
  expired: 'You were signed out. Sign in with the same email to find everything you saved.',
  accountDeleted: 'Your account was deleted, so its data has been erased from this phone.',
};

export function SignOutNotice(): ReactNode {
  const sessionState = useSessionState();

  if (sessionState.status !== 'signedOut' || !sessionState.reason) return null;
  return <Notice tone="blue" icon="information-circle" message={MESSAGES[sessionState.reason]} />;
}
