import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { findLocalValue, type LocalValues, upsertLocalValue } from '../../database/local-values';

type AlertPreference = LocalValues['alertPreference'];

interface AlertSetting {
  /** `unset` until the permission is first requested, and `undefined` while it loads. */
  preference: AlertPreference | 'unset' | undefined;
  /** Whether the system allows notifications and the member has not turned alerts off. */
  isEnabled: boolean;
  /** Requests the permission, and returns whether it is granted. */
  enableAlerts: () => Promise<boolean>;
  disableAlerts: () => Promise<void>;
}

export function useAlertSetting(): AlertSetting {
  const { t } = useTranslation();
  const { services, store, uid } = useRuntime();
  const { notifications, lifecycle } = services;
  const { data: preference } = useLocalQuery({
    key: ['alertPreference'],
    topics: ['localValue'],
    read: async (database) => (await findLocalValue(database, 'alertPreference')) ?? 'unset',
  });
  const { data: hasPermission, refetch: checkPermission } = useQuery({
    queryKey: [uid, 'notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    staleTime: 0,
  });

  // The user can change the permission in the system's settings.
  useEffect(() => lifecycle.subscribeToForeground(() => void checkPermission()), [lifecycle, checkPermission]);

  function storePreference(value: AlertPreference): Promise<void> {
    return store.runWrite((write) => upsertLocalValue(write, 'alertPreference', value));
  }

  async function enableAlerts(): Promise<boolean> {
    await storePreference('on');
    const isGranted = await notifications.requestPermission(t('common.notificationChannel'));
    await checkPermission();
    return isGranted;
  }

  return {
    preference,
    isEnabled: hasPermission === true && (preference === 'on' || preference === 'unset'),
    enableAlerts,
    disableAlerts: () => storePreference('off'),
  };
}
