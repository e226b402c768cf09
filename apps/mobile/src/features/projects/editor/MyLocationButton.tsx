import type { Coordinates } from '@logbook/domain';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useAction } from '../../../data/use-action';
import { findLocationFix } from '../../../platform/find-location-fix';
import { usePlatform } from '../../../platform/platform-context';
import { useFailureFeedback } from '../../../ui/feedback/use-feedback';
import { IconButton } from '../../../ui/input/IconButton';
import { Square } from '../../../ui/layout/Box';
import { usePermissionRequest } from '../../../ui/sheets/use-permission-request';
import { FLOATING_SHADOW, MIN_TOUCH_SIZE } from '../../../ui/theme/metrics';
import { useColors } from '../../../ui/theme/theme-context';

export function MyLocationButton({ onLocate }: { onLocate: (position: Coordinates) => void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const platform = usePlatform();
  const showFailure = useFailureFeedback();
  const { requestPermission, permissionSheet } = usePermissionRequest('location', {
    title: t('projects.locationPermissionTitle'),
    reason: t('projects.locationPermissionReason'),
  });
  const locateSite = useAction(async () => {
    if (!(await requestPermission())) return;
    const fix = await findLocationFix(platform);
    if (fix) onLocate(fix);
    else showFailure(t('projects.noFix'));
  });

  return (
    <Square size={MIN_TOUCH_SIZE} fill="surface" radius="round" style={{ boxShadow: FLOATING_SHADOW }}>
      {locateSite.isPending ? (
        <ActivityIndicator aria-label={t('common.locating')} color={colors.text} />
      ) : (
        <IconButton icon={LocateFixed} label={t('projects.useMyLocation')} onPress={locateSite.mutate} />
      )}
      {permissionSheet}
    </Square>
  );
}
