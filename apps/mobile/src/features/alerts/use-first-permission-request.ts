import { useEffect } from 'react';
import { useAction } from '../../data/use-action';
import { useMembers } from '../members/member-queries';
import { useAlertSetting } from './use-alert-setting';

/** Requests the notification permission once, on the first screen with tasks or chat that has someone to alert. */
export function useFirstPermissionRequest(): void {
  const { preference, enableAlerts } = useAlertSetting();
  const { data: members = [] } = useMembers();
  const { mutate: requestPermission } = useAction(enableAlerts);
  const hasColleagueWithApp = members.filter((member) => member.active && member.hasAccount).length > 1;
  const shouldRequest = preference === 'unset' && hasColleagueWithApp;

  useEffect(() => {
    if (shouldRequest) requestPermission();
  }, [shouldRequest, requestPermission]);
}
