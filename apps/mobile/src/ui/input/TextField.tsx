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
import { Pressable, StyleSheet, type TextInputInstance } from 'react-native';
import { Column } from '../layout/Box';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldError, FieldFrame } from './FieldFrame';
import { WindowFocusContext } from './window-focus-context';

export interface TextFieldProps extends Omit<BareInputProps, 'ref' | 'onFocus' | 'onBlur'> {
  ref?: Ref<{ focus: () => void }>;
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  minHeight?: number;
  onFocus?: () => void;
  onBlur?: () => void;
}

export function TextField({
  ref,
  label,
  isLabelHidden,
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
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  const shouldFocus = use(WindowFocusContext) && autoFocus;
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Column gap="xs">
      <FieldFrame isFocused={isFocused} hasError={error !== undefined} minHeight={minHeight}>
        {leading}
        <Pressable accessible={false} tabIndex={-1} style={styles.content} onPress={focusInput}>
          {!isLabelHidden && (
            <Text variant="caption" color="textSecondary" aria-hidden>
              {label}
            </Text>
          )}
          <BareInput ref={inputRef} aria-label={label} onFocus={handleFocus} onBlur={handleBlur} {...inputProps} />
        </Pressable>
        {trailing}
      </FieldFrame>
      <FieldError text={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
