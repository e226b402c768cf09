import { useIsFocused, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../ui/feedback/Banner';
import { usePhotoDrafts } from '../photo-queries';

/** Leads back to the site photos that were not saved because the app was killed. */
export function PhotoDraftBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const siteDrafts = usePhotoDrafts().data?.filter((draft) => draft.kind === 'site') ?? [];
  // The annotator saves its drafts together, so it gets those of one project.
  const draftIds = siteDrafts.filter((draft) => draft.projectId === siteDrafts[0]?.projectId).map(({ id }) => id);
  if (draftIds.length === 0 || !isFocused) return null;

  return (
    <Banner
      tone="info"
      icon={Camera}
      text={t('photos.unsaved', { count: draftIds.length })}
      hasChevron
      onPress={() => navigation.navigate('PhotoDrafts', { draftIds })}
    />
  );
}
