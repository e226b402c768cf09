import type { Day } from '@logbook/domain';
import Camera from 'lucide-react-native/icons/camera';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../data/use-now';
import type { ProjectTabProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { TileButton } from '../../ui/input/TileButton';
import { ActionBar } from '../../ui/layout/ActionBar';
import { Column, Row } from '../../ui/layout/Box';
import { Separator } from '../../ui/layout/Separator';
import { useSitePhotoCapture } from '../photos/drafts/use-photo-capture';
import { DayEntryList } from './day/DayEntryList';
import { WeekStrip } from './day/WeekStrip';
import { useDayLog } from './log-queries';
import { RecordButton } from './recording/RecordButton';

export function LogTab({ project, route, navigation }: ProjectTabProps<'Log'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const day = route.params?.day ?? today;
  const target = { projectId: project.id, day };
  const dayLogQuery = useDayLog(project.id, day);
  const { takePhoto, permissionSheet } = useSitePhotoCapture(target);
  // Today is stored as no selection, so that a screen left open overnight does not backdate the next entry.
  const selectDay = (selectedDay: Day): void =>
    navigation.setParams({ day: selectedDay === today ? undefined : selectedDay });

  return (
    <>
      <WeekStrip projectId={project.id} selectedDay={day} onSelect={selectDay} />
      <Separator />
      <Column isFlexible fill="surface">
        <QueryView query={dayLogQuery}>
          {(dayLog) => <DayEntryList {...target} {...dayLog} onSelectDay={selectDay} />}
        </QueryView>
      </Column>
      {project.status === 'active' && (
        <ActionBar fill="surface">
          <Row gap="sm">
            <TileButton icon={Pencil} label={t('log.type')} onPress={() => navigation.navigate('TypedEntry', target)} />
            <Column isFlexible>
              <RecordButton target={target} label={t('dictation.holdToDictate')} minHeight={64} />
            </Column>
            <TileButton icon={Camera} label={t('photos.takeShort')} onPress={takePhoto} />
          </Row>
        </ActionBar>
      )}
      {permissionSheet}
    </>
  );
}
