import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../input/IconButton';
import { MAX_BAR_FONT_SCALE } from '../theme/metrics';
import { MaxFontScaleContext } from '../theme/theme-context';
import { Column, Row } from './Box';

interface PeriodPagerProps {
  unit: 'day' | 'month';
  onStep: (offset: -1 | 1) => void;
  /** The name of the current period. */
  children: ReactNode;
}

export function PeriodPager({ unit, onStep, children }: PeriodPagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <IconButton
        icon={ChevronLeft}
        fill="surfaceMuted"
        label={t(`attendance.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <Column isFlexible align="center" aria-live="polite">
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{children}</MaxFontScaleContext>
      </Column>
      <IconButton
        icon={ChevronRight}
        fill="surfaceMuted"
        label={t(`attendance.next.${unit}`)}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
