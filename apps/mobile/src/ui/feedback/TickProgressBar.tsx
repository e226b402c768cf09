import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../layout/Box';
import { SlidingView } from '../motion/SlidingView';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';
import { useColors } from '../theme/theme-context';

interface Scale {
  maximum: number;
  minorStep: number;
  majorStep: number;
  /** Returns the label under a major tick. A new function renders every tick again. */
  formatLabel?: (value: number) => string;
}

interface TickProgressBarProps extends Scale {
  value: number;
  trackFill?: ColorName;
  tickColor?: ColorName;
  height?: number;
}

const LABEL_WIDTH = 48;

const Ticks = memo(function Ticks(props: Scale & { color: ColorName }): ReactElement[] {
  const { maximum, minorStep, majorStep, formatLabel, color } = props;
  const ticks = Array.from({ length: Math.ceil(maximum / minorStep) - 1 }, (_, index) => (index + 1) * minorStep);

  return ticks.map((tick) => {
    const isMajor = tick % majorStep === 0;
    return (
      <Column key={tick} align="center" style={[styles.tick, { left: `${(tick / maximum) * 100}%` }]}>
        <Column fill={color} style={isMajor ? styles.majorMark : styles.minorMark} />
        {isMajor && formatLabel && (
          <Text variant="caption" weight="bold" color={color} maxFontSizeMultiplier={1}>
            {formatLabel(tick)}
          </Text>
        )}
      </Column>
    );
  });
});

/** A progress bar drawn as a tape measure. The text beside it states the value for screen readers. */
export function TickProgressBar(props: TickProgressBarProps): ReactElement {
  const { value, trackFill = 'panelMuted', tickColor = 'onPanelSecondary', height = 30, ...scale } = props;
  const colors = useColors();
  const emptyFraction = 1 - Math.min(1, value / scale.maximum);

  // The fill clips a second copy of the ticks, so that a label on its edge has contrast on both sides.
  return (
    <Column aria-hidden fill={trackFill} style={[styles.track, { height }]}>
      <Ticks {...scale} color={tickColor} />
      <SlidingView offsetFraction={-emptyFraction} style={[styles.layer, { backgroundColor: colors.accent }]}>
        <SlidingView offsetFraction={emptyFraction} style={styles.layer}>
          <Ticks {...scale} color="onAccent" />
        </SlidingView>
      </SlidingView>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 6, overflow: 'hidden' },
  layer: { width: '100%', height: '100%', overflow: 'hidden' },
  tick: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, gap: 2 },
  majorMark: { width: 1.5, height: 10 },
  minorMark: { width: 1, height: 5 },
});
