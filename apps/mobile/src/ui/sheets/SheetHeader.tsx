import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../input/IconButton';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  caption?: string;
  onClose: () => void;
}

const DETAIL_TEXT = { variant: 'detail', color: 'textSecondary', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

export function SheetHeader({ title, subtitle, caption, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text {...DETAIL_TEXT} numberOfLines={isLargeText ? 3 : 2}>
            {subtitle}
          </Text>
        )}
        {caption !== undefined && (
          <Text {...DETAIL_TEXT} numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Column>
      <IconButton icon={X} fill="surfaceMuted" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
