import type { ColorName } from '../../ui/theme/colors';

export function getOvertimeColor(overtimeMin: number): ColorName {
  return overtimeMin > 0 ? 'info' : 'text';
}
