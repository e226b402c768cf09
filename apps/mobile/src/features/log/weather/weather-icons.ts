import { getSkyCondition, type SkyCondition, type Weather } from '@logbook/domain';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { IconComponent } from '../../../ui/Icon';

export const SKY_ICONS: Record<SkyCondition, IconComponent> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  rain: CloudRain,
  snow: CloudSnow,
  thunderstorm: CloudLightning,
};

export function getWeatherIcon(weather: Weather | null): IconComponent {
  const code = weather?.code ?? null;
  return code === null ? Thermometer : SKY_ICONS[getSkyCondition(code)];
}
