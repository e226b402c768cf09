import { findRentalStatus, type RentalStatus, type Tool } from '@logbook/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/use-now';
import { useRelativeDayFormat } from '../../data/use-relative-day-format';
import type { IconComponent } from '../../ui/Icon';

export interface RentalLabel {
  icon: IconComponent;
  /** Absent while the rental needs no attention. */
  tone?: 'warning' | 'danger';
  text: string;
}

const STYLE_BY_STATUS: Record<RentalStatus, Omit<RentalLabel, 'text'>> = {
  running: { icon: Calendar },
  endsTomorrow: { icon: CalendarClock, tone: 'warning' },
  endsToday: { icon: CircleAlert, tone: 'danger' },
  overdue: { icon: CircleAlert, tone: 'danger' },
};

/** Returns a function that describes the rental end of a tool, if it has one. */
export function useRentalLabel(): (tool: Tool) => RentalLabel | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const formatRelativeDay = useRelativeDayFormat();

  return (tool) => {
    const status = findRentalStatus(tool, today);
    if (!status || !tool.rentalEnd) return undefined;
    const day = formatRelativeDay(tool.rentalEnd);
    return {
      ...STYLE_BY_STATUS[status],
      text: t(status === 'overdue' ? 'tools.rentalEnded' : 'tools.rentalEnds', { day }),
    };
  };
}
