import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../input/IconButton';
import { Column, Row } from '../layout/Box';
import { NameWithDetail } from '../layout/NameWithDetail';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE } from '../theme/metrics';
import { MaxFontScaleContext, useIsLargeText } from '../theme/theme-context';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  subtitleDetail?: string;
  caption?: string;
  onClose: () => void;
}

/** The padding keeps descenders from being clipped, and the margin cancels its height. */
const TITLE_STYLE = { paddingBottom: 2, marginBottom: -2 };
const DETAIL_TEXT = { variant: 'detail', color: 'textSecondary', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

export function SheetHeader({ title, subtitle, subtitleDetail, caption, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const maxLineCount = useIsLargeText() ? 3 : 2;
  return (
    <Row gap="sm">
      <Column isFlexible>
        <Text
          variant="title"
          role="heading"
          numberOfLines={2}
          style={TITLE_STYLE}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitleDetail !== undefined && (
          <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
            <NameWithDetail variant="detail" name={subtitle} detail={subtitleDetail} />
          </MaxFontScaleContext>
        )}
        {subtitle !== undefined && subtitleDetail === undefined && (
          <Text {...DETAIL_TEXT} numberOfLines={caption === undefined ? maxLineCount : 1}>
            {subtitle}
          </Text>
        )}
        {caption !== undefined && (
          <Text {...DETAIL_TEXT} numberOfLines={1}>
            {caption}
          </Text>
        )}
      </Column>
      <Column style={{ alignSelf: 'flex-start' }}>
        <IconButton icon={X} fill="surfaceMuted" label={t('common.close')} onPress={onClose} />
      </Column>
    </Row>
  );
}
