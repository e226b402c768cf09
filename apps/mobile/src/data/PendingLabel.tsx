import type { ReactElement } from 'react';
import { UnsentLabel } from '../ui/feedback/UnsentLabel';
import { useSyncState } from './runtime-context';

/** An `UnsentLabel` that is hidden while the phone is online, where it would only flash. */
export function PendingLabel(): ReactElement | null {
  const isOnline = useSyncState((state) => state.status === 'online');
  return isOnline ? null : <UnsentLabel />;
}
