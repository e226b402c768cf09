import type { Photo, Shape } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/runtime-context';
import { useAction, useErrorToast } from '../../data/use-action';
import { useLocalSnapshot } from '../../data/use-local-snapshot';
import { findLocalValue } from '../../database/local-values';
import { findRecord } from '../../database/record-queries';
import type { Database } from '../../database/tables';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { Button } from '../../ui/input/Button';
import { DarkScreen } from '../../ui/layout/DarkScreen';
import { useLeaveGuard } from '../../ui/sheets/use-leave-guard';
import { Annotator } from './annotator/Annotator';
import { MissingPhotoView } from './MissingPhotoView';
import { OriginalImage } from './OriginalImage';
import { storeUnsavedAnnotation, updatePhoto } from './photo-actions';

interface AnnotationState {
  photo: Photo;
  /** The shapes of an earlier visit that ended when the app was killed. */
  recoveredShapes: Shape[] | null;
}

async function findAnnotationState(database: Database, photoId: string): Promise<AnnotationState | null> {
  const photo = await findRecord(database, 'photo', photoId);
  const unsavedAnnotation = await findLocalValue(database, 'unsavedAnnotation');
  return photo ? { photo, recoveredShapes: unsavedAnnotation?.id === photoId ? unsavedAnnotation.shapes : null } : null;
}

function SavedPhotoAnnotator({ photo, recoveredShapes }: AnnotationState): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const showErrorToast = useErrorToast();
  const [editedShapes, setEditedShapes] = useState(recoveredShapes);
  const { allowLeaving, leaveSheet } = useLeaveGuard(editedShapes !== null, {
    onDiscard: () => void storeUnsavedAnnotation(runtime, null).catch(showErrorToast),
  });

  function changeShapes(shapes: Shape[]): void {
    setEditedShapes(shapes);
    storeUnsavedAnnotation(runtime, { id: photo.id, shapes }).catch(showErrorToast);
  }

  const saveAndLeave = useAction(async () => {
    if (editedShapes) {
      await updatePhoto(runtime, photo, { shapes: editedShapes });
      await storeUnsavedAnnotation(runtime, null);
    }
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Annotator
      photo={{ ...photo, shapes: editedShapes ?? photo.shapes }}
      image={<OriginalImage photo={photo} />}
      onChange={changeShapes}
    >
      <Button label={t('annotator.save')} icon={Check} isBusy={saveAndLeave.isPending} onPress={saveAndLeave.mutate} />
      {leaveSheet}
    </Annotator>
  );
}

export function PhotoAnnotationScreen({ route }: ScreenProps<'PhotoAnnotation'>): ReactElement {
  const stateQuery = useLocalSnapshot((database) => findAnnotationState(database, route.params.photoId));
  return (
    <DarkScreen>
      <QueryView query={stateQuery}>
        {(state) => (state ? <SavedPhotoAnnotator {...state} /> : <MissingPhotoView />)}
      </QueryView>
    </DarkScreen>
  );
}
