import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { animateProgress } from './animate-progress';
import { COMPLETION_DURATION_MS } from './durations';

interface CrossFadeProps {
  /** A change replaces the content. */
  contentKey: string;
  /** Set it when the new content's button reverses the previous one's action. */
  isDoubleTapIgnored?: boolean;
  children: ReactNode;
}

/** The new content ignores touches this long, so that a double tap does not also press its button. */
const DOUBLE_TAP_TIMEOUT_MS = 600;

interface LayerProps {
  isExiting: boolean;
  onExitEnd: () => void;
  children: ReactNode;
}

function Layer({ isExiting, onExitEnd, children }: LayerProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isExiting) animateProgress(opacity, { toValue: 0, durationMs: COMPLETION_DURATION_MS, onEnd: onExitEnd });
    else animateProgress(opacity, { toValue: 1, durationMs: COMPLETION_DURATION_MS });
  }, [isExiting, onExitEnd, opacity]);

  return (
    <Animated.View aria-hidden={isExiting} style={[styles.layer, isExiting && styles.exitingLayer, { opacity }]}>
      {children}
    </Animated.View>
  );
}

/** Fades the previous content out while the new content fades in. Only the new content takes space and touches. */
export function CrossFade(props: CrossFadeProps): ReactElement {
  const [latestProps, setLatestProps] = useState(props);
  const [exitingProps, setExitingProps] = useState<CrossFadeProps | null>(null);
  const [blockedKey, setBlockedKey] = useState<string | null>(null);
  const removeExitingLayer = useCallback(() => setExitingProps(null), []);

  if (props !== latestProps) {
    if (props.contentKey !== latestProps.contentKey) {
      setExitingProps(latestProps);
      setBlockedKey(props.isDoubleTapIgnored ? props.contentKey : null);
    }
    setLatestProps(props);
  }

  useEffect(() => {
    if (blockedKey === null) return undefined;
    const timer = setTimeout(() => setBlockedKey(null), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [blockedKey]);

  const layers = exitingProps ? [exitingProps, props] : [props];
  return (
    <View style={[exitingProps && styles.clippingFrame, blockedKey !== null && styles.blockedFrame]}>
      {layers.map(({ contentKey, children }) => (
        <Layer key={contentKey} isExiting={contentKey !== props.contentKey} onExitEnd={removeExitingLayer}>
          {children}
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // It also clips touches, so it applies only while a taller layer may be exiting.
  clippingFrame: { overflow: 'hidden' },
  blockedFrame: { pointerEvents: 'none' },
  layer: { gap: SPACING.sm },
  exitingLayer: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
