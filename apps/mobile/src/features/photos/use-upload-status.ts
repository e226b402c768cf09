import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useUpload, useUploadPercentage } from '../../data/use-uploads';
import type { Status } from '../../ui/feedback/StatusBadge';
import { isUploadRejected } from './is-upload-rejected';

export interface UploadStatus extends Status {
  /** Fits on a tile. */
  shortText: string;
  /** Set during the transfer. */
  percentage?: number;
  isQueued?: boolean;
  canRetry?: boolean;
}

/** Describes the upload of a photo from this phone. Returns `undefined` when nothing is left to send. */
export function useUploadStatus(photoId: string): UploadStatus | undefined {
  const { t } = useTranslation();
  const upload = useUpload(photoId);
  const percentage = useUploadPercentage(photoId);

  if (isUploadRejected(upload)) {
    const text = t('photos.upload.refused');
    return { tone: 'danger', icon: CircleAlert, text, shortText: text };
  }
  if (upload?.status === 'failed') {
    return {
      tone: 'danger',
      icon: RefreshCw,
      text: t('photos.upload.failed'),
      shortText: t('photos.upload.failedShort'),
      canRetry: true,
    };
  }
  if (upload?.status !== 'queued') return undefined;
  if (percentage === null) {
    return {
      tone: 'info',
      icon: Clock,
      text: t('sync.pending'),
      shortText: t('photos.upload.queuedShort'),
      isQueued: true,
    };
  }
  const text = t('photos.upload.progress', { percentage });
  return { tone: 'info', icon: CloudUpload, text, shortText: t('photos.upload.progressShort'), percentage };
}
