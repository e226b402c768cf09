import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../input/Touchable';
import { Text } from '../Text';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { useFontScale } from '../theme/use-scaled-font';
import { Column, Row } from './Box';
import { SelectionScrollView } from './SelectionScrollView';
import { Separator } from './Separator';

/** More tabs fit only when each takes the width of its label. */
const MAX_EQUAL_TAB_COUNT = 3;
const EQUAL_TAB_MIN_WIDTH = 110;
/** At a font scale of 1. It lets five tabs fit a narrow window up to 115 %. */
const MIN_TAB_PADDING = 3;

/** The tabs share the width, and scroll when a large font makes them wider than the screen. */
export function TopTabBar({ state, descriptors, navigation }: MaterialTopTabBarProps): ReactElement {
  const paddingHorizontal = MIN_TAB_PADDING * useFontScale(MAX_FONT_SCALE);

  return (
    <Column>
      <SelectionScrollView
        role="tablist"
        selectedIndex={state.index}
        itemCount={state.routes.length}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarBadge } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              style={[styles.tab, { paddingHorizontal }, state.routes.length <= MAX_EQUAL_TAB_COUNT && styles.equalTab]}
              onPress={() => navigation.navigate(route.name)}
            >
              <Row gap="xs" style={styles.label}>
                <Text
                  variant="label"
                  color={isSelected ? 'text' : 'textSecondary'}
                  weight={isSelected ? 'bold' : 'semiBold'}
                  maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                >
                  {title}
                </Text>
                {!isSelected && tabBarBadge?.()}
                {isSelected && <Column fill="selected" style={styles.indicator} />}
              </Row>
            </Touchable>
          );
        })}
      </SelectionScrollView>
      <Separator />
    </Column>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, alignItems: 'center' },
  equalTab: { flexBasis: EQUAL_TAB_MIN_WIDTH },
  label: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 2 },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
