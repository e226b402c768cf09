import type { ReactElement } from 'react';
import { useLocalSnapshot } from '../../data/use-local-snapshot';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { DarkScreen } from '../../ui/layout/DarkScreen';
import { listPhotoDrafts } from './drafts/photo-draft-table';
import { PhotoDraftEditor } from './drafts/PhotoDraftEditor';
import { MissingPhotoView } from './MissingPhotoView';

export function PhotoDraftsScreen({ route }: ScreenProps<'PhotoDrafts'>): ReactElement {
  const draftsQuery = useLocalSnapshot(async (database) =>
    (await listPhotoDrafts(database)).filter((draft) => route.params.draftIds.includes(draft.id)),
  );

  return (
    <DarkScreen>
      <QueryView query={draftsQuery}>
        {(drafts) => (drafts.length > 0 ? <PhotoDraftEditor initialDrafts={drafts} /> : <MissingPhotoView />)}
      </QueryView>
    </DarkScreen>
  );
}
