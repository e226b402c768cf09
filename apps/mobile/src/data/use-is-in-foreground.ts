import { useEffect, useState } from 'react';
import { usePlatform } from '../platform/platform-context';

export function useIsInForeground(): boolean {
  const { lifecycle } = usePlatform();
  const [isInForeground, setIsInForeground] = useState(true);
  useEffect(() => lifecycle.subscribeToForeground(setIsInForeground), [lifecycle]);
  return isInForeground;
}
