import type { Tool } from '@logbook/domain';
import { useTranslation } from 'react-i18next';
import { useMember } from '../members/member-queries';
import { getDisplayStatus } from './tool-status';

/** Returns the sentence that says who has `tool` now, or where it is. */
export function useStatusText(tool: Tool | null | undefined): string {
  const { t } = useTranslation();
  const holder = useMember(tool?.holderUid ?? null);
  return tool ? t(`tools.currentStatus.${getDisplayStatus(tool)}`, { name: holder?.displayName ?? '' }) : '';
}
