import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../Icon';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import type { TextVariant } from '../theme/typography';
import { FieldError, FieldFrame } from './FieldFrame';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  valueText: string;
  valueVariant?: TextVariant;
  icon: IconComponent;
  isOpen: boolean;
  error?: string;
  onPress: () => void;
}

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  label,
  valueText,
  valueVariant,
  icon,
  isOpen,
  error,
  onPress,
}: PickerFieldProps): ReactElement {
  return (
    <Column gap="xs">
      <Touchable label={`${label}, ${valueText}`} onPress={onPress}>
        <FieldFrame isFocused={isOpen} hasError={error !== undefined}>
          <Row isFlexible gap="xs" paddingX="md" paddingY="sm">
            <Column isFlexible>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant={valueVariant} numberOfLines={3}>
                {valueText}
              </Text>
            </Column>
            <Icon icon={icon} size={22} color="textSecondary" />
          </Row>
        </FieldFrame>
      </Touchable>
      <FieldError text={error} />
    </Column>
  );
}
