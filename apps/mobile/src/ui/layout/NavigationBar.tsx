import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '../input/IconButton';
import { BackIcon } from '../platform-icons';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { Column, Row } from './Box';

interface NavigationBarProps {
  title?: string;
  subtitle?: string;
  /** `close` is for editors that slide up. */
  leaveAction?: 'back' | 'close';
  /** Replaces going back in the stack. */
  onLeave?: () => void;
  trailing?: ReactNode;
}

export function NavigationBar({
  title,
  subtitle,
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
        {title !== undefined && (
          <Text variant="headline" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row justify="flex-end" style={{ minWidth: MIN_TOUCH_SIZE }}>
        {trailing}
      </Row>
    </Row>
  );
}
