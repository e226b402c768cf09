import {
  findReviewLabel,
  formatDistance,
  formatShiftTimes,
  formatTime,
  getLocalDay,
  getPrimaryShiftLabel,
  isResolutionNeeded,
  isReviewNeeded,
  SEVERITY_BY_SHIFT_LABEL,
  type Shift,
  type ShiftLabel,
} from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useKeyedNow } from '../../../data/use-now';
import { useRelativeDayFormat } from '../../../data/use-relative-day-format';
import { useAttentionCandidates } from '../../../features/attendance/shift-queries';
import { ICON_BY_SHIFT_LABEL } from '../../../features/attendance/use-shift-statuses';
import { useMemberNameLookup } from '../../../features/members/use-member-name-lookup';
import { useLanguage } from '../../../i18n/use-language';
import { shortenName } from '../../../ui/shorten-name';
import { useDetailJoin } from '../../../ui/use-detail-join';
import type { AttentionItem } from './attention-item';

export function useShiftAttention(): AttentionItem[] {
  const { t } = useTranslation();
  const joinDetails = useDetailJoin();
  const language = useLanguage();
  const navigation = useNavigation();
  const { uid } = useRuntime();
  const formatRelativeDay = useRelativeDayFormat();
  const getMemberName = useMemberNameLookup();
  const candidates = useAttentionCandidates();
  const now = useKeyedNow((time) => candidates.map((shift) => getPrimaryShiftLabel(shift, time)).join());

  function formatTitle(shift: Shift, label: ShiftLabel): string {
    switch (label) {
      case 'too_long':
      case 'unconfirmed':
      case 'overlap':
      case 'out_before_in':
      case 'mocked_location':
      case 'clock_skew':
      case 'out_off_site':
        return t(`attendance.attention.${label}`);
      default:
        return t('attendance.attention.offSite');
    }
  }

  function listDetails(shift: Shift, label: ShiftLabel): string[] {
    const day = formatRelativeDay(shift.day);
    const time = formatTime(shift.inAt);
    if (label === 'in_off_site') return [day, formatDistance(shift.inDistanceM ?? 0, language)];
    if (label === 'overlap') return [day, time];
    if (shift.outAt !== null) return [day, formatShiftTimes(shift, language)];
    return [t(shift.day === getLocalDay(now) ? 'attendance.sinceTime' : 'attendance.sinceDayAndTime', { day, time })];
  }

  function createItem(shift: Shift): AttentionItem {
    const reviewLabel = isResolutionNeeded(shift, now) ? undefined : findReviewLabel(shift);
    const label = reviewLabel ?? getPrimaryShiftLabel(shift, now);
    const memberName = shortenName(getMemberName(shift.uid));
    return {
      key: shift.id,
      kind: 'shift',
      icon: ICON_BY_SHIFT_LABEL[label],
      tone: SEVERITY_BY_SHIFT_LABEL[label],
      title: formatTitle(shift, label),
      subtitle: joinDetails([memberName, ...listDetails(shift, label)]),
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Attendance', params: { day: shift.day, shiftId: shift.id } }),
    };
  }

  /** Puts the shifts that the totals omit first, because the collapsed list shows only the first few. */
  function compareShifts(left: Shift, right: Shift): number {
    const urgencyOrder = Number(isResolutionNeeded(right, now)) - Number(isResolutionNeeded(left, now));
    return urgencyOrder || right.inAt.localeCompare(left.inAt);
  }

  // A manager has already seen the explanation of their own off-site check-in.
  return candidates
    .filter((shift) => isResolutionNeeded(shift, now) || (isReviewNeeded(shift) && shift.uid !== uid))
    .sort(compareShifts)
    .map(createItem);
}
