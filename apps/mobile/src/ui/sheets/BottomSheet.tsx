import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastHost } from '../feedback/ToastHost';
import { IconButton } from '../input/IconButton';
import { WindowFocusContext } from '../input/window-focus-context';
import { useBottomPadding } from '../layout/ActionBar';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import { RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/theme-context';
import { useSheetMotion } from './use-sheet-motion';

interface BottomSheetProps {
  /** With a title, the sheet has a header and a close button. */
  title?: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible below the scrolling `children`. */
  actions?: ReactNode;
  /** Lets `ListRow` children reach the sheet's edges. */
  isList?: boolean;
}

/** A modal sheet that is open for as long as it is mounted. Android's back button closes it. */
export function BottomSheet({ title, subtitle, onClose, children, actions, isList }: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const marginTop = useSafeAreaInsets().top + SPACING.gutter;
  const paddingBottom = useBottomPadding();
  const { scrimStyle, sheetStyle, dragGesture, dismissSheet } = useSheetMotion(onClose);
  const [isShown, setIsShown] = useState(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={dismissSheet}
    >
      <GestureHandlerRootView style={styles.root}>
        <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}>
          <Pressable accessible={false} tabIndex={-1} style={styles.root} onPress={dismissSheet} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={SPACING.md - paddingBottom}
          style={[styles.frame, { marginTop }]}
        >
          <Animated.View
            style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom }, sheetStyle]}
            onAccessibilityEscape={dismissSheet}
          >
            <GestureDetector gesture={dragGesture}>
              <Column gap="md" paddingX="gutter" paddingY="sm">
                <Column fill="separator" radius="round" style={styles.grabber} />
                {title !== undefined && (
                  <Row gap="sm">
                    <Column isFlexible>
                      <Text variant="title" role="heading">
                        {title}
                      </Text>
                      {subtitle !== undefined && (
                        <Text variant="detail" color="textSecondary">
                          {subtitle}
                        </Text>
                      )}
                    </Column>
                    <IconButton icon={X} fill="surfaceMuted" label={t('common.close')} onPress={dismissSheet} />
                  </Row>
                )}
              </Column>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={!isList && styles.content}
            >
              <WindowFocusContext value={isShown}>{children}</WindowFocusContext>
            </ScrollView>
            {actions !== undefined && <Column style={styles.content}>{actions}</Column>}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  frame: { flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  grabber: { alignSelf: 'center', width: 40, height: 5 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
