import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { MemberRuntime } from '../sync/member-runtime';
import type { SyncState } from '../sync/sync-engine';

export const RuntimeContext = createContext<MemberRuntime | null>(null);

export function useRuntime(): MemberRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useSyncState<Selection>(selector: (state: SyncState) => Selection): Selection {
  return useStore(useRuntime().sync.state, selector);
}
