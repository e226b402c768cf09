import { type Shape, SHAPE_COLORS, SHAPE_PALETTE, type ShapeColor } from '@logbook/domain';
import Check from 'lucide-react-native/icons/check';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import PenLine from 'lucide-react-native/icons/pen-line';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../ui/Icon';
import { Button } from '../../../ui/input/Button';
import { IconButton } from '../../../ui/input/IconButton';
import { Touchable } from '../../../ui/input/Touchable';
import { Column, Row, Square } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS } from '../../../ui/theme/metrics';
import { useColors, useIsLargeText } from '../../../ui/theme/theme-context';

export interface Brush {
  tool: Shape['type'];
  color: ShapeColor;
}

interface OptionProps<Value> {
  value: Value;
  isSelected: boolean;
  onPress: () => void;
}

const TOOLS = ['pen', 'arrow', 'rectangle', 'text'] as const;
const TOOL_ICONS = { pen: PenLine, arrow: MoveUpRight, rectangle: RectangleHorizontal, text: Type };

function ColorOption({ value, isSelected, onPress }: OptionProps<ShapeColor>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const borderColor = isSelected ? colors.selected : colors.transparent;
  return (
    <Touchable role="radio" label={t(`annotator.colors.${value}`)} aria-checked={isSelected} onPress={onPress}>
      <Square size={MIN_TOUCH_SIZE} radius="round" style={{ borderWidth: 2.5, borderColor }}>
        <Square size={36} radius="round" style={{ backgroundColor: SHAPE_PALETTE[value].fill }}>
          {isSelected && (
            <Icon icon={Check} size={20} strokeWidth={2.5} color={value === 'red' ? 'onPanel' : 'onAccent'} />
          )}
        </Square>
      </Square>
    </Touchable>
  );
}

function ToolOption({ value, isSelected, onPress }: OptionProps<Brush['tool']>): ReactElement {
  const { t } = useTranslation();
  const label = t(`annotator.tools.${value}`);
  const color = isSelected ? 'onSelected' : 'text';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      fill={isSelected ? 'selected' : 'surfaceMuted'}
      style={{ flex: 1, borderRadius: RADIUS.field }}
      onPress={onPress}
    >
      <Column align="center" justify="center" style={{ minHeight: 62, gap: 2 }}>
        <Icon icon={TOOL_ICONS[value]} color={color} />
        <Text variant="detail" weight="semiBold" color={color} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Column>
    </Touchable>
  );
}

interface AnnotationToolbarProps {
  brush: Brush;
  canUndo: boolean;
  onChange: (brush: Brush) => void;
  onUndo: () => void;
}

export function AnnotationToolbar({ brush, canUndo, onChange, onUndo }: AnnotationToolbarProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const undoProps = { label: t('annotator.undo'), icon: Undo2, isDisabled: !canUndo, onPress: onUndo };

  return (
    <Column gap="md" style={{ paddingBottom: 4 }}>
      <Row justify="space-between">
        <Row role="radiogroup" gap="sm">
          {SHAPE_COLORS.map((color) => (
            <ColorOption
              key={color}
              value={color}
              isSelected={color === brush.color}
              onPress={() => onChange({ ...brush, color })}
            />
          ))}
        </Row>
        {isLargeText ? (
          <IconButton {...undoProps} fill="surfaceMuted" />
        ) : (
          <Button {...undoProps} variant="neutral" size="small" />
        )}
      </Row>
      <Row role="radiogroup" gap="sm">
        {TOOLS.map((tool) => (
          <ToolOption
            key={tool}
            value={tool}
            isSelected={tool === brush.tool}
            onPress={() => onChange({ ...brush, tool })}
          />
        ))}
      </Row>
    </Column>
  );
}
