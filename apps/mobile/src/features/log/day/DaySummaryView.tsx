import {
  capitalizeText,
  countCrewByTrade,
  type CrewMember,
  type DayContent,
  formatTemperature,
  formatUnbrokenDuration,
  formatWorkingHours,
  listActualReadings,
  sumCrewMinutes,
  type Weather,
} from '@logbook/domain';
import type { TFunction } from 'i18next';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSyncState } from '../../../data/runtime-context';
import { useLanguage } from '../../../i18n/use-language';
import { Icon, type IconComponent } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/layout/Box';
import { VerticalSeparator } from '../../../ui/layout/Separator';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import { getWeatherIcon } from '../weather/weather-icons';
import { formatWeather, formatWeatherDetail } from '../weather/weather-text';
import { WeatherAttribution } from '../weather/WeatherAttribution';

interface DaySummaryViewProps {
  content: DayContent;
  /** A closed project gets no more entries, so its missing weather is final. */
  isProjectClosed?: boolean;
}

const CELL_ICON_SIZE = 28;

/** Returns the day's latest real weather, and a long-term average only when there is none. */
function findDayWeather(readings: Weather[]): Weather | null {
  return listActualReadings(readings).at(-1) ?? readings.at(-1) ?? null;
}

function SummaryCell({ icon, value, detail }: { icon: IconComponent; value: string; detail: string }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Row accessible gap="sm" style={{ flexGrow: 1, flexShrink: 1 }}>
      {!isLargeText && <Icon icon={icon} size={CELL_ICON_SIZE} />}
      <Column style={{ flexShrink: 1 }}>
        <Text variant="label">{value}</Text>
        <Text variant="detail" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

function WeatherCell({ content, isProjectClosed }: DaySummaryViewProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOffline = useSyncState((state) => state.status === 'offline');
  const weather = findDayWeather(content.summary.weatherReadings);
  const icon = getWeatherIcon(weather);

  if (!weather && isProjectClosed)
    return <SummaryCell icon={icon} value={t('weather.title')} detail={t('weather.unavailable')} />;
  if (!weather && isOffline)
    return <SummaryCell icon={icon} value={t('weather.dayUnavailable')} detail={t('weather.addedWhenOnline')} />;
  if (!weather)
    return (
      <SummaryCell
        icon={icon}
        value={t('weather.title')}
        detail={t(content.entries.length > 0 ? 'weather.unavailable' : 'weather.addedWithEntry')}
      />
    );

  const value =
    weather.source === 'climate' ? formatTemperature(weather.tempC, language) : formatWeather(weather, t, language);
  return <SummaryCell icon={icon} value={value} detail={formatWeatherDetail(weather, t, language)} />;
}

/** Formats the headcount by trade and the total hours, such as `Murár 3, tesár 2, spolu 40 h`. */
function formatCrewDetail(crew: CrewMember[], t: TFunction): string {
  const tradeCounts = crew.some(({ trade }) => trade !== null) ? countCrewByTrade(crew) : [];
  const parts = tradeCounts.map(
    ({ trade, memberCount }) => `${trade?.toLowerCase() ?? t('log.otherTrades')}\u00a0${memberCount}`,
  );
  const workedMin = sumCrewMinutes(crew);
  if (workedMin > 0) parts.push(t('log.totalHours', { duration: formatUnbrokenDuration(workedMin) }));
  return capitalizeText(parts.join(', '));
}

/** The weather, working hours and headcount. On a signed day they are those that the signer saw. */
export function DaySummaryView({ content, isProjectClosed }: DaySummaryViewProps): ReactElement {
  const { summary, entries, addenda } = content;
  const { t } = useTranslation();
  const language = useLanguage();
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  const { crew, weatherReadings } = summary;
  const crewDetail = formatCrewDetail(crew, t);
  const entryReadings = [...entries, ...addenda.entries].map((entry) => entry.weather);

  return (
    <Column gap="md">
      <Container gap="md" align="stretch">
        <WeatherCell content={content} isProjectClosed={isProjectClosed} />
        {!isLargeText && <VerticalSeparator />}
        <Row style={{ flexGrow: 1 }}>
          <SummaryCell
            icon={HardHat}
            value={crew.length > 0 ? t('members.count', { count: crew.length }) : t('members.nobody')}
            detail={formatWorkingHours(summary, language) ?? t('log.inAttendance')}
          />
        </Row>
      </Container>
      {crewDetail !== '' && (
        <Row gap="sm">
          {!isLargeText && (
            <Column align="center" style={{ width: CELL_ICON_SIZE }}>
              <Icon icon={Users} size={20} />
            </Column>
          )}
          <Text variant="detail" color="textSecondary">
            {crewDetail}
          </Text>
        </Row>
      )}
      <WeatherAttribution readings={[...weatherReadings, ...entryReadings]} />
    </Column>
  );
}
