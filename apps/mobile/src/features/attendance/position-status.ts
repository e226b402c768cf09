import type { Shift } from '@logbook/domain';
import type { TFunction } from 'i18next';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import UserRoundPen from 'lucide-react-native/icons/user-round-pen';
import type { Status } from '../../ui/feedback/StatusBadge';

/** Describes where the check-in of `shift` took place. */
export function getPositionStatus(shift: Shift, t: TFunction): Status {
  if (shift.inEnteredBy !== null) return { tone: 'info', icon: UserRoundPen, text: t('attendance.enteredByManager') };
  if (shift.inOnSite) return { tone: 'success', icon: MapPinCheck, text: t('attendance.onSite') };
  if (shift.inDistanceM === null) return { tone: 'warning', icon: LocateOff, text: t('attendance.unverified') };
  return { tone: 'warning', icon: MapPinOff, text: t('attendance.offSite') };
}
