import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import Settings from 'lucide-react-native/icons/settings';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import type { PermissionStatus } from '../../platform/permissions';
import { usePlatform } from '../../platform/platform-context';
import { IconTile } from '../../ui/feedback/IconTile';
import { QueryView } from '../../ui/feedback/QueryView';
import { type Status, StatusBadge } from '../../ui/feedback/StatusBadge';
import { Button } from '../../ui/input/Button';
import { ActionBar } from '../../ui/layout/ActionBar';
import { Column, Row } from '../../ui/layout/Box';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { usePermissionRequest } from '../../ui/sheets/use-permission-request';
import { Text } from '../../ui/Text';
import { type PermissionState, usePermissionStates } from './use-permission-states';

const PERMISSION_ICONS = { location: MapPin, microphone: Mic, camera: Camera };

const STATUS_STYLES: Record<PermissionStatus, Omit<Status, 'text'>> = {
  granted: { tone: 'success', icon: Check },
  undetermined: { tone: 'info', icon: Info },
  approximate: { tone: 'warning', icon: TriangleAlert },
  denied: { tone: 'warning', icon: TriangleAlert },
};

function PermissionCard({ name, status, onRequested }: PermissionState & { onRequested: () => void }): ReactElement {
  const { t } = useTranslation();
  const reason = t(`profile.permissions.${name}.reason`);
  const allowLabel = t(`profile.permissions.${name}.allow`);
  const { requestPermission, permissionSheet } = usePermissionRequest(name, { title: allowLabel, reason });
  const requestAccess = useAction(() => requestPermission().then(onRequested));

  return (
    <Column fill="surface" radius="button" gap="md" padding="gutter">
      <Row gap="md" isWrapping>
        <IconTile icon={PERMISSION_ICONS[name]} />
        <Text variant="headline" role="heading" style={{ flexGrow: 1 }}>
          {t(`profile.permissions.${name}.title`)}
        </Text>
        <StatusBadge {...STATUS_STYLES[status]} text={t(`profile.permissions.statuses.${status}`)} />
      </Row>
      <Text variant="detail" color="textSecondary">
        {reason}
      </Text>
      {status !== 'granted' && (
        <Button label={allowLabel} variant="neutral" size="small" onPress={requestAccess.mutate} />
      )}
      {status !== 'granted' && permissionSheet}
    </Column>
  );
}

export function PermissionsScreen(): ReactElement {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const statesQuery = usePermissionStates();
  const openSettings = useAction(() => permissions.openSettings());

  return (
    <Screen>
      <NavigationBar title={t('profile.permissions.title')} />
      <QueryView query={statesQuery}>
        {(states) => (
          <ScrollContent>
            {states.map((state) => (
              <PermissionCard key={state.name} {...state} onRequested={() => void statesQuery.refetch()} />
            ))}
          </ScrollContent>
        )}
      </QueryView>
      <ActionBar>
        <Button label={t('permissions.openSettings')} icon={Settings} variant="neutral" onPress={openSettings.mutate} />
      </ActionBar>
    </Screen>
  );
}
