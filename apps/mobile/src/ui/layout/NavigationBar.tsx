import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '../input/IconButton';
import { BackIcon } from '../platform-icons';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { MaxFontScaleContext } from '../theme/theme-context';
import { Column, Row } from './Box';
import { NameWithDetail } from './NameWithDetail';

interface NavigationBarProps {
  title?: string;
  subtitle?: string;
  /** Follows `subtitle`, and is never truncated. */
  subtitleDetail?: string;
  /** Replaces the subtitle's line. It is yellow, so it is only for a `DarkScreen`. */
  instruction?: string;
  /** `close` is for editors that slide up. */
  leaveAction?: 'back' | 'close';
  /** Replaces going back in the stack. */
  onLeave?: () => void;
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  subtitle,
  subtitleDetail,
  instruction,
  leaveAction = 'back',
  onLeave,
  trailing,
}: NavigationBarProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Row
      gap="xs"
      paddingX="xs"
      style={{ minHeight: 58, paddingTop: 6, paddingBottom: subtitle === undefined ? 0 : SPACING.sm }}
    >
      <IconButton
        icon={leaveAction === 'close' ? X : BackIcon}
        label={t(`common.${leaveAction}`)}
        onPress={onLeave ?? (() => navigation.goBack())}
      />
      <Column isFlexible align={Platform.OS === 'android' ? 'flex-start' : 'center'}>
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          {title !== undefined && (
            <Text variant="headline" role="heading" numberOfLines={1}>
              {title}
            </Text>
          )}
          {instruction === undefined ? (
            <NameWithDetail variant="caption" name={subtitle} detail={subtitleDetail} />
          ) : (
            <Text variant="caption" weight="bold" color="accent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {instruction}
            </Text>
          )}
        </MaxFontScaleContext>
      </Column>
      <Row justify="flex-end" style={{ minWidth: MIN_TOUCH_SIZE }}>
        {trailing}
      </Row>
    </Row>
  );
}
