import { logCommands, type Photo, photoCommands } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type UnsentItem, useUnsentItems } from '../../data/use-unsent-items';
import { Banner } from '../../ui/feedback/Banner';
import { usePhotosByIds } from '../photos/photo-queries';

const LOG_CONTENT_COMMANDS = { ...logCommands, ...photoCommands };

function isLogContent(item: UnsentItem, projectId: string, uploadPhotos: Photo[]): boolean {
  if (item.type === 'upload') {
    const photo = uploadPhotos.find(({ id }) => id === item.upload.id);
    return photo?.kind === 'site' && photo.projectId === projectId;
  }
  const { name, input } = item.entry;
  if (name === 'createPhoto' && input.kind !== 'site') return false;
  return name in LOG_CONTENT_COMMANDS && 'projectId' in input && input.projectId === projectId;
}

/** Warns that the server, which builds the report, lacks a part of the project's log. It opens the Sync screen. */
export function UnsentLogNotice({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: unsentItems = [] } = useUnsentItems();
  const uploadIds = unsentItems.filter((item) => item.type === 'upload').map(({ upload }) => upload.id);
  const { data: uploadPhotos = [] } = usePhotosByIds(uploadIds);
  const items = unsentItems.filter((item) => isLogContent(item, projectId, uploadPhotos));
  if (items.length === 0) return null;

  const hasFailed = items.some((item) => item.hasFailed);

  return (
    <Banner
      isInset
      hasChevron
      tone={hasFailed ? 'danger' : 'warning'}
      icon={hasFailed ? CircleAlert : Clock}
      text={t(hasFailed ? 'reports.rejectedWarning' : 'reports.unsentWarning')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
