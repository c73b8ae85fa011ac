import type { ReactElement, ReactNode } from 'react';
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
        <HeaderBar />
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }
  return <BabiesContext value={query.data}>{children}</BabiesContext>;
}
