import type { AbsenceKind } from '@logbook/domain';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { IconComponent } from '../../../ui/Icon';

export const ICON_BY_ABSENCE_KIND: Record<AbsenceKind, IconComponent> = {
  leave: TreePalm,
  sickness: Thermometer,
  doctor: Stethoscope,
  bad_weather: CloudRain,
};
