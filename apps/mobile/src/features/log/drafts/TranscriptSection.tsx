import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { TranscriptQuote } from '../TranscriptQuote';
import { getRawTranscript, type LogDraft } from './log-draft';

export function TranscriptSection({ draft }: { draft: LogDraft }): ReactElement | null {
  const { t } = useTranslation();
  const transcript = getRawTranscript(draft);
  if (transcript === '') return null;

  return (
    <>
      <SectionHeader title={t('log.rawTranscript')} />
      <TranscriptQuote transcript={transcript} />
    </>
  );
}
