import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Row } from '../layout/Box';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../theme/metrics';
import { useColors } from '../theme/theme-context';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  icon?: IconComponent;
  isSelected: boolean;
  unselectedColor?: ColorName;
  onPress: () => void;
}

const BORDER_WIDTH = 2;

/** One of a row of choices. The chips grow to fill their row. */
export function ChoiceChip({
  label,
  icon,
  isSelected,
  unselectedColor = 'text',
  onPress,
}: ChoiceChipProps): ReactElement {
  const colors = useColors();
  const color = isSelected ? 'text' : unselectedColor;
  const borderColor = isSelected ? colors.selected : colors.surfaceMuted;

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      fill={isSelected ? 'surface' : 'surfaceMuted'}
      style={{ flexGrow: 1, flexShrink: 1, borderRadius: RADIUS.field, borderWidth: BORDER_WIDTH, borderColor }}
      onPress={() => onPress()}
    >
      <Row
        justify="center"
        paddingX="sm"
        paddingY="xs"
        style={{ minHeight: MIN_TOUCH_SIZE - 2 * BORDER_WIDTH, minWidth: MIN_TOUCH_SIZE, gap: 6 }}
      >
        {icon && <Icon icon={icon} size={20} color={color} />}
        <Text
          variant="control"
          color={color}
          weight={isSelected ? 'bold' : 'semiBold'}
          align="center"
          numberOfLines={2}
        >
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
