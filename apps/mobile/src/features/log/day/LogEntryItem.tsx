import { formatTime, type LogEntry, type Photo } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Local } from '../../../database/record-queries';
import { useLanguage } from '../../../i18n/use-language';
import { StatusBadge } from '../../../ui/feedback/StatusBadge';
import { Touchable } from '../../../ui/input/Touchable';
import { Column } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { useDetailJoin } from '../../../ui/use-detail-join';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { EntryContent } from '../entry/EntryContent';
import { RevisionLabel } from '../entry/RevisionLabel';
import { formatShortAddress, formatShortWeather } from './entry-context';
import { EntryHeader } from './EntryHeader';

interface LogEntryItemProps {
  entry: Local<LogEntry>;
  photos: Local<Photo>[];
  isAddendum?: boolean;
  isReadOnly?: boolean;
}

export function LogEntryItem({ entry, photos, isAddendum, isReadOnly }: LogEntryItemProps): ReactElement {
  const { t } = useTranslation();
  // A long address wraps by itself, so that the temperature does not take a line of its own.
  const joinDetails = useDetailJoin(Infinity);
  const language = useLanguage();
  const navigation = useNavigation();
  const labelParts = [
    formatTime(entry.createdAt),
    entry.visitor?.name,
    entry.isDeleted && t('entry.deleted'),
    entry.formalText,
  ];

  const content = (
    <Column gap="xs">
      <EntryHeader entry={entry}>
        {entry.isPending ? (
          <StatusBadge tone="info" icon={Clock} text={t('sync.pending')} />
        ) : (
          <Text variant="detail" color="textSecondary">
            {joinDetails([formatShortWeather(entry.weather, t, language), formatShortAddress(entry, t)])}
          </Text>
        )}
      </EntryHeader>
      <EntryContent entry={entry} />
      {(isAddendum === true || entry.editedAt !== null) && <RevisionLabel version={entry} isAddendum={isAddendum} />}
    </Column>
  );

  return (
    <Column gap="xs" paddingX="gutter" paddingY="md">
      {isReadOnly ? (
        content
      ) : (
        <Touchable
          label={labelParts.filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('LogEntry', { entryId: entry.id })}
        >
          {content}
        </Touchable>
      )}
      <PhotoStrip photos={photos} isReadOnly={isReadOnly} />
    </Column>
  );
}
