import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { useSyncStatus } from '@/hooks/session/useSyncStatus';
import { DownloadRetry } from './DownloadRetry';

const LIBRARY_PATHS = { recipe: '/recipes', article: '/advice' };

export type ContentNoun = keyof typeof LIBRARY_PATHS;

interface MissingContentProps {
  noun: ContentNoun;
}

/** An item that is not cached counts as withdrawn only while syncing succeeds. */
export function MissingContent({ noun }: MissingContentProps): ReactElement {
  const syncStatus = useSyncStatus().data;

  if (syncStatus?.lastFailure) return <DownloadRetry title={`This ${noun} isn’t on this phone`} />;
  return (
    <EmptyState
      pictureId="open_book"
      tone="blue"
      title={`This ${noun} is no longer available`}
      message="Our editors have taken it out of the library."
    >
      <Button label={`Browse ${noun}s`} onPress={() => router.dismissTo(LIBRARY_PATHS[noun])} />
    </EmptyState>
  );
}
