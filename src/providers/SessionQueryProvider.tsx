import type { ReactElement, ReactNode } from 'react';
import { SessionContext } from '@/contexts/SessionContext';
import type { Session } from '@/services/session';
import { QueryCacheProvider } from './QueryCacheProvider';

interface SessionQueryProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionQueryProvider({
  session,
  children,
}: SessionQueryProviderProps): ReactElement {
  return (
    <SessionContext value={session}>
      <QueryCacheProvider>{children}</QueryCacheProvider>
    </SessionContext>
  );
}
