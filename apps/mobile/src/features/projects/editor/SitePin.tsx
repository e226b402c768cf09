import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { useColors } from '../../../ui/theme/theme-context';

/** A pin whose tip marks the centre of its parent. */
export function SitePin(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.pin}>
      <Svg width={44} height={60} viewBox="0 0 44 60">
        <Ellipse cx={22} cy={55} rx={9} ry={4} fill={colors.onAccent} opacity={0.3} />
        <Path d="M22 55C14 43 1 34 1 21a21 21 0 0 1 42 0c0 13-13 22-21 34z" fill={colors.onAccent} />
        <Circle cx={22} cy={21} r={8} fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', left: '50%', top: '50%', marginLeft: -22, marginTop: -55, pointerEvents: 'none' },
});
