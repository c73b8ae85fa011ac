import type { ReactElement } from 'react';
import { RetryState } from '@/components/ui/feedback/RetryState';
import { hasErrorCode, isOfflineError } from '@/lib/apiClient';
import { getErrorMessage } from '@/lib/errorMessages';

function formatFailure(error: unknown): { title?: string; message: string } {
  if (isOfflineError(error)) {
    return {
      title: 'Health information needs a connection.',
      message: 'Open it once while you’re online. After that it works offline.',
    };
  }
  if (hasErrorCode(error, 'not_found')) {
    return {
      title: 'This summary isn’t available',
      message: 'Your doctor can point you to good reading.',
    };
  }
  return { message: getErrorMessage(error) };
}

interface HealthInfoFailureProps {
  error: unknown;
  onRetry: () => void;
}

export function HealthInfoFailure({ error, onRetry }: HealthInfoFailureProps): ReactElement {
  return <RetryState {...formatFailure(error)} onRetry={onRetry} />;
}
