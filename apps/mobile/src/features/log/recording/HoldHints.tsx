import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon } from '../../../ui/Icon';
import { Column, Row, Square } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme/metrics';
import { useColors } from '../../../ui/theme/theme-context';

const BUTTON_SIZE = 108;

/** The microphone under the user's finger, with the directions that lock and cancel. Its ring follows `level`. */
export function HoldHints({ level, isStopping }: { level: number; isStopping: boolean }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const ringStyle = useAnimatedStyle(() => ({ transform: [{ scale: withSpring(1.14 + level * 0.2) }] }));

  return (
    <Column>
      <Row align="flex-start" style={isStopping && styles.hidden}>
        <Column isFlexible />
        <Column fill="surfaceMuted" radius="round" align="center" gap="xs" paddingY="gutter" style={styles.lockTrack}>
          <Icon icon={Lock} />
          <Icon icon={ChevronsUp} color="textSecondary" />
        </Column>
        <Column isFlexible>
          <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.lockHint}>
            {t('dictation.slideToLock')}
          </Text>
        </Column>
      </Row>
      <Row>
        <Row isFlexible gap="xs" style={isStopping && styles.hidden}>
          <Icon icon={ChevronsLeft} color="textSecondary" />
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('common.cancel')}
          </Text>
        </Row>
        <Square size={BUTTON_SIZE}>
          <Animated.View
            style={[StyleSheet.absoluteFill, styles.ring, { backgroundColor: colors.accent }, ringStyle]}
          />
          <Square size={BUTTON_SIZE} fill="accent" radius="round">
            {isStopping ? (
              <ActivityIndicator size="large" color={colors.onAccent} />
            ) : (
              <Icon icon={Mic} size={46} color="onAccent" />
            )}
          </Square>
        </Square>
        <Column isFlexible />
      </Row>
      <Text variant="label" align="center" style={styles.releaseHint}>
        {t(isStopping ? 'dictation.stopping' : 'dictation.releaseToFinish')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
  lockTrack: { width: 64, height: 140, marginBottom: -44 },
  lockHint: { margin: SPACING.md, marginRight: 0 },
  ring: { borderRadius: RADIUS.round, opacity: 0.25 },
  releaseHint: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
