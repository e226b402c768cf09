import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { BareInput } from './BareInput';
import { FieldError, FieldFrame } from './FieldFrame';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChange: (digits: string) => void;
  error?: string;
}

/** One box per digit, under a single invisible input, so that pasting and one-time-code autofill work. */
export function CodeInput({ label, length, value, onChange, error }: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Column gap="xs">
      <Row gap="sm">
        {Array.from({ length }, (_, index) => {
          const isCurrent = isFocused && index === value.length;
          return (
            <Column key={index} aria-hidden isFlexible style={index === length / 2 && styles.secondGroup}>
              <FieldFrame isFocused={isCurrent} hasError={error !== undefined} minHeight={72}>
                <Column isFlexible align="center">
                  {isCurrent ? (
                    <Column fill="text" style={styles.caret} />
                  ) : (
                    <Text variant="largeTitle">{value[index]}</Text>
                  )}
                </Column>
              </FieldFrame>
            </Column>
          );
        })}
        <BareInput
          aria-label={label}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          value={value}
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, length))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </Row>
      <FieldError text={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  secondGroup: { marginLeft: SPACING.sm },
  caret: { width: 2, height: 32 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
