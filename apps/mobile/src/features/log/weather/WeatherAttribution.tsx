import { hasProviderWeather, type Weather, WEATHER_ATTRIBUTION } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useAction } from '../../../data/use-action';
import { usePlatform } from '../../../platform/platform-context';
import { Touchable } from '../../../ui/input/Touchable';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';

/** Links the provider when one of `readings` comes from it. */
export function WeatherAttribution({ readings }: { readings: (Weather | null)[] }): ReactElement | null {
  const { webBrowser } = usePlatform();
  const openProvider = useAction(() => webBrowser.openUrl(WEATHER_ATTRIBUTION.url));
  if (!hasProviderWeather(readings)) return null;

  return (
    <Touchable
      role="link"
      label={WEATHER_ATTRIBUTION.text}
      style={{ alignSelf: 'flex-start', paddingVertical: SPACING.gutter, marginVertical: -SPACING.gutter }}
      onPress={() => openProvider.mutate()}
    >
      <Text variant="caption" color="info" style={{ textDecorationLine: 'underline' }}>
        {WEATHER_ATTRIBUTION.text}
      </Text>
    </Touchable>
  );
}
