import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuard {
  /** Call after a successful save, before navigating away. */
  allowLeaving: () => void;
  leaveSheet: ReactNode;
}

interface LeaveGuardOptions {
  texts?: { title: string; text: string; confirmLabel: string };
  /** Called when the user confirms, for input that is also stored outside the screen. */
  onDiscard?: () => void;
}

/** Asks before the back button or gesture discards unsaved input. */
export function useLeaveGuard(hasUnsavedChanges: boolean, { texts, onDiscard }: LeaveGuardOptions = {}): LeaveGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  const leaveSheet = blockedAction && (
    <ConfirmSheet
      title={t('common.discardChangesTitle')}
      text={t('common.discardChangesText')}
      confirmLabel={t('common.discardChanges')}
      cancelLabel={t('common.keepEditing')}
      {...texts}
      onConfirm={() => {
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
  return { allowLeaving, leaveSheet };
}
