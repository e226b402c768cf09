import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, use, useRef } from 'react';
import { View, type ViewInstance } from 'react-native';
import { StatusLabel } from '../feedback/StatusLabel';
import { useAnnouncement } from '../feedback/use-announcement';
import { Row } from '../layout/Box';
import { EnterTransition } from '../motion/EnterTransition';
import { SPACING } from '../theme/metrics';
import { useColors } from '../theme/theme-context';
import { ScrollIntoViewContext } from './scroll-into-view-context';

interface FieldFrameProps {
  children: ReactNode;
  isFocused?: boolean;
  hasError?: boolean;
  minHeight?: number;
}

/** The outline of every field. A thicker border takes its width from the padding, so that the content stays still. */
export function FieldFrame({
  children,
  isFocused = false,
  hasError = false,
  minHeight = 60,
}: FieldFrameProps): ReactElement {
  const colors = useColors();
  const borderWidth = isFocused || hasError ? 2 : 1;
  const validColor = isFocused ? colors.selected : colors.border;

  return (
    <Row
      fill="surface"
      radius="field"
      style={{ minHeight, borderWidth, borderColor: hasError ? colors.danger : validColor, padding: 2 - borderWidth }}
    >
      {children}
    </Row>
  );
}

export function FieldError({ text }: { text: string | undefined }): ReactElement | null {
  const viewRef = useRef<ViewInstance>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  useAnnouncement(text);
  if (text === undefined) return null;
  return (
    <View ref={viewRef} role="alert" style={{ paddingBottom: SPACING.sm }} onLayout={() => scrollIntoView?.(viewRef)}>
      <EnterTransition kind="quickFade">
        <StatusLabel color="danger" icon={CircleAlert} text={text} />
      </EnterTransition>
    </View>
  );
}
