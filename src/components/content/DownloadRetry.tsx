import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useManualSync } from '@/hooks/useManualSync';

interface DownloadRetryProps {
  title: string;
}

/** The placeholder for content that has not been downloaded. */
export function DownloadRetry({ title }: DownloadRetryProps): ReactElement {
  const manualSync = useManualSync();

  return (
    <EmptyState
      pictureId="cloud"
      tone="blue"
      title={title}
      message="Connect once to download it. After that it works offline."
    >
      <Button
        label="Try again"
        icon="refresh"
        isLoading={manualSync.isRunning}
        onPress={manualSync.run}
      />
    </EmptyState>
  );
}
