import { isRevisionSigned, listEntryVersions } from '@logbook/domain';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { StatusLabel } from '../../../ui/feedback/StatusLabel';
import { Column } from '../../../ui/layout/Box';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { SectionHeader } from '../../../ui/layout/SectionHeader';
import { Text } from '../../../ui/Text';
import type { EntryDetail } from '../log-queries';
import { formatWeather } from '../weather/weather-text';
import { EntryContent } from './EntryContent';
import { RevisionLabel } from './RevisionLabel';

/** The earlier versions of an entry, newest first. */
export function EntryHistory({ entry, signatures }: Omit<EntryDetail, 'photos'>): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const versions = listEntryVersions(entry).slice(0, -1).reverse();
  if (versions.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('entry.history')} />
      <ListGroup>
        {versions.map((version) => (
          <Column key={version.revisionId} gap="xs" paddingX="gutter" paddingY="md">
            <RevisionLabel version={version} />
            <EntryContent entry={version} />
            {version.weather && (
              <Text variant="detail" color="textSecondary">
                {formatWeather(version.weather, t, language)}
              </Text>
            )}
            {signatures.some((signature) => isRevisionSigned(version, signature)) && (
              <StatusLabel color="success" icon={Lock} text={t('entry.signedVersion')} />
            )}
          </Column>
        ))}
      </ListGroup>
    </>
  );
}
