import { useMutation } from '@tanstack/react-query';
import type { RefreshProps } from '../ui/layout/ScrollContent';
import { useRuntime } from './runtime-context';

export function usePullToRefresh(): RefreshProps {
  const { sync } = useRuntime();
  const refresh = useMutation({ mutationFn: sync.requestSync });
  return { refreshing: refresh.isPending, onRefresh: () => refresh.mutate() };
}
