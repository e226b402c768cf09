import LocateOff from 'lucide-react-native/icons/locate-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSheet } from '../../ui/sheets/MessageSheet';

interface NoFixSheetProps {
  isServiceEnabled: boolean;
  onRetry: () => void;
  onCheckInUnverified: () => void;
  onClose: () => void;
}

export function NoFixSheet({ isServiceEnabled, onRetry, onCheckInUnverified, onClose }: NoFixSheetProps): ReactElement {
  const { t } = useTranslation();
  const cause = isServiceEnabled ? 'noFix' : 'locationOff';

  return (
    <MessageSheet
      icon={LocateOff}
      tone="warning"
      title={t(`attendance.${cause}Title`)}
      text={t(`attendance.${cause}Text`)}
      buttons={[
        { label: t('common.retry'), icon: RefreshCw, onPress: onRetry },
        { label: t('attendance.checkInUnverified'), variant: 'neutral', onPress: onCheckInUnverified },
      ]}
      onClose={onClose}
    />
  );
}
