import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { StateIllustration, type StateIllustrationName } from '../illustrations/StateIllustration';
import { Button, type ButtonProps } from '../input/Button';
import { ActionBar } from '../layout/ActionBar';
import { Column } from '../layout/Box';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { useIsCompactHeight, useIsLargeText } from '../theme/theme-context';

interface StateMessageProps {
  illustration: StateIllustrationName;
  title: string;
  hint: string;
  /** For a state that shares the screen with other content: a smaller illustration, and none in a short window. */
  isCompact?: boolean;
  /** Set it inside `ScrollContent`, whose gutters count towards the side margins. */
  isInsideGutters?: boolean;
}

/** Renders `children` between the title and the hint. */
export function StateMessage(props: StateMessageProps & { children?: ReactNode }): ReactElement {
  const { illustration, title, hint, isCompact = false, isInsideGutters = false, children } = props;
  const isCompactHeight = useIsCompactHeight();
  const hasIllustration = !useIsLargeText() && !(isCompact && isCompactHeight);
  return (
    <Column
      align="center"
      gap="sm"
      paddingX={isInsideGutters ? 'sm' : 'lg'}
      paddingY={hasIllustration ? 'lg' : 'gutter'}
    >
      {hasIllustration && <StateIllustration name={illustration} width={isCompact || isCompactHeight ? 180 : 260} />}
      <Text variant="title" role="heading" align="center" style={hasIllustration && styles.title}>
        {title}
      </Text>
      {children}
      <Text color="textSecondary" align="center">
        {hint}
      </Text>
    </Column>
  );
}

/**
 * An empty, error or no-access state that fills the rest of the screen. A compact state has its `action` under the
 * hint, because the screen docks a main action of its own. At a large font size it precedes the hint, to stay in view.
 */
export function StateView({ action, ...message }: StateMessageProps & { action?: ButtonProps }): ReactElement {
  const isLargeText = useIsLargeText();
  const inlineButton = action && message.isCompact && <Button {...action} variant="neutral" size="small" />;
  return (
    <>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <StateMessage {...message}>
          {isLargeText && inlineButton && (
            <Column paddingY="xs" style={styles.fullWidth}>
              {inlineButton}
            </Column>
          )}
        </StateMessage>
        {!isLargeText && inlineButton && (
          <Column align="center" paddingX="lg" style={styles.inlineAction}>
            {inlineButton}
          </Column>
        )}
      </ScrollView>
      {action && !message.isCompact && (
        <ActionBar>
          <Button {...action} />
        </ActionBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  title: { marginTop: SPACING.gutter },
  fullWidth: { alignSelf: 'stretch', marginHorizontal: SPACING.gutter - SPACING.lg },
  inlineAction: { marginTop: -SPACING.xs, paddingBottom: SPACING.gutter },
});
