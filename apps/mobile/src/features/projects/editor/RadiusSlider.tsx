import { formatDistance, MAX_RADIUS_M, MIN_RADIUS_M } from '@logbook/domain';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useLanguage } from '../../../i18n/use-language';
import { usePlatform } from '../../../platform/platform-context';
import { TickProgressBar } from '../../../ui/feedback/TickProgressBar';
import { Icon } from '../../../ui/Icon';
import { IconButton } from '../../../ui/input/IconButton';
import { Column, Row } from '../../../ui/layout/Box';
import { SlidingView } from '../../../ui/motion/SlidingView';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';
import { getLargerRadiusM, getNearestRadiusM, getRadiusFraction, getSmallerRadiusM } from './radius-scale';

const TICK_COUNT = 20;
const THUMB_WIDTH = 24;

/** Screen readers use the two buttons; the track is hidden from them. */
export function RadiusSlider({
  radiusM,
  onChange,
}: {
  radiusM: number;
  onChange: (radiusM: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { haptics } = usePlatform();
  const [trackWidth, setTrackWidth] = useState(1);
  const fraction = getRadiusFraction(radiusM);

  function changeRadius(nextRadiusM: number): void {
    if (nextRadiusM === radiusM) return;
    haptics.playFeedback('selection');
    onChange(nextRadiusM);
  }

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-4, 4],
    onUpdate: ({ x }) => changeRadius(getNearestRadiusM(x / trackWidth)),
  });

  return (
    <Row gap="md" align="flex-start">
      <IconButton
        icon={Minus}
        fill="surfaceMuted"
        label={t('projects.decreaseRadius')}
        onPress={() => changeRadius(getSmallerRadiusM(radiusM))}
      />
      <Column aria-hidden isFlexible>
        <GestureDetector gesture={dragGesture}>
          <Column
            justify="center"
            style={styles.track}
            onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          >
            <TickProgressBar
              value={fraction * TICK_COUNT}
              maximum={TICK_COUNT}
              minorStep={1}
              majorStep={4}
              height={24}
              trackFill="surfaceMuted"
              tickColor="textSecondary"
            />
            <SlidingView offsetFraction={fraction} style={styles.thumb}>
              <Column isFlexible fill="selected" radius="badge" align="center" justify="center">
                <Icon icon={GripVertical} size={16} color="onSelected" />
              </Column>
            </SlidingView>
          </Column>
        </GestureDetector>
        <Row justify="space-between">
          {[MIN_RADIUS_M, MAX_RADIUS_M].map((limitM) => (
            <Text key={limitM} variant="caption" color="textSecondary">
              {formatDistance(limitM, language)}
            </Text>
          ))}
        </Row>
      </Column>
      <IconButton
        icon={Plus}
        fill="surfaceMuted"
        label={t('projects.increaseRadius')}
        onPress={() => changeRadius(getLargerRadiusM(radiusM))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: MIN_TOUCH_SIZE },
  thumb: { width: THUMB_WIDTH, height: 44, marginLeft: -THUMB_WIDTH / 2 },
});
