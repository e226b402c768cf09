import { formatQuantity, type Language, type LogEntry, type LogMaterial, type Photo } from '@logbook/domain';
import Clock from 'lucide-react-native/icons/clock';
import Package from 'lucide-react-native/icons/package';
import Tractor from 'lucide-react-native/icons/tractor';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Local } from '../../../database/record-queries';
import { useLanguage } from '../../../i18n/use-language';
import { StatusBadge } from '../../../ui/feedback/StatusBadge';
import { Tag } from '../../../ui/feedback/Tag';
import { Column, Row } from '../../../ui/layout/Box';
import { Text } from '../../../ui/Text';
import { PhotoStrip } from '../../photos/PhotoStrip';
import { formatEntryContext } from './entry-context';
import { EntryHeader } from './EntryHeader';

function formatSignedQuantity({ qty, unit, direction }: LogMaterial, language: Language): string | undefined {
  if (qty === null || unit === null) return undefined;
  return (direction === 'in' ? '+' : '−') + formatQuantity(qty, unit, language);
}

export function LogEntryItem({ entry, photos }: { entry: Local<LogEntry>; photos: Local<Photo>[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();

  return (
    <Column gap="xs" paddingX="gutter" paddingY="md">
      <EntryHeader entry={entry}>
        {entry.isPending ? (
          <StatusBadge tone="info" icon={Clock} text={t('sync.pending')} />
        ) : (
          <Text variant="detail" color="textSecondary">
            {formatEntryContext(entry, t, language)}
          </Text>
        )}
      </EntryHeader>
      <Text>{entry.formalText}</Text>
      {entry.materials.length + entry.machines.length > 0 && (
        <Row paddingY="xs" isWrapping style={{ gap: 6 }}>
          {entry.materials.map((material) => (
            <Tag
              key={material.id}
              icon={material.direction === 'in' ? Truck : Package}
              text={material.name}
              value={formatSignedQuantity(material, language)}
            />
          ))}
          {entry.machines.map((machine) => (
            <Tag key={machine} icon={Tractor} text={machine} />
          ))}
        </Row>
      )}
      <PhotoStrip photos={photos} />
    </Column>
  );
}
