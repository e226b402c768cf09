import type { Session } from '@logbook/domain';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { SessionManager } from './session-manager';

export const SessionContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = use(SessionContext);
  if (!sessionManager) throw new Error('useSessionManager requires a SessionContext provider');
  return sessionManager;
}

export function useSession(): Session | null {
  return useStore(useSessionManager().state, (state) => state.session);
}
