import { formatDay, formatTime, getLocalDay, isBackdated, type LogEntry } from '@logbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/metrics';
import { useMember } from '../../members/member-queries';

interface EntryHeaderProps {
  entry: Pick<LogEntry, 'day' | 'createdAt' | 'authorUid'> & Partial<Pick<LogEntry, 'visitor'>>;
  /** The entry's status or weather, at the trailing edge. */
  children: ReactNode;
}

/** The time and author of an entry or a draft. A backdated one shows when it was really written. */
export function EntryHeader({ entry, children }: EntryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const author = useMember(entry.authorUid);
  const time = formatTime(entry.createdAt);
  const day = formatDay(getLocalDay(entry.createdAt), 'numeric', useLanguage());

  return (
    <Row justify="space-between" isWrapping style={{ minHeight: 28, columnGap: SPACING.sm, rowGap: SPACING.xs }}>
      <Row align="baseline" isWrapping style={{ flexShrink: 1, columnGap: SPACING.sm }}>
        {isBackdated(entry) ? (
          <Text variant="control" weight="bold">
            {t('log.writtenLater', { day, time })}
          </Text>
        ) : (
          <Text variant="headline">{time}</Text>
        )}
        <Text variant="detail" color="textSecondary">
          {entry.visitor?.name ?? author?.displayName}
        </Text>
      </Row>
      {children}
    </Row>
  );
}
