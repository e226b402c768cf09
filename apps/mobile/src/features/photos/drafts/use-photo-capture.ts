import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import type { CaptureTarget } from '../../../database/local-values';
import { usePermissionRequest } from '../../../ui/sheets/use-permission-request';
import { capturePhotos, type PhotoSource } from './capture-photos';

export interface PhotoCaptureControls {
  takePhoto: () => void;
  pickPhotos: () => void;
  /** The source that is open, or whose images are being compressed. */
  busySource: PhotoSource | undefined;
  /** Explains a denied camera permission. The caller renders it. */
  permissionSheet: ReactNode;
}

/** `onCapture` is not called when the user cancels. */
export function usePhotoCapture(
  target: CaptureTarget,
  onCapture: (draftIds: string[]) => void | Promise<void>,
): PhotoCaptureControls {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { requestPermission, permissionSheet } = usePermissionRequest('camera', {
    title: t('photos.permissionTitle'),
    reason: t('photos.permissionReason'),
  });

  const startCapture = useAction(async (source: PhotoSource) => {
    if (source === 'camera' && !(await requestPermission())) return;
    const draftIds = await capturePhotos(runtime, target, source);
    if (draftIds.length > 0) await onCapture(draftIds);
  });

  function openSource(source: PhotoSource): void {
    if (!startCapture.isPending) startCapture.mutate(source);
  }

  return {
    takePhoto: () => openSource('camera'),
    pickPhotos: () => openSource('gallery'),
    busySource: startCapture.isPending ? startCapture.variables : undefined,
    permissionSheet,
  };
}

/** Captures photos for the log and opens them in the annotator. */
export function useSitePhotoCapture(
  target: Pick<CaptureTarget, 'projectId' | 'day'>,
  onCapture?: (draftIds: string[]) => void,
): PhotoCaptureControls {
  const navigation = useNavigation();
  return usePhotoCapture({ ...target, kind: 'site' }, (draftIds) => {
    onCapture?.(draftIds);
    navigation.navigate('PhotoDrafts', { draftIds });
  });
}
