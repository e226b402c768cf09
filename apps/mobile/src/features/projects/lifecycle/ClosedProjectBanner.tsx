import { getLocalDay, type Project } from '@logbook/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Row } from '../../../ui/layout/Box';
import { MAX_BAR_FONT_SCALE } from '../../../ui/theme/metrics';
import { MaxFontScaleContext } from '../../../ui/theme/theme-context';

export function ClosedProjectBanner({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const formatRelativeDay = useRelativeDayFormat();
  if (project.closedAt === null) return null;

  const day = formatRelativeDay(getLocalDay(project.closedAt));
  return (
    <Row aria-live="polite" fill="surfaceMuted" justify="center" paddingX="gutter" paddingY="sm">
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <StatusLabel icon={Lock} color="text" text={t('projects.closedBanner', { day })} />
      </MaxFontScaleContext>
    </Row>
  );
}
