import { formatDay, getLocalMinuteOfDay, type Instant } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClock, useToday } from '../../data/use-now';
import { useCurrentMember } from '../../features/members/current-member';
import { getFirstName } from '../../features/members/first-name';
import { useLanguage } from '../../i18n/use-language';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';

function getDayPart(now: Instant): 'morning' | 'day' | 'evening' {
  const hour = getLocalMinuteOfDay(now) / 60;
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 9 ? 'morning' : 'day';
}

export function HomeHeader({ hasProject }: { hasProject: boolean }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const dayPart = useClock(getDayPart);
  const { member, company } = useCurrentMember();
  const name = getFirstName(member);

  if (!hasProject) return <ScreenHeader overline={company.name} title={t('home.welcome', { name })} />;
  return (
    <ScreenHeader
      overline={formatDay(today, 'weekdayDayMonth', language)}
      title={t(`home.greetings.${dayPart}`, { name })}
    />
  );
}
