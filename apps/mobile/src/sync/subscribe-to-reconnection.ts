import type { Unsubscribe } from '../platform/unsubscribe';
import { isServerReachable, type SyncEngine } from './sync-engine';

/** Calls `listener` each time the server becomes reachable. */
export function subscribeToReconnection(sync: SyncEngine, listener: () => void): Unsubscribe {
  return sync.state.subscribe((state, previousState) => {
    if (isServerReachable(state) && !isServerReachable(previousState)) listener();
  });
}
