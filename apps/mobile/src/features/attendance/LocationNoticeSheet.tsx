import Archive from 'lucide-react-native/icons/archive';
import Eye from 'lucide-react-native/icons/eye';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../ui/feedback/IconTile';
import { Column, Row } from '../../ui/layout/Box';
import { MessageSheet } from '../../ui/sheets/MessageSheet';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/theme/theme-context';

const TOPICS = [
  { key: 'content', icon: MapPin },
  { key: 'audience', icon: Eye },
  { key: 'retention', icon: Archive },
] as const;

/** The notice of monitoring that § 13(4) of the Labour Code requires. It informs, and asks for no consent. */
export function LocationNoticeSheet({
  onAcknowledge,
  onClose,
}: {
  onAcknowledge: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <MessageSheet
      icon={ShieldCheck}
      tone="info"
      title={t('attendance.notice.title')}
      text={t('profile.permissions.location.reason')}
      buttons={[{ label: t('attendance.notice.acknowledge'), onPress: onAcknowledge }]}
      onClose={onClose}
    >
      {TOPICS.map(({ key, icon }) => (
        <Row key={key} gap="md" align="flex-start" paddingY="xs">
          {!isLargeText && <IconTile icon={icon} />}
          <Column isFlexible>
            <Text variant="label">{t(`attendance.notice.${key}.title`)}</Text>
            <Text variant="detail" color="textSecondary">
              {t(`attendance.notice.${key}.text`)}
            </Text>
          </Column>
        </Row>
      ))}
    </MessageSheet>
  );
}
