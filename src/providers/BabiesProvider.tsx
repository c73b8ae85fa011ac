import type { ReactElement, ReactNode } from 'react';
import { EmergencyHelpLink } from '@/components/emergency/EmergencyHelpLink';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { BabiesContext } from '@/contexts/BabiesContext';
import { useBabiesQuery } from '@/hooks/babies/useBabiesQuery';

interface BabiesProviderProps {
  children: ReactNode;
}

export function BabiesProvider({ children }: BabiesProviderProps): ReactElement {
  const query = useBabiesQuery();

  if (query.data === undefined) {
    return (
      <Screen>
        <HeaderBar>{query.error !== undefined && <EmergencyHelpLink />}</HeaderBar>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <BabiesContext value={query.data}>{children}</BabiesContext>;
}
