import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, type IconComponent } from '../Icon';
import { Column, Row } from '../layout/Box';
import { Text } from '../Text';
import type { TextVariant } from '../theme/typography';
import { FieldError, FieldFrame } from './FieldFrame';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  label: string;
  /** Without it, the field shows `placeholder`. */
  valueText: string | undefined;
  placeholder?: string;
  valueVariant?: TextVariant;
  icon: IconComponent;
  isOpen: boolean;
  error?: string;
  onPress: () => void;
}

/** Unlike `flex: 1`, it lets a field that has no width of its own take the width of its value. */
const CONTENT_WIDTH_STYLE = { flexGrow: 1, flexShrink: 1 };

/** A field whose value is chosen in a picker or a sheet. */
export function PickerField({
  label,
  valueText,
  placeholder,
  valueVariant,
  icon,
  isOpen,
  error,
  onPress,
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText ?? placeholder ?? t('common.choose');

  return (
    <Column gap="xs">
      <Touchable label={`${label}, ${text}`} onPress={onPress}>
        <FieldFrame isFocused={isOpen} hasError={error !== undefined}>
          <Row gap="sm" paddingX="md" paddingY="sm" style={CONTENT_WIDTH_STYLE}>
            <Column style={CONTENT_WIDTH_STYLE}>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
              <Text variant={valueVariant} color={valueText === undefined ? 'textSecondary' : 'text'} numberOfLines={3}>
                {text}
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
