import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../ui/feedback/StateView';
import { Button } from '../../../ui/input/Button';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { Column } from '../../../ui/layout/Box';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { ScrollContent } from '../../../ui/layout/ScrollContent';
import { DiscardDraftButton } from './DiscardDraftButton';
import type { DraftFailure, LogDraft } from './log-draft';
import { PlaybackButton } from './PlaybackButton';
import { TranscriptSection } from './TranscriptSection';
import { useDraftRecovery } from './use-draft-recovery';

export function FailedDraftView({ draft, failure }: { draft: LogDraft; failure: DraftFailure }): ReactElement {
  const { t } = useTranslation();
  const { retryButton, typeButton } = useDraftRecovery(draft);

  return (
    <>
      <ScrollContent>
        <StateMessage
          isInsideGutters
          illustration="error"
          isCompact
          title={t('processing.failed')}
          hint={t(`processing.failures.${failure}`)}
        />
        <TranscriptSection draft={draft} />
        <Column paddingY="sm">
          <PlaybackButton draft={draft} />
        </Column>
      </ScrollContent>
      <ActionBar>
        <ControlRow weights={[0, 1]}>
          <DiscardDraftButton draftId={draft.id} />
          <Button {...typeButton} />
        </ControlRow>
        <Button {...retryButton} />
      </ActionBar>
    </>
  );
}
