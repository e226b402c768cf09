import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../Icon';
import { MessageSheet } from './MessageSheet';

interface ConfirmSheetProps {
  icon?: IconComponent;
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  icon = Trash,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  function handleConfirm(): void {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <MessageSheet
      {...sheetProps}
      icon={icon}
      tone="danger"
      buttons={[
        { label: confirmLabel, variant: 'danger', onPress: handleConfirm },
        { label: cancelLabel ?? t('common.keep'), variant: 'solid', onPress: sheetProps.onClose },
      ]}
    />
  );
}
