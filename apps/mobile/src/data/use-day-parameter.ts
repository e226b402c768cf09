import type { Day } from '@logbook/domain';
import { useEffect } from 'react';
import { useToday } from './use-now';

interface DayRouteProps {
  route: { params?: { day?: Day } };
  navigation: { setParams: (params: { day?: Day }) => void };
}

/**
 * Returns the route's `day` parameter, or today. It clears a parameter that equals today, so that a screen left open
 * overnight follows the date and backdates nothing.
 */
export function useDayParameter({ route, navigation }: DayRouteProps): Day {
  const today = useToday();
  const day = route.params?.day;

  useEffect(() => {
    if (day === today) navigation.setParams({ day: undefined });
  }, [day, today, navigation]);

  return day ?? today;
}
