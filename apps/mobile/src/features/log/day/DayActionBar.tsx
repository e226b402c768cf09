import type { Day, Project } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Button } from '../../../ui/input/Button';
import { TileButton } from '../../../ui/input/TileButton';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { Column, Row } from '../../../ui/layout/Box';
import { CrossFade } from '../../../ui/motion/CrossFade';
import { useIsNarrow } from '../../../ui/theme/theme-context';
import { useSitePhotoCapture } from '../../photos/drafts/use-photo-capture';
import { ExportActions } from '../../reports/ExportActions';
import type { DayKey } from '../day-key';
import { RecordButton } from '../recording/RecordButton';

function EntryButtons({ target }: { target: DayKey }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { takePhoto, permissionSheet } = useSitePhotoCapture(target);
  // In a narrow window, the headline size would wrap between the two tile buttons.
  const textVariant = useIsNarrow() ? 'label' : 'headline';
  return (
    <>
      <Row gap="sm">
        <TileButton icon={Pencil} label={t('log.type')} onPress={() => navigation.navigate('TypedEntry', target)} />
        <Column isFlexible>
          <RecordButton target={target} label={t('dictation.holdToDictate')} minHeight={64} textVariant={textVariant} />
        </Column>
        <TileButton icon={Camera} label={t('photos.takeShort')} onPress={takePhoto} />
      </Row>
      {permissionSheet}
    </>
  );
}

/** The buttons that add an entry. A signed day offers its PDF instead, and shows them again for an addendum. */
export function DayActionBar({
  project,
  day,
  isSigned,
}: {
  project: Project;
  day: Day;
  isSigned: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const [addendumDay, setAddendumDay] = useState<Day | null>(null);
  const isActive = project.status === 'active';

  if (isActive && (!isSigned || addendumDay === day)) {
    return (
      <ActionBar fill="surface">
        <CrossFade contentKey="entry">
          {isSigned && (
            <Row gap="sm" justify="space-between">
              <StatusLabel color="info" icon={NotebookPen} text={t('signing.addendumMode')} />
              <Button label={t('common.done')} variant="neutral" size="small" onPress={() => setAddendumDay(null)} />
            </Row>
          )}
          <EntryButtons target={{ projectId: project.id, day }} />
        </CrossFade>
      </ActionBar>
    );
  }
  if (!isSigned) return null;

  return (
    <ActionBar fill="surface">
      <CrossFade contentKey="export">
        <ExportActions
          key={day}
          label={t('signing.sharePdf')}
          request={{ type: 'log', format: 'pdf', project, range: { from: day, to: day } }}
        >
          {isActive && (
            <Button
              label={t('signing.addendum')}
              icon={Plus}
              largeTextLabel={t('signing.addAddendum')}
              variant="neutral"
              onPress={() => setAddendumDay(day)}
            />
          )}
        </ExportActions>
      </CrossFade>
    </ActionBar>
  );
}
