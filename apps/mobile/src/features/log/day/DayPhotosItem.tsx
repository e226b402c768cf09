import type { Photo } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Local } from '../../../database/record-queries';
import { Column } from '../../../ui/layout/Box';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { SPACING } from '../../../ui/theme/metrics';
import { PhotoStrip } from '../../photos/PhotoStrip';

/** The photos of a day that belong to none of its entries. */
export function DayPhotosItem({ photos, isReadOnly }: { photos: Local<Photo>[]; isReadOnly?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" paddingX="gutter" style={{ paddingTop: SPACING.xs, paddingBottom: SPACING.md }}>
      <SectionHeader title={t('photos.dayPhotos')} detail={t('photos.count', { count: photos.length })} />
      <PhotoStrip photos={photos} isReadOnly={isReadOnly} />
    </Column>
  );
}
