import { capitalizeText } from '@logbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../ui/Text';

/** The author's own words, in quotation marks so that they are never taken for the formal entry. */
export function TranscriptQuote({ transcript }: { transcript: string }): ReactElement {
  const { t } = useTranslation();
  return <Text>{t('common.quotation', { text: capitalizeText(transcript) })}</Text>;
}
