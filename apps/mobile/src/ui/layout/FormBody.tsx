import { type ReactElement, type ReactNode, useState } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SPACING } from '../theme/metrics';
import { ActionBar } from './ActionBar';
import { SCROLL_CONTENT_STYLE } from './ScrollContent';
import { useBottomPadding } from './use-bottom-padding';
import { useScrollEdge } from './use-scroll-edge';

interface FormBodyProps {
  children: ReactNode;
  /** The buttons of the `ActionBar`. */
  actions: ReactNode;
  contentStyle?: ViewStyle;
}

/** The room under the caret for the rest of its field and a line of error text. */
const CARET_CLEARANCE = 56;

/** The body of a screen with text fields. It keeps `actions` above the keyboard, and the focused field above both. */
export function FormBody({ children, actions, contentStyle = SCROLL_CONTENT_STYLE }: FormBodyProps): ReactElement {
  const bottomPadding = useBottomPadding();
  const { fontScale } = useWindowDimensions();
  const { edgeLine, handleScroll } = useScrollEdge();
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);

  return (
    <>
      {edgeLine}
      <KeyboardAwareScrollView
        bottomOffset={actionBarHeight + CARET_CLEARANCE * fontScale}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={handleScroll}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottomPadding - SPACING.md }}
        onLayout={(event) => setActionBarHeight(event.nativeEvent.layout.height)}
      >
        <ActionBar isUnderLongContent={contentHeight > viewportHeight + SPACING.lg}>{actions}</ActionBar>
      </KeyboardStickyView>
    </>
  );
}
