import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, useWindowDimensions } from 'react-native';
import { Touchable } from '../input/Touchable';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { Column, Row } from './Box';
import { Separator } from './Separator';

/** The tabs share the width, and scroll when a large font makes them wider than the screen. */
export function TopTabBar({ state, descriptors, navigation }: MaterialTopTabBarProps): ReactElement {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const { width: windowWidth } = useWindowDimensions();
  const [contentWidth, setContentWidth] = useState(0);
  // The first tab is visible at offset 0 and the last at the maximum offset, so a proportional offset shows any tab.
  const selectedTabOffset = (Math.max(0, contentWidth - windowWidth) * state.index) / (state.routes.length - 1);

  useEffect(() => scrollViewRef.current?.scrollTo({ x: selectedTabOffset }), [selectedTabOffset]);

  return (
    <Column>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
        onContentSizeChange={(width) => setContentWidth(width)}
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
              style={styles.tab}
              onPress={() => navigation.navigate(route.name)}
            >
              <Row gap="xs" style={styles.label}>
                <Text
                  variant="label"
                  color={isSelected ? 'text' : 'textSecondary'}
                  weight={isSelected ? 'bold' : 'semiBold'}
                >
                  {title}
                </Text>
                {tabBarBadge?.()}
                {isSelected && <Column fill="selected" style={styles.indicator} />}
              </Row>
            </Touchable>
          );
        })}
      </ScrollView>
      <Separator />
    </Column>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 6 },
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
