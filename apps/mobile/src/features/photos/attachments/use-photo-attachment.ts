import type { PhotoKind } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { discardPhotoDrafts } from '../drafts/photo-draft-actions';
import type { PhotoDraft } from '../drafts/photo-draft-table';
import { type PhotoCaptureControls, usePhotoCapture } from '../drafts/use-photo-capture';
import { usePhotoDrafts } from '../photo-queries';

interface AttachmentTarget {
  projectId: string;
  kind: Exclude<PhotoKind, 'site'>;
  /** The existing record that the form edits. */
  parentId?: string;
}

export interface PhotoAttachment extends PhotoCaptureControls {
  /** Pass its id to `savePhotoDraft`. It becomes `undefined` after that. */
  draft: PhotoDraft | undefined;
  annotateDraft: () => void;
  discardDraft: () => void;
}

/** Holds the one unsaved photo of a form. It survives a restart, and a new photo replaces it. */
export function usePhotoAttachment(target: AttachmentTarget): PhotoAttachment {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { data: allDrafts = [] } = usePhotoDrafts();
  const drafts = allDrafts.filter(
    ({ projectId, kind, parentId }) =>
      projectId === target.projectId && kind === target.kind && parentId === target.parentId,
  );
  const draftIds = drafts.map(({ id }) => id);
  const controls = usePhotoCapture(target, () => discardPhotoDrafts(runtime, draftIds));
  const discardDrafts = useAction(() => discardPhotoDrafts(runtime, draftIds));

  return {
    ...controls,
    draft: drafts.at(-1),
    annotateDraft: () => navigation.navigate('PhotoDrafts', { draftIds: draftIds.slice(-1) }),
    discardDraft: () => discardDrafts.mutate(),
  };
}
