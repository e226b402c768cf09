import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSyncState } from '../../../data/runtime-context';
import { applyDisplaySpacing } from '../../../i18n/slovak-spacing';
import { type Status, StatusBadge } from '../../../ui/feedback/StatusBadge';
import { Button } from '../../../ui/input/Button';
import { Touchable } from '../../../ui/input/Touchable';
import { Column } from '../../../ui/layout/Box';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { Text } from '../../../ui/Text';
import { getRawTranscript, type LogDraft } from '../drafts/log-draft';
import { useDraftRecovery } from '../drafts/use-draft-recovery';
import { TranscriptQuote } from '../TranscriptQuote';
import { EntryHeader } from './EntryHeader';

interface DraftSummaryProps {
  draft: LogDraft;
  status: Status;
  hint: string;
  children?: ReactNode;
}

function DraftSummary({ draft, status, hint, children }: DraftSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { uid } = useRuntime();
  const text = draft.status === 'draft' ? draft.form.formalText : getRawTranscript(draft);

  return (
    <Column gap="sm" paddingX="gutter" paddingY="md">
      <Touchable
        label={[status.text, text, hint].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('LogDraft', { draftId: draft.id })}
      >
        <Column gap="xs">
          <EntryHeader entry={{ ...draft, authorUid: uid }}>
            <StatusBadge {...status} />
          </EntryHeader>
          {text !== '' &&
            (draft.status === 'draft' ? (
              <Text>{applyDisplaySpacing(text)}</Text>
            ) : (
              <TranscriptQuote transcript={text} />
            ))}
          <Text variant="detail" color="textSecondary">
            {hint}
          </Text>
        </Column>
      </Touchable>
      {children}
    </Column>
  );
}

/** An unconfirmed entry in the day's list: queued, failed, or ready for its author. */
export function DraftItem({ draft }: { draft: LogDraft }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useSyncState((state) => state.status === 'offline');
  const { retryButton, typeButton } = useDraftRecovery(draft);

  if (draft.failure) {
    return (
      <DraftSummary
        draft={draft}
        status={{ tone: 'danger', icon: CircleAlert, text: t('processing.failed') }}
        hint={t(`processing.failures.${draft.failure}`)}
      >
        <ControlRow>
          <Button {...retryButton} variant="neutral" size="small" />
          <Button {...typeButton} size="small" />
        </ControlRow>
      </DraftSummary>
    );
  }
  if (draft.status === 'draft') {
    return (
      <DraftSummary
        draft={draft}
        status={{ tone: 'info', icon: NotebookPen, text: t('log.awaitingConfirmation') }}
        hint={t('log.awaitingConfirmationHint')}
      />
    );
  }

  const phase = isOffline ? 'queued' : 'running';
  return (
    <DraftSummary
      draft={draft}
      status={{ tone: 'info', icon: Clock, text: t(`processing.${phase}Badge`) }}
      hint={t(`processing.${phase}Hint`)}
    />
  );
}
