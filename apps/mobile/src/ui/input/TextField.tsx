import {
  type ReactElement,
  type ReactNode,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, type TextInputInstance, View, type ViewInstance } from 'react-native';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldError, FieldFrame } from './FieldFrame';
import { ScrollIntoViewContext } from './scroll-into-view-context';
import { WindowFocusContext } from './window-focus-context';

export interface TextFieldProps extends Omit<BareInputProps, 'ref' | 'onFocus' | 'onBlur'> {
  ref?: Ref<{ focus: () => void }>;
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  /** Wraps a long value of one line. The return key still submits, and a pasted line break becomes a space. */
  isWrapping?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  minHeight?: number;
  onFocus?: () => void;
  onBlur?: () => void;
}

function getWrappingProps({ submitBehavior = 'blurAndSubmit', onChangeText }: BareInputProps): BareInputProps {
  return {
    multiline: true,
    scrollEnabled: false,
    submitBehavior,
    onChangeText: (text) => onChangeText?.(text.replace(/[\r\n]+/g, ' ')),
  };
}

export function TextField({
  ref,
  label,
  isLabelHidden,
  isWrapping = false,
  error,
  leading,
  trailing,
  minHeight,
  autoFocus = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInputInstance>(null);
  const fieldRef = useRef<ViewInstance>(null);
  const scrollIntoView = use(ScrollIntoViewContext);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const shouldFocus = use(WindowFocusContext) && autoFocus;
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  function handleFocus(): void {
    setIsFocused(true);
    scrollIntoView?.(fieldRef);
    onFocus?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View ref={fieldRef} collapsable={false} style={styles.field}>
      <FieldFrame isFocused={isFocused} hasError={error !== undefined} minHeight={minHeight}>
        {leading}
        <Pressable accessible={false} tabIndex={-1} style={styles.content} onPress={focusInput}>
          {!isLabelHidden && (
            <Text variant="caption" color="textSecondary" aria-hidden>
              {label}
            </Text>
          )}
          <BareInput
            ref={inputRef}
            aria-label={label}
            onFocus={handleFocus}
            onBlur={handleBlur}
            {...inputProps}
            {...(isWrapping && getWrappingProps(inputProps))}
          />
        </Pressable>
        {trailing}
      </FieldFrame>
      <FieldError text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  content: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
