import { formatDay, formatTime, isBackdated } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { useDraft } from './drafts/draft-queries';
import { DraftEditor } from './drafts/DraftEditor';
import { FailedDraftView } from './drafts/FailedDraftView';
import type { LogDraft } from './drafts/log-draft';
import { ProcessingView } from './drafts/ProcessingView';

/** `draft` is `null` while the screen closes after a confirmation or a discard. */
function renderDraft(draft: LogDraft | null): ReactElement | null {
  if (!draft) return null;
  if (draft.failure) return <FailedDraftView draft={draft} failure={draft.failure} />;
  return draft.status === 'draft' ? <DraftEditor draft={draft} /> : <ProcessingView draft={draft} />;
}

export function LogDraftScreen({ route }: ScreenProps<'LogDraft'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const draftQuery = useDraft(route.params.draftId);

  function formatSubtitle(draft: LogDraft): string {
    const dayText = formatDay(draft.day, 'weekdayDayMonth', language);
    return isBackdated(draft) ? dayText : `${dayText}, ${formatTime(draft.createdAt)}`;
  }

  return (
    <Screen>
      <NavigationBar
        title={t('log.draftTitle')}
        subtitle={draftQuery.data ? formatSubtitle(draftQuery.data) : undefined}
      />
      <QueryView query={draftQuery}>{renderDraft}</QueryView>
    </Screen>
  );
}
