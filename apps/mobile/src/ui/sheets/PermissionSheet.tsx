import BellOff from 'lucide-react-native/icons/bell-off';
import CameraOff from 'lucide-react-native/icons/camera-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import { Fragment, type ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { PermissionName } from '../../platform/permissions';
import { usePlatform } from '../../platform/platform-context';
import { STEP_MARKER_SIZE, StepNumber } from '../feedback/StepMarker';
import { Button, type ButtonProps } from '../input/Button';
import { Column, Row } from '../layout/Box';
import { ControlRow } from '../layout/ControlRow';
import { Separator } from '../layout/Separator';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { MessageSheet } from './MessageSheet';

/** `preciseLocation` is for a user who allowed only an approximate position. */
export type MissingPermission = PermissionName | 'preciseLocation' | 'notifications';

export interface PermissionExplanation {
  /** What the user cannot do without the permission. */
  title: string;
  reason: string;
  /** An action that needs no permission, beside the "Not now" button. */
  alternative?: Pick<ButtonProps, 'label' | 'onPress'>;
}

interface PermissionSheetProps extends PermissionExplanation {
  permission: MissingPermission;
  onClose: () => void;
}

const ICONS = {
  location: MapPinOff,
  preciseLocation: MapPinOff,
  microphone: MicOff,
  camera: CameraOff,
  notifications: BellOff,
};

/** Shown after a denial: the reason, the steps in this platform's settings, and a link to them. */
export function PermissionSheet({
  permission,
  title,
  reason,
  alternative,
  onClose,
}: PermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = usePlatform();
  const system = Platform.OS === 'android' ? 'android' : 'ios';
  const stepKeys = [
    'permissions.openStep',
    `permissions.${permission}.${system}.find`,
    `permissions.${permission}.${system}.allow`,
  ] as const;

  function openSettings(): void {
    onClose();
    void permissions.openSettings();
  }

  function startAlternative(): void {
    onClose();
    // The action can focus a field, and Android opens no keyboard while this sheet's window has the focus.
    requestAnimationFrame(() => alternative?.onPress());
  }

  const footer = (
    <ControlRow weights={[3, 2]}>
      {alternative && <Button label={alternative.label} variant="neutral" onPress={startAlternative} />}
      <Button label={t('common.notNow')} variant="neutral" onPress={onClose} />
    </ControlRow>
  );

  return (
    <MessageSheet
      icon={ICONS[permission]}
      tone="warning"
      title={title}
      text={reason}
      buttons={[{ label: t('permissions.openSettings'), icon: Settings, onPress: openSettings }]}
      footer={footer}
      hasUrgentContent
      onClose={onClose}
    >
      <Column style={{ marginTop: -SPACING.md }}>
        {stepKeys.map((stepKey, index) => (
          <Fragment key={stepKey}>
            {index > 0 && <Separator inset={STEP_MARKER_SIZE + SPACING.md} />}
            <Row gap="md" paddingY="sm" style={{ minHeight: 52 }}>
              <StepNumber number={index + 1} />
              <Text>
                <Trans i18nKey={stepKey} components={{ bold: <Text weight="bold" /> }} />
              </Text>
            </Row>
          </Fragment>
        ))}
      </Column>
    </MessageSheet>
  );
}
