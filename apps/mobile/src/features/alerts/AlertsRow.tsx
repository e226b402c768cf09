import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import { Icon } from '../../ui/Icon';
import { SwitchRow } from '../../ui/input/SwitchRow';
import { PermissionSheet } from '../../ui/sheets/PermissionSheet';
import { useAlertSetting } from './use-alert-setting';

/** Turns the task and chat alerts of this phone on or off. */
export function AlertsRow(): ReactElement {
  const { t } = useTranslation();
  const { isEnabled, enableAlerts, disableAlerts } = useAlertSetting();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const changeSetting = useAction(async (shouldEnable: boolean) => {
    if (shouldEnable) setIsSheetOpen(!(await enableAlerts()));
    else await disableAlerts();
  });

  return (
    <>
      <SwitchRow
        title={t('alerts.title')}
        leading={<Icon icon={Bell} color="textSecondary" />}
        value={isEnabled}
        onChange={changeSetting.mutate}
      />
      {isSheetOpen && (
        <PermissionSheet
          permission="notifications"
          title={t('alerts.permissionTitle')}
          reason={t('alerts.permissionReason')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
