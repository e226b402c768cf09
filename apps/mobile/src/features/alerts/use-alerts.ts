import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime, useSyncState } from '../../data/runtime-context';
import { useLanguage } from '../../i18n/use-language';
import { isServerReachable } from '../../sync/sync-engine';
import { startPushRegistration, startPushUnregistration } from './push-registration';
import { useAlertSetting } from './use-alert-setting';

/**
 * Keeps the server's push registration current, and opens tapped alerts. The token is also registered without the
 * permission, so that alerts start as soon as the user grants it.
 */
export function useAlerts(): void {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const language = useLanguage();
  const isOnline = useSyncState(isServerReachable);
  const { preference } = useAlertSetting();
  const isReady = isOnline && preference !== undefined;
  const isTurnedOff = preference === 'off';

  useEffect(() => {
    if (!isReady) return undefined;
    return isTurnedOff ? startPushUnregistration(runtime) : startPushRegistration(runtime, language);
  }, [runtime, language, isReady, isTurnedOff]);

  useEffect(
    () => runtime.services.notifications.subscribeToAlertTaps((target) => navigation.navigate('Alert', { target })),
    [runtime, navigation],
  );
}
