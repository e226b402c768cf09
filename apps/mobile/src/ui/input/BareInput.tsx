import { type ReactElement, type Ref, use } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';
import { ColorSchemeContext, MaxFontScaleContext, useColors } from '../theme/theme-context';
import { type TextVariant, TYPOGRAPHY } from '../theme/typography';
import { useScaledFont } from '../theme/use-scaled-font';

export interface BareInputProps extends Omit<TextInputProps, 'allowFontScaling'> {
  ref?: Ref<TextInputInstance>;
  variant?: TextVariant;
}

/** A `TextInput` in the app's type and colours, without an outline. */
export function BareInput({ variant = 'body', style, ...inputProps }: BareInputProps): ReactElement {
  const colors = useColors();
  const inheritedMaxFontScale = use(MaxFontScaleContext);
  const scaledFont = useScaledFont(TYPOGRAPHY[variant], inputProps.maxFontSizeMultiplier ?? inheritedMaxFontScale);
  // A line height misplaces the text of a single-line input on iOS.
  const { lineHeight, ...font } = { ...TYPOGRAPHY[variant], ...scaledFont };

  return (
    <TextInput
      keyboardAppearance={use(ColorSchemeContext)}
      allowFontScaling={false}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      style={[
        styles.reset,
        font,
        { color: colors.text, minHeight: lineHeight },
        inputProps.multiline && { lineHeight, textAlignVertical: 'top' },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  reset: { padding: 0, minWidth: 0 },
});
