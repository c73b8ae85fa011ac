import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';

/** A screen that holds only an EmptyState. */
export function MessageScreen(props: EmptyStateProps): ReactElement {
  return (
    <Screen>
      <HeaderBar />
      <ScreenContent>
        <EmptyState {...props} />
      </ScreenContent>
    </Screen>
  );
}
