import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, use } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { TextButton } from '../input/TextButton';
import { Row } from '../layout/Box';
import { EnterTransition } from '../motion/EnterTransition';
import { Text } from '../Text';
import { FLOATING_SHADOW, MAX_BAR_FONT_SCALE, SPACING } from '../theme/metrics';
import { MaxFontScaleContext, useColors, useIsLargeText } from '../theme/theme-context';
import { type Toast, ToastContext } from './toast-store';

const ICONS_BY_TONE = {
  success: { icon: Check, color: 'onPanel' },
  danger: { icon: CircleAlert, color: 'accent' },
} as const;

/** Floats `bottom` above the lower edge of its parent. Without an action it lets touches through. */
export function ToastCard({ toast, bottom }: { toast: Toast; bottom: DimensionValue }): ReactElement {
  const store = use(ToastContext);
  const colors = useColors();
  const isLargeText = useIsLargeText();

  function handleActionPress(): void {
    store.setState({ toast: null });
    toast.action?.onPress();
  }

  return (
    <EnterTransition
      kind={toast.tone === 'success' ? 'fade' : 'quickFade'}
      style={[styles.frame, { bottom }, !toast.action && styles.passive]}
    >
      <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
        <Row
          role="status"
          fill="panelMuted"
          radius="button"
          gap="md"
          paddingX="gutter"
          paddingY="md"
          style={[styles.card, { borderColor: colors.border }]}
        >
          {(!isLargeText || toast.tone === 'danger') && <Icon {...ICONS_BY_TONE[toast.tone]} />}
          <Text variant="label" weight="medium" color="onPanel" isFlexible>
            {toast.text}
          </Text>
          {toast.action && <TextButton label={toast.action.label} color="accent" onPress={handleActionPress} />}
        </Row>
      </MaxFontScaleContext>
    </EnterTransition>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    marginBottom: SPACING.sm,
  },
  card: { minHeight: 52, borderWidth: 1, boxShadow: FLOATING_SHADOW },
  passive: { pointerEvents: 'none' },
});
