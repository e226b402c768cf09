import { type Day, formatTemperature, type LogEntry, type Weather } from '@logbook/domain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../data/runtime-context';
import { useLanguage } from '../../../i18n/use-language';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout/Box';
import { VerticalSeparator } from '../../../ui/layout/Separator';
import { Text } from '../../../ui/Text';
import { useDayShifts } from '../../attendance/shift-queries';
import { getWeatherIcon } from '../weather/weather-icons';
import { formatWeather, formatWeatherDetail } from '../weather/weather-text';

/** Returns the day's latest real weather, and a long-term average only when there is none. */
function findDayWeather(entries: LogEntry[]): Weather | null {
  const readings = entries.flatMap((entry) => entry.weather ?? []);
  return readings.findLast((weather) => weather.source !== 'climate') ?? readings.at(-1) ?? null;
}

function SummaryCell({ icon, value, detail }: { icon: IconComponent; value: string; detail: string }): ReactElement {
  return (
    <Row accessible gap="sm" style={{ flexGrow: 1 }}>
      <Icon icon={icon} size={28} />
      <Column style={{ flexShrink: 1 }}>
        <Text variant="label">{value}</Text>
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

function WeatherCell({ entries }: { entries: LogEntry[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useSyncState((state) => state.status === 'offline');
  const weather = findDayWeather(entries);
  const icon = getWeatherIcon(weather);

  if (!weather && isOffline)
    return <SummaryCell icon={icon} value={t('weather.dayUnavailable')} detail={t('weather.addedWhenOnline')} />;
  if (!weather)
    return (
      <SummaryCell
        icon={icon}
        value={t('weather.title')}
        detail={t(entries.length > 0 ? 'weather.unavailable' : 'weather.addedWithEntry')}
      />
    );

  const value =
    weather.source === 'climate' ? formatTemperature(weather.tempC, language) : formatWeather(weather, t, language);
  return <SummaryCell icon={icon} value={value} detail={formatWeatherDetail(weather, t, language)} />;
}

export function DaySummary({
  projectId,
  day,
  entries,
}: {
  projectId: string;
  day: Day;
  entries: LogEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const projectShifts = useDayShifts(day).data?.filter((shift) => shift.projectId === projectId);
  const headcount = new Set(projectShifts?.map((shift) => shift.uid)).size;

  return (
    <Row gap="md" isWrapping>
      <WeatherCell entries={entries} />
      <VerticalSeparator />
      <SummaryCell
        icon={HardHat}
        value={headcount > 0 ? t('members.count', { count: headcount }) : t('members.nobody')}
        detail={t('log.fromAttendance')}
      />
    </Row>
  );
}
