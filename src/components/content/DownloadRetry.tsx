import type { ReactElement } from 'react';
import { RetryState } from '@/components/ui/feedback/RetryState';
import { useManualSync } from '@/hooks/session/useManualSync';

interface DownloadRetryProps {
  title: string;
}

/** The placeholder for content that has not been downloaded. */
export function DownloadRetry({ title }: DownloadRetryProps): ReactElement {
  const manualSync = useManualSync();

  return (
    <RetryState
      title={title}
      message="Connect once to download it. After that it works offline."
      isRetrying={manualSync.isRunning}
      onRetry={manualSync.run}
    />
  );
}
