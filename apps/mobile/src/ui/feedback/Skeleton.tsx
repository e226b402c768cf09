import { createContext, type ReactElement, type ReactNode, use, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Column, Row } from '../layout/Box';
import { Separator } from '../layout/Separator';

const APPEARANCE_DELAY_MS = 200;
const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['70%', '82%', '60%', '74%'] as const;

/** Provide `true` around a load that is known to be slow, so that its skeleton appears at once. */
export const SlowLoadContext = createContext(false);

export function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  return <Column fill="surfaceMuted" radius="badge" style={{ width, height }} />;
}

/** Shows its pulsing blocks only after 200 ms, so that a fast load does not flash. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(use(SlowLoadContext) ? 1 : 0);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true);
    const animation = isMotionReduced ? withTiming(1) : withSequence(withTiming(1), pulse);
    // By default, Reanimated skips a delay when motion is reduced.
    opacity.set(withDelay(APPEARANCE_DELAY_MS, animation, ReduceMotion.Never));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={style}>
      {children}
    </Animated.View>
  );
}

export function ListSkeleton({ leadingSize = 44 }: { leadingSize?: number }): ReactElement {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Column key={titleWidth} fill="surface">
          <Row gap="md" padding="gutter">
            {leadingSize > 0 && <SkeletonBlock width={leadingSize} height={leadingSize} />}
            <Column isFlexible gap="sm">
              <SkeletonBlock width={titleWidth} height={16} />
              <SkeletonBlock width="45%" height={12} />
            </Column>
          </Row>
          <Separator />
        </Column>
      ))}
    </Skeleton>
  );
}
