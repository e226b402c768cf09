import type { ReactElement, ReactNode } from 'react';
import { IconTile } from '../feedback/IconTile';
import type { IconComponent } from '../Icon';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE } from '../theme/metrics';
import { useColors, useIsCompactHeight, useIsLargeText } from '../theme/theme-context';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

interface OptionCardProps {
  icon: IconComponent;
  title: string;
  description: string;
  isSelected: boolean;
  onSelect: () => void;
  /** The fields that belong to this option. A short window shows them only while it is selected. */
  children?: ReactNode;
}

export function OptionCard({
  icon,
  title,
  description,
  isSelected,
  onSelect,
  children,
}: OptionCardProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isCompactHeight = useIsCompactHeight();
  const borderWidth = isSelected ? 2 : 1;
  const borderColor = isSelected ? colors.selected : colors.separator;

  return (
    <Column fill="surface" radius="button" gap="gutter" style={{ borderWidth, borderColor, padding: 17 - borderWidth }}>
      <Touchable role="radio" label={`${title}, ${description}`} aria-checked={isSelected} onPress={onSelect}>
        <Row gap="md">
          {!isLargeText && <IconTile icon={icon} size={52} />}
          <Column isFlexible>
            <Text variant="headline" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {title}
            </Text>
            <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {description}
            </Text>
          </Column>
          <SelectionMark role="radio" isSelected={isSelected} />
        </Row>
      </Touchable>
      {(isSelected || !isCompactHeight) && children}
    </Column>
  );
}
