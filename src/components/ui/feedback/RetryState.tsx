import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from './EmptyState';

interface RetryStateProps {
  title?: string;
  message: string;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function RetryState({
  title = 'This didn’t load',
  message,
  isRetrying,
  onRetry,
}: RetryStateProps): ReactElement {
  return (
    <EmptyState pictureId="cloud" tone="blue" title={title} message={message}>
      <Button label="Try again" icon="refresh" isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
