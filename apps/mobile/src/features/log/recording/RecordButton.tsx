import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout/Box';
import { usePermissionRequest } from '../../../ui/sheets/use-permission-request';
import { Text } from '../../../ui/Text';
import { useIsLargeText } from '../../../ui/theme/theme-context';
import type { DayKey } from '../day-key';
import { useDictationService } from '../dictation/dictation-context';
import { requestFirstLocation } from '../drafts/draft-location';
import { useRecordGesture } from './use-record-gesture';

interface RecordButtonProps {
  target: DayKey;
  label: string;
  minHeight: number;
  textVariant?: 'label' | 'headline';
  hasIcon?: boolean;
}

const MIN_WIDTH_WITH_ICON = 120;

/** Starts a dictation, which `RecordingOverlay` shows, and opens its draft afterwards. */
export function RecordButton(props: RecordButtonProps): ReactElement {
  const { target, label, minHeight, textVariant = 'headline', hasIcon = true } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const isLargeText = useIsLargeText();
  const { recorder } = useDictationService();
  const { requestPermission, permissionSheet } = usePermissionRequest('microphone', {
    title: t('dictation.permissionTitle'),
    reason: t('dictation.permissionReason'),
    alternative: { label: t('dictation.typeInstead'), onPress: () => navigation.navigate('TypedEntry', target) },
  });

  const dictateEntry = useAction(async (isButtonHeld: () => boolean) => {
    if (!(await requestPermission())) return;
    const draftId = await recorder.startRecording(target, { isLocked: !isButtonHeld() });
    if (draftId === null) return;
    navigation.navigate('LogDraft', { draftId });
    await requestFirstLocation(runtime, draftId);
  });
  const gesture = useRecordGesture(dictateEntry.mutate);
  const dictateLocked = (): void => dictateEntry.mutate(() => false);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <Row
          accessible
          role="button"
          aria-label={label}
          accessibilityActions={[{ name: 'activate', label }]}
          fill="accent"
          radius="button"
          gap="xs"
          paddingY="sm"
          justify="center"
          paddingX={hasIcon ? 'sm' : 'md'}
          style={{ minHeight, minWidth: hasIcon ? MIN_WIDTH_WITH_ICON : undefined }}
          onAccessibilityAction={dictateLocked}
          onAccessibilityTap={dictateLocked}
        >
          {hasIcon && !isLargeText && <Icon icon={Mic} color="onAccent" />}
          <Text variant={textVariant} weight="bold" color="onAccent" align="center">
            {label}
          </Text>
        </Row>
      </GestureDetector>
      {permissionSheet}
    </>
  );
}
