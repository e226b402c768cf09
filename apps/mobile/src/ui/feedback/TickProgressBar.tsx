import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../layout/Box';
import { Text } from '../Text';
import type { ColorName } from '../theme/colors';

interface TickProgressBarProps {
  value: number;
  maximum: number;
  minorStep: number;
  majorStep: number;
  /** Returns the label under a major tick. */
  formatLabel?: (value: number) => string;
  trackFill?: ColorName;
  tickColor?: ColorName;
  height?: number;
}

const LABEL_WIDTH = 48;

/** A progress bar drawn as a tape measure. The text beside it states the value for screen readers. */
export function TickProgressBar(props: TickProgressBarProps): ReactElement {
  const {
    value,
    maximum,
    minorStep,
    majorStep,
    formatLabel,
    trackFill = 'panelMuted',
    tickColor = 'onPanelSecondary',
    height = 30,
  } = props;
  const ticks = Array.from({ length: Math.ceil(maximum / minorStep) - 1 }, (_, index) => (index + 1) * minorStep);

  return (
    <Column aria-hidden fill={trackFill} style={[styles.track, { height }]}>
      <Column fill="accent" style={{ height, width: `${Math.min(1, value / maximum) * 100}%` }} />
      {ticks.map((tick) => {
        const isMajor = tick % majorStep === 0;
        const color = tick <= value ? 'onAccent' : tickColor;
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
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 6, overflow: 'hidden' },
  tick: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, gap: 2 },
  majorMark: { width: 1.5, height: 10 },
  minorMark: { width: 1, height: 5 },
});
