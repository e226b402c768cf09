import { type ReactElement, type ReactNode, useState } from 'react';
import { Animated, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissSuccessToastOnMount } from '../feedback/toast-store';
import { ToastAnchor } from '../feedback/ToastAnchor';
import { WindowFocusContext } from '../input/window-focus-context';
import { Column } from '../layout/Box';
import { useBottomPadding } from '../layout/use-bottom-padding';
import { useSheetMotion } from '../motion/use-sheet-motion';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, MAX_TITLED_SHEET_FONT_SCALE, RADIUS, SPACING } from '../theme/metrics';
import { MaxFontScaleContext, useColors } from '../theme/theme-context';
import { DiscardButtons, type DiscardHandlers, DiscardQuestion } from './DiscardPrompt';
import { SheetBody } from './SheetBody';
import { SheetHeader } from './SheetHeader';

interface BottomSheetProps {
  /** With a title, the sheet has a header and a close button. */
  title?: string;
  subtitle?: string;
  /** Follows `subtitle` on one line, and is never truncated. */
  subtitleDetail?: string;
  /** A single line below `subtitle`. */
  caption?: string;
  /** For a sheet with several pages. Another page starts at its top. */
  pageName?: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons that stay visible below the scrolling `children`. */
  actions?: ReactNode;
  /** Lets `ListRow` children reach the sheet's edges. */
  isList?: boolean;
  /** Makes the sheet ask before a swipe, the scrim or a back action closes it. */
  hasUnsavedInput?: boolean;
  /** Shows the discard question while it is set, for a control in `children` that leaves the sheet. */
  discardPrompt?: DiscardHandlers;
}

/** A modal sheet that is open for as long as it is mounted. Android's back button closes it. */
export function BottomSheet(props: BottomSheetProps): ReactElement {
  const { title, subtitle, caption, onClose, children, actions, isList, hasUnsavedInput } = props;
  const colors = useColors();
  // In the dark theme, the scrim alone does not separate the sheet from a panel behind it.
  const topEdgeShadow = `0 -1px 0 ${colors.separator}`;
  const maxBodyFontScale = title === undefined ? MAX_FONT_SCALE : MAX_TITLED_SHEET_FONT_SCALE;
  const marginTop = useSafeAreaInsets().top + SPACING.gutter;
  const paddingBottom = useBottomPadding();
  const [isClosePromptShown, setIsClosePromptShown] = useState(false);
  const closePrompt = { onDiscard: onClose, onKeep: () => setIsClosePromptShown(false) };
  const prompt = isClosePromptShown ? closePrompt : props.discardPrompt;
  const togglePrompt = prompt ? prompt.onKeep : () => setIsClosePromptShown(true);
  const { scrimStyle, sheetStyle, dragGesture, dismissSheet } = useSheetMotion(
    onClose,
    hasUnsavedInput ? togglePrompt : undefined,
  );
  const visibleActions = prompt ? <DiscardButtons {...prompt} /> : actions;
  const [isShown, setIsShown] = useState(false);
  useDismissSuccessToastOnMount();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={dismissSheet}
    >
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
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
              style={[
                styles.sheet,
                { backgroundColor: colors.surface, boxShadow: topEdgeShadow, paddingBottom },
                sheetStyle,
              ]}
              onAccessibilityEscape={dismissSheet}
            >
              <GestureDetector gesture={dragGesture}>
                <Column gap="md" paddingX="gutter" paddingY="sm">
                  <Column fill="separator" radius="round" style={styles.grabber} />
                  {title !== undefined && !prompt && (
                    <SheetHeader
                      title={title}
                      subtitle={subtitle}
                      subtitleDetail={props.subtitleDetail}
                      caption={caption}
                      onClose={dismissSheet}
                    />
                  )}
                </Column>
              </GestureDetector>
              {/* The hidden body stays mounted, so that it keeps its input. */}
              <Column style={prompt ? styles.hidden : styles.frame}>
                <SheetBody key={props.pageName} style={!isList && styles.content}>
                  <MaxFontScaleContext value={maxBodyFontScale}>
                    <WindowFocusContext value={isShown}>{children}</WindowFocusContext>
                  </MaxFontScaleContext>
                </SheetBody>
              </Column>
              {prompt && (
                <SheetBody style={styles.content}>
                  <DiscardQuestion />
                </SheetBody>
              )}
              <Column style={visibleActions !== undefined && styles.content}>
                <ToastAnchor />
                <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>{visibleActions}</MaxFontScaleContext>
              </Column>
            </Animated.View>
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </MaxFontScaleContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, justifyContent: 'flex-end' },
  frame: { flexShrink: 1 },
  hidden: { display: 'none' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.panel, borderTopRightRadius: RADIUS.panel },
  grabber: { alignSelf: 'center', width: 40, height: 5 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
