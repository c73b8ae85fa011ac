import { createContext, useSyncExternalStore } from 'react';
import type { User } from '@/lib/types';
import type { Session } from '@/services/session';
import type { SessionManager, SessionState } from '@/services/sessionService';
import { useRequiredContext } from './useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState(): SessionState {
  const sessionManager = useSessionManager();
  return useSyncExternalStore(sessionManager.subscribe, sessionManager.getState);
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSignedInUser(): User {
  const session = useSession();
  return useSyncExternalStore(session.changes.subscribe, () => session.user);
}
