import { formatInviteCode } from '@logbook/domain';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../platform/platform-context';
import { useCurrentMember } from '../members/current-member';

/** Returns a function that opens the share sheet with an invitation for `inviteCode`. */
export function useShareInvite(): (inviteCode: string) => Promise<void> {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const { company } = useCurrentMember();

  return (inviteCode) =>
    shareSheet.shareText(t('company.invitation', { company: company.name, code: formatInviteCode(inviteCode) }));
}
