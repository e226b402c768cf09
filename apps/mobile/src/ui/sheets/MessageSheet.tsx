import type { ReactElement, ReactNode } from 'react';
import { IconTile } from '../feedback/IconTile';
import type { IconComponent } from '../Icon';
import { Button, type ButtonProps } from '../input/Button';
import { ScreenIntro } from '../layout/ScreenIntro';
import { Text } from '../Text';
import type { Tone } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useIsCompactHeight, useIsLargeText } from '../theme/theme-context';
import { BottomSheet } from './BottomSheet';

interface MessageSheetProps {
  icon: IconComponent;
  tone: Tone;
  title: string;
  text: string;
  buttons: ButtonProps[];
  /** Controls below `buttons`. */
  footer?: ReactNode;
  onClose: () => void;
  children?: ReactNode;
  /** At a large font size, puts `children` above `text`, which would push them out of view. */
  hasUrgentContent?: boolean;
}

/** Explains one event, and offers what to do about it. */
export function MessageSheet(props: MessageSheetProps): ReactElement {
  const { icon, tone, title, text, buttons, footer, onClose, children, hasUrgentContent = false } = props;
  const isLargeText = useIsLargeText();
  const isTextLast = hasUrgentContent && isLargeText;
  const iconSize = useIsCompactHeight() ? 48 : 72;
  return (
    <BottomSheet
      onClose={onClose}
      actions={
        <>
          {buttons.map((button) => (
            <Button key={button.label} {...button} />
          ))}
          {footer}
        </>
      }
    >
      {!isLargeText && <IconTile icon={icon} tone={tone} size={iconSize} />}
      <ScreenIntro title={title}>{isTextLast ? undefined : text}</ScreenIntro>
      {children}
      {isTextLast && (
        <Text color="textSecondary" style={{ paddingBottom: SPACING.gutter }}>
          {text}
        </Text>
      )}
    </BottomSheet>
  );
}
