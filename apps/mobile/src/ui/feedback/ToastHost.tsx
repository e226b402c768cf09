import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, use, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { Icon } from '../Icon';
import { TextButton } from '../input/TextButton';
import { useBottomPadding } from '../layout/ActionBar';
import { Row } from '../layout/Box';
import { Text } from '../Text';
import { FLOATING_SHADOW, SPACING } from '../theme/metrics';
import { ToastContext } from './toast-store';
import { useAnnouncement } from './use-announcement';

const TOAST_DURATION_MS = 5000;
const ACTION_BAR_CLEARANCE = 84;

/** Shows the current toast above the screen's main action. A toast without an action lets touches through. */
export function ToastHost(): ReactElement | null {
  const store = use(ToastContext);
  const toast = useStore(store, (state) => state.toast);
  const bottom = useBottomPadding() + ACTION_BAR_CLEARANCE;
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => store.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, toast]);

  if (!toast) return null;

  function handleActionPress(): void {
    store.setState({ toast: null });
    toast?.action?.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.host, { bottom, pointerEvents: toast.action ? 'auto' : 'none' }]}>
      <Row
        role="status"
        fill="panelMuted"
        radius="button"
        gap="md"
        paddingX="gutter"
        paddingY="md"
        style={styles.toast}
      >
        {toast.tone === 'danger' ? <Icon icon={CircleAlert} color="accent" /> : <Icon icon={Check} color="onPanel" />}
        <Text variant="label" weight="medium" color="onPanel" isFlexible>
          {toast.text}
        </Text>
        {toast.action && <TextButton label={toast.action.label} color="accent" onPress={handleActionPress} />}
      </Row>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SPACING.gutter, right: SPACING.gutter },
  toast: { minHeight: 52, boxShadow: FLOATING_SHADOW },
});
