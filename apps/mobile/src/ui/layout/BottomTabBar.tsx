import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Icon, type IconComponent } from '../Icon';
import { Touchable } from '../input/Touchable';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { Column, Row } from './Box';
import { Separator } from './Separator';

/** Returns the options that `BottomTabBar` reads for one tab. */
export function createTabOptions(
  title: string,
  icon: IconComponent,
): { title: string; tabBarIcon: (props: { focused: boolean }) => ReactElement } {
  return {
    title,
    tabBarIcon: ({ focused }) => <Icon icon={icon} size={22} color={focused ? 'onSelected' : 'textSecondary'} />,
  };
}

export function BottomTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  // Equal tabs would truncate the longest label as soon as the font grows.
  const flexBasis = useWindowDimensions().fontScale > 1 ? 'auto' : 0;

  return (
    <Column fill="surface" style={{ paddingBottom: Math.max(insets.bottom - SPACING.xs, SPACING.sm) }}>
      <Separator />
      <Row role="tablist" paddingX="xs">
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isSelected = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              style={[styles.tab, { flexBasis }]}
              onPress={() => navigation.navigate(route.name)}
            >
              <Column
                fill={isSelected ? 'selected' : 'surface'}
                radius="field"
                align="center"
                justify="center"
                style={styles.indicator}
              >
                {typeof tabBarIcon === 'function' && tabBarIcon({ focused: isSelected, color: '', size: 22 })}
              </Column>
              <Text
                variant="caption"
                color={isSelected ? 'text' : 'textSecondary'}
                weight={isSelected ? 'bold' : 'semiBold'}
                maxFontSizeMultiplier={1.15}
                numberOfLines={1}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingTop: 6 },
  indicator: { width: 56, height: 32 },
});
