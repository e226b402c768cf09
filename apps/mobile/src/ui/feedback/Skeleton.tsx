import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, useWindowDimensions } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Column, Row } from '../layout/Box';
import { Separator } from '../layout/Separator';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { useIsLargeText } from '../theme/theme-context';

const APPEARANCE_DELAY_MS = 200;
const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['70%', '82%', '60%', '74%', '66%', '78%', '56%', '72%', '64%', '80%'] as const;

/** Provide `true` around a load that is known to be slow, so that its skeleton appears at once. */
export const SlowLoadContext = createContext(false);

export function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }): ReactElement {
  return <Column fill="surfaceMuted" radius="badge" style={{ width, height }} />;
}

function PulsingView({ initialOpacity, children }: { initialOpacity: number; children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(initialOpacity);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(0.7, { duration: PULSE_DURATION_MS }), -1, true);
    opacity.set(isMotionReduced ? 1 : withSequence(withTiming(1), pulse));
  }, [isMotionReduced, opacity]);

  return <Animated.View style={style}>{children}</Animated.View>;
}

/** Mounts its pulsing blocks only after 200 ms, so that a fast load neither flashes nor pays for them. */
export function Skeleton({ fill, children }: { fill?: ColorName; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isSlowLoad = use(SlowLoadContext);
  const [isVisible, setIsVisible] = useState(isSlowLoad);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column fill={fill} accessible role="progressbar" aria-label={t('common.loading')}>
      {isVisible && <PulsingView initialOpacity={isSlowLoad ? 1 : 0}>{children}</PulsingView>}
    </Column>
  );
}

interface ListSkeletonProps {
  /** The size of a row's picture, which a large font size leaves out. */
  leadingSize?: number;
  /** Keeps the picture at a large font size. */
  isLeadingRequired?: boolean;
  hasStatusLine?: boolean;
  /** Matches the rows of a rounded card, which are lower and end without a separator. */
  isInCard?: boolean;
}

export function ListSkeleton({
  leadingSize = 44,
  isLeadingRequired = false,
  hasStatusLine = false,
  isInCard = false,
}: ListSkeletonProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasLeading = !useIsLargeText() || isLeadingRequired;
  return (
    <Skeleton fill="surface">
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <Column key={titleWidth}>
          {index > 0 && <Separator inset={SPACING.gutter + (hasLeading ? leadingSize + SPACING.md : 0)} />}
          <Row gap="md" paddingX="gutter" paddingY={isInCard ? 'md' : 'gutter'}>
            {hasLeading && <SkeletonBlock width={leadingSize} height={leadingSize} />}
            <Column isFlexible gap="sm">
              <SkeletonBlock width={titleWidth} height={16 * fontScale} />
              <SkeletonBlock width="45%" height={12 * fontScale} />
              {hasStatusLine && <SkeletonBlock width="58%" height={12 * fontScale} />}
            </Column>
          </Row>
        </Column>
      ))}
      {!isInCard && <Separator />}
    </Skeleton>
  );
}
