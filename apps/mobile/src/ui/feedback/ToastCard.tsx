import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, use } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { TextButton } from '../input/TextButton';
import { Row } from '../layout/Box';
import { Text } from '../Text';
import { FLOATING_SHADOW, SPACING } from '../theme/metrics';
import { type Toast, ToastContext } from './toast-store';

/** Floats `bottom` above the lower edge of its parent. Without an action it lets touches through. */
export function ToastCard({ toast, bottom }: { toast: Toast; bottom: DimensionValue }): ReactElement {
  const store = use(ToastContext);

  function handleActionPress(): void {
    store.setState({ toast: null });
    toast.action?.onPress();
  }

  return (
    <Row
      role="status"
      fill="panelMuted"
      radius="button"
      gap="md"
      paddingX="gutter"
      paddingY="md"
      style={[styles.card, { bottom }, !toast.action && styles.passive]}
    >
      {toast.tone === 'danger' ? <Icon icon={CircleAlert} color="accent" /> : <Icon icon={Check} color="onPanel" />}
      <Text variant="label" weight="medium" color="onPanel" isFlexible>
        {toast.text}
      </Text>
      {toast.action && <TextButton label={toast.action.label} color="accent" onPress={handleActionPress} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    marginBottom: SPACING.xs,
    minHeight: 52,
    boxShadow: FLOATING_SHADOW,
  },
  passive: { pointerEvents: 'none' },
});
