import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { DownloadRetry } from './DownloadRetry';
import type { ContentNoun } from './MissingContent';

interface UnavailableBodyProps {
  noun: ContentNoun;
  isLocked: boolean;
}

/** Follows the preview of a premium item whose body is locked or not downloaded yet. */
export function UnavailableBody({ noun, isLocked }: UnavailableBodyProps): ReactElement {
  if (!isLocked) return <DownloadRetry title={`The full ${noun} isn’t here yet`} />;
  return (
    <EmptyState
      pictureId="lock"
      title={`A Premium ${noun}`}
      message="Spoonlet Premium opens every recipe, article and daily tip."
    />
  );
}
