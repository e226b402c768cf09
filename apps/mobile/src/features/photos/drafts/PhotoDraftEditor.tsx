import type { PhotoEdit } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction, useErrorToast } from '../../../data/use-action';
import { usePlatform } from '../../../platform/platform-context';
import { useSuccessFeedback } from '../../../ui/feedback/use-feedback';
import { Button } from '../../../ui/input/Button';
import { Column, Row } from '../../../ui/layout/Box';
import { useLeaveGuard } from '../../../ui/sheets/use-leave-guard';
import { Annotator } from '../annotator/Annotator';
import { CaptionButton } from '../CaptionButton';
import { PhotoDayButton } from '../PhotoDayButton';
import { DraftSelector } from './DraftSelector';
import { discardPhotoDrafts, savePhotoDrafts } from './photo-draft-actions';
import { type PhotoDraft, updatePhotoDraft } from './photo-draft-table';

/**
 * Stores every change at once, so that losing the app keeps it. It saves or discards site photos itself; an attachment
 * stays a draft for its form.
 */
export function PhotoDraftEditor({ initialDrafts }: { initialDrafts: PhotoDraft[] }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { views } = usePlatform();
  const showSuccess = useSuccessFeedback();
  const showErrorToast = useErrorToast();
  const [drafts, setDrafts] = useState(initialDrafts);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const draft = drafts[selectedIndex];
  const draftIds = drafts.map(({ id }) => id);
  const count = drafts.length;
  const isSitePhoto = draft?.kind === 'site';

  const { allowLeaving, leaveSheet } = useLeaveGuard(isSitePhoto, {
    texts: {
      title: t('photos.discardTitle', { count }),
      text: t('photos.discardText'),
      confirmLabel: t('common.discard'),
    },
    onDiscard: () => void discardPhotoDrafts(runtime, draftIds).catch(showErrorToast),
  });

  const saveAndLeave = useAction(async () => {
    await savePhotoDrafts(runtime, draftIds);
    showSuccess(t('photos.saved', { count }));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  });

  function editDrafts(ids: string[], edit: PhotoEdit): void {
    setDrafts(drafts.map((candidate) => (ids.includes(candidate.id) ? { ...candidate, ...edit } : candidate)));
    for (const id of ids) updatePhotoDraft(runtime.store, id, edit).catch(showErrorToast);
  }

  if (!draft) return null;
  return (
    <Annotator
      photo={draft}
      image={<views.Image source={{ filePath: draft.filePath }} contentFit="contain" />}
      onChange={(shapes) => editDrafts([draft.id], { shapes })}
      trailing={isSitePhoto && <PhotoDayButton day={draft.day} onChange={(day) => editDrafts(draftIds, { day })} />}
      header={count > 1 && <DraftSelector drafts={drafts} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />}
    >
      {isSitePhoto ? (
        <Row gap="sm">
          <CaptionButton caption={draft.caption} onChange={(caption) => editDrafts([draft.id], { caption })} />
          <Column isFlexible>
            <Button
              label={t('photos.save', { count })}
              icon={Check}
              isBusy={saveAndLeave.isPending}
              onPress={saveAndLeave.mutate}
            />
          </Column>
        </Row>
      ) : (
        <Button label={t('common.done')} icon={Check} onPress={() => navigation.goBack()} />
      )}
      {leaveSheet}
    </Annotator>
  );
}
