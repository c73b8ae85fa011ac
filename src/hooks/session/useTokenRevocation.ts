import { useEffect } from 'react';
import { useOnReconnect } from '@/hooks/session/useOnReconnect';
import { useOnForeground } from '@/hooks/ui/useOnForeground';
import type { SessionManager } from '@/services/sessionService';

/** Completes offline sign-outs on launch, on reconnect and on a return to the foreground. */
export function useTokenRevocation(sessionManager: SessionManager): void {
  const revokeTokens = (): void => void sessionManager.revokeTokens();

  useEffect(revokeTokens, [sessionManager]);
  useOnReconnect(revokeTokens);
  useOnForeground(revokeTokens);
}
