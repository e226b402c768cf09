import {
  formatDistance,
  getPrimaryShiftLabel,
  listShiftLabels,
  SEVERITY_BY_SHIFT_LABEL,
  type Shift,
  type ShiftLabel,
} from '@logbook/domain';
import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Copy from 'lucide-react-native/icons/copy';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { usePlatform } from '../../platform/platform-context';
import type { Status } from '../../ui/feedback/StatusBadge';
import type { IconComponent } from '../../ui/Icon';
import { getFirstName } from '../members/first-name';
import { useMemberNameLookup } from '../members/use-member-name-lookup';

export const ICON_BY_SHIFT_LABEL: Record<ShiftLabel, IconComponent> = {
  discarded: Ban,
  overlap: Copy,
  too_long: ClockAlert,
  unconfirmed: ClockAlert,
  out_before_in: ClockAlert,
  mocked_location: LocateOff,
  in_off_site: MapPinOff,
  clock_skew: ClockAlert,
  out_off_site: MapPinOff,
  unverified: LocateOff,
  corrected: Pencil,
  in_entered: UserRoundPen,
  on_site: MapPinCheck,
  out_entered: UserRoundPen,
};

interface ShiftStatuses {
  getPrimaryStatus: (shift: Shift) => Status;
  listStatuses: (shift: Shift) => Status[];
}

export function useShiftStatuses(): ShiftStatuses {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock } = usePlatform();
  const getMemberName = useMemberNameLookup();

  function createStatus(shift: Shift, label: ShiftLabel): Status {
    const isCheckOutLabel = label === 'out_off_site' || label === 'out_entered';
    const distanceM = isCheckOutLabel ? shift.outDistanceM : shift.inDistanceM;
    const enteredBy = isCheckOutLabel ? shift.outEnteredBy : shift.inEnteredBy;
    const text = t(`attendance.labels.${label}`, {
      distance: formatDistance(distanceM ?? 0, language),
      name: enteredBy === null ? '' : getFirstName({ displayName: getMemberName(enteredBy) }),
    });
    return { tone: SEVERITY_BY_SHIFT_LABEL[label], icon: ICON_BY_SHIFT_LABEL[label], text };
  }

  return {
    getPrimaryStatus: (shift) => createStatus(shift, getPrimaryShiftLabel(shift, clock.getNow())),
    listStatuses: (shift) => listShiftLabels(shift, clock.getNow()).map((label) => createStatus(shift, label)),
  };
}
