import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from '../Icon';
import { Row } from '../layout/Box';
import { SelectionScrollView } from '../layout/SelectionScrollView';
import { SPACING } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';
import { ChoiceChip } from './ChoiceChip';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string; icon?: IconComponent }[];
  value: Value;
  /** Sizes two segments by their labels instead of equally, for a control that shares its row. */
  isCompact?: boolean;
  onChange: (value: Value) => void;
}

/** More than two segments scroll sideways, into the gutters, when they do not fit. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  isCompact = false,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const isLargeText = useIsLargeText();
  const isScrolling = options.length > 2;
  const hasEqualSegments = options.length === 2 && (isLargeText || !isCompact);
  const segments = (
    <Row role="radiogroup" fill="surfaceMuted" radius="field" align="stretch" isWrapping={!isScrolling}>
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          style={hasEqualSegments && styles.equalSegment}
          unselectedColor="textSecondary"
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );

  if (!isScrolling) return segments;
  return (
    <SelectionScrollView
      selectedIndex={options.findIndex((option) => option.value === value)}
      itemCount={options.length}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {segments}
    </SelectionScrollView>
  );
}

const styles = StyleSheet.create({
  equalSegment: { flexBasis: '50%' },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  scrollContent: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: SPACING.gutter },
});
