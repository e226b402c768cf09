import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import type { Upload } from '../../sync/uploads';
import { StatusLabel } from '../../ui/feedback/StatusLabel';
import { cancelLogoUpload } from '../company/company-actions';
import { deletePhoto, retryUpload } from '../photos/photo-actions';
import { usePhotosByIds } from '../photos/photo-queries';
import { useUploadStatus } from '../photos/use-upload-status';
import { useProjects } from '../projects/project-queries';
import { FailureDetails } from './FailureDetails';
import { UnsentItemCard } from './UnsentItemCard';
import { UnsentPhoto } from './UnsentPhoto';

/** A logo, or the file of a photo whose record the server has. Discarding a photo's file deletes the photo. */
export function UploadItem({ upload }: { upload: Upload }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const status = useUploadStatus(upload.id);
  const photo = usePhotosByIds([upload.id]).data?.[0];
  const project = useProjects().data?.find(({ id }) => id === photo?.projectId);
  const isLogo = upload.kind === 'logo';
  const title = t(isLogo ? 'company.logo' : 'photos.photo');

  return (
    <UnsentItemCard title={title} recordedAt={upload.queuedAt}>
      <UnsentPhoto photoId={upload.id} projectName={project?.name} />
      {upload.status === 'failed' ? (
        <FailureDetails
          key={upload.id}
          title={title}
          recordedAt={upload.queuedAt}
          projectId={project?.id}
          errorCode={upload.errorCode}
          onRetry={() => retryUpload(runtime, upload.id)}
          onDiscard={() => (isLogo ? cancelLogoUpload(runtime, upload.id) : deletePhoto(runtime, upload.id))}
        />
      ) : (
        status && <StatusLabel color={status.tone} icon={status.icon} text={status.text} />
      )}
    </UnsentItemCard>
  );
}
