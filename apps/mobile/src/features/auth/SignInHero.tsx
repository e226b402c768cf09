import { APP_ICON_SVG } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import { SIGN_IN_SVG } from '../../ui/illustrations/brand-illustrations';
import { Column, Row } from '../../ui/layout/Box';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/metrics';
import { useIsCompactHeight, useIsLargeText } from '../../ui/theme/theme-context';

/** The brand panel of the sign-in screen. It collapses when the keyboard, large text or a message needs the space. */
export function SignInHero({ hasFormMessage }: { hasFormMessage: boolean }): ReactElement {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isCollapsed = useIsLargeText() || isKeyboardVisible || (isCompactHeight && hasFormMessage);

  return (
    <Column fill="panel" style={{ paddingTop: insets.top, flexGrow: isCollapsed ? 0 : 1 }}>
      <Column gap="lg" padding="gutter">
        <Row gap="md">
          <SvgXml xml={APP_ICON_SVG} width={44} height={44} />
          <Text variant="headline" color="onPanel" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('common.appName')}
          </Text>
        </Row>
        {!isCollapsed && (
          <Text variant="largeTitle" role="heading" color="onPanel" style={styles.tagline}>
            {t('auth.tagline')}
            {'\n'}
            <Text variant="largeTitle" color="accent" style={styles.tagline}>
              {t('auth.taglineEmphasis')}
            </Text>
          </Text>
        )}
      </Column>
      {!isCollapsed && !isCompactHeight && (
        <Column aria-hidden isFlexible>
          <Column style={StyleSheet.absoluteFill}>
            <SvgXml xml={SIGN_IN_SVG} width="100%" height="100%" preserveAspectRatio="xMaxYMax meet" />
          </Column>
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  tagline: { fontSize: 36, lineHeight: 42 },
});
