import type { ReactElement } from 'react';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { HeaderBar } from './HeaderBar';
import { Screen } from './Screen';
import { ScreenContent } from './ScreenContent';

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
