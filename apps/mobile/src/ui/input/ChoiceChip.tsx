import { type ReactElement, use } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon, type IconComponent } from '../Icon';
import { Row } from '../layout/Box';
import { EnterTransition } from '../motion/EnterTransition';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { MaxFontScaleContext, useColors } from '../theme/theme-context';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  icon?: IconComponent;
  isSelected: boolean;
  unselectedColor?: ColorName;
  style?: ViewProps['style'];
  onPress: () => void;
}

/** One of a row of choices. The chips grow to fill their row. */
export function ChoiceChip({
  label,
  icon,
  isSelected,
  unselectedColor = 'text',
  style,
  onPress,
}: ChoiceChipProps): ReactElement {
  const colors = useColors();
  const maxFontScale = Math.min(use(MaxFontScaleContext), MAX_BAR_FONT_SCALE);
  const color = isSelected ? 'text' : unselectedColor;

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      fill="surfaceMuted"
      style={[styles.chip, style]}
      onPress={() => onPress()}
    >
      {isSelected && (
        <EnterTransition
          kind="quickFade"
          style={[
            StyleSheet.absoluteFill,
            styles.outline,
            { backgroundColor: colors.surface, borderColor: colors.selected },
          ]}
        />
      )}
      <Row justify="center" style={styles.content}>
        {icon && <Icon icon={icon} size={20} color={color} />}
        <Text
          variant="control"
          color={color}
          weight={isSelected ? 'bold' : 'semiBold'}
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale}
          style={styles.label}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, flexShrink: 1, borderRadius: RADIUS.field },
  outline: { borderRadius: RADIUS.field, borderWidth: 2 },
  content: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, gap: 2, padding: 6 },
  // The caron of a final ď or ľ overhangs the text, and only padding keeps it from being clipped.
  label: { paddingHorizontal: SPACING.xs },
});
