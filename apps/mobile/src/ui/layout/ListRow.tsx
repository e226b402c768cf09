import type { ReactElement, ReactNode } from 'react';
import { applyDisplaySpacing } from '../../i18n/slovak-spacing';
import { SelectionMark } from '../input/SelectionMark';
import { Touchable } from '../input/Touchable';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { ROW_PADDING_Y } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import { Column, Row } from './Box';
import { Chevron } from './Chevron';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** A secondary line between `title` and `subtitle`. */
  detail?: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** Limits `subtitle` to one line. */
  isSubtitlePreview?: boolean;
  /** Secondary text at the trailing edge, or under the title at a large font size. */
  value?: string;
  valueColor?: ColorName;
  /** Makes `value` the row's main content and `title` its label. */
  isValueEmphasized?: boolean;
  /** A large font size leaves it out. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** What a screen reader announces for `trailing`. */
  trailingLabel?: string;
  onPress?: () => void;
  /** Makes the row a radio button or a checkbox, with its mark in place of the chevron. */
  selection?: { role: 'radio' | 'checkbox'; isSelected: boolean };
  /** Defaults to `true` for a row that opens another screen. */
  hasChevron?: boolean;
}

const MAIN_TEXT = { variant: 'label' } as const;
const SECONDARY_TEXT = { variant: 'body', color: 'textSecondary' } as const;

/** A long title wraps before it takes any width from the value or status beside it. */
const TRAILING_STYLE = { flexShrink: 0, maxWidth: '50%' } as const;

export function ListRow(props: ListRowProps): ReactElement {
  const {
    title,
    titleColor,
    subtitle,
    subtitleColor,
    value,
    valueColor,
    isValueEmphasized,
    leading,
    trailing,
    onPress,
    selection,
  } = props;
  const { hasChevron = onPress !== undefined && !selection } = props;
  const isLargeText = useIsLargeText();
  const maxLineCount = isLargeText ? 4 : 2;
  const valueText = value !== undefined && (
    <Text
      {...(isValueEmphasized ? MAIN_TEXT : SECONDARY_TEXT)}
      {...(isLargeText && !isValueEmphasized && { variant: 'detail' })}
      {...(valueColor && { color: valueColor })}
      align={isLargeText ? undefined : 'right'}
      style={!isValueEmphasized && !isLargeText && TRAILING_STYLE}
    >
      {value}
    </Text>
  );

  const content = (
    <Row
      gap="md"
      paddingX="gutter"
      style={{ minHeight: subtitle === undefined ? 56 : 64, paddingVertical: ROW_PADDING_Y }}
    >
      {!isLargeText && leading}
      <Column style={{ flexGrow: 1, flexShrink: isValueEmphasized && !isLargeText ? 0 : 1 }}>
        <Text
          {...(isValueEmphasized ? SECONDARY_TEXT : { ...MAIN_TEXT, color: titleColor })}
          numberOfLines={maxLineCount}
        >
          {applyDisplaySpacing(title)}
        </Text>
        {props.detail !== undefined && (
          <Text variant="detail" color="textSecondary">
            {props.detail}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text
            variant="detail"
            color={subtitleColor ?? 'textSecondary'}
            weight={subtitleColor && 'semiBold'}
            numberOfLines={props.isSubtitlePreview ? 1 : maxLineCount}
          >
            {subtitle}
          </Text>
        )}
        {isLargeText && valueText}
      </Column>
      {!isLargeText && valueText}
      {trailing && <Row style={TRAILING_STYLE}>{trailing}</Row>}
      {selection && <SelectionMark {...selection} />}
      {hasChevron && <Chevron />}
    </Row>
  );
  if (!onPress) return content;

  const label = [title, props.detail, subtitle, value, props.trailingLabel].filter(Boolean).join(', ');
  return (
    <Touchable label={label} role={selection?.role} aria-checked={selection?.isSelected} onPress={onPress}>
      {content}
    </Touchable>
  );
}
