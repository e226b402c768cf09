import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../input/IconButton';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';

export function SheetHeader({
  title,
  subtitle,
  onClose,
}: {
  title: string;
  subtitle?: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="detail"
            color="textSecondary"
            numberOfLines={isLargeText ? 3 : 2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {subtitle}
          </Text>
        )}
      </Column>
      <IconButton icon={X} fill="surfaceMuted" label={t('common.close')} onPress={onClose} />
    </Row>
  );
}
