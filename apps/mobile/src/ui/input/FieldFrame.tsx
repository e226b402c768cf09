import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StatusLabel } from '../feedback/StatusLabel';
import { useAnnouncement } from '../feedback/use-announcement';
import { Column, Row } from '../layout/Box';
import { useColors } from '../theme/theme-context';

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
  useAnnouncement(text);
  if (text === undefined) return null;
  return (
    <Column role="alert" paddingY="xs">
      <StatusLabel color="danger" icon={CircleAlert} text={text} />
    </Column>
  );
}
