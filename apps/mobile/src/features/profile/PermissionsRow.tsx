import { useNavigation } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { IconRow } from '../../ui/layout/IconRow';
import { useIsLargeText, useIsNarrow } from '../../ui/theme/theme-context';
import { usePermissionStates } from './use-permission-states';

const MISSING_PERMISSION_ICONS = { location: MapPinOff, microphone: MicOff, camera: CameraOff };

export function PermissionsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const missingName = usePermissionStates().data?.find(
    ({ status }) => status === 'denied' || status === 'approximate',
  )?.name;
  const warning = missingName && {
    icon: MISSING_PERMISSION_ICONS[missingName],
    text: t(`profile.permissions.${missingName}.missing`),
  };

  const subtitleProps = { subtitle: warning?.text, subtitleColor: 'warning' } as const;
  const trailingProps = {
    trailing: warning && <StatusLabel color="warning" {...warning} />,
    trailingLabel: warning?.text,
  };

  return (
    <IconRow
      icon={ShieldCheck}
      title={t('profile.permissions.title')}
      {...(isLargeText || isNarrow ? subtitleProps : trailingProps)}
      onPress={() => navigation.navigate('Permissions')}
    />
  );
}
