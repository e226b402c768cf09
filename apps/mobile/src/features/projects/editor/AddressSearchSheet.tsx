import { type AddressMatch, ENDPOINTS } from '@logbook/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../../data/ErrorNotice';
import { useRuntime } from '../../../data/runtime-context';
import { Icon } from '../../../ui/Icon';
import { SearchField } from '../../../ui/input/SearchField';
import { Column } from '../../../ui/layout/Box';
import { ListGroup } from '../../../ui/layout/ListGroup';
import { ListRow } from '../../../ui/layout/ListRow';
import { BottomSheet } from '../../../ui/sheets/BottomSheet';
import { Text } from '../../../ui/Text';

interface AddressSearchSheetProps {
  initialQuery: string;
  onSelect: (match: AddressMatch) => void;
  onClose: () => void;
}

const MIN_QUERY_LENGTH = 2;

export function AddressSearchSheet({ initialQuery, onSelect, onClose }: AddressSearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const [query, setQuery] = useState(initialQuery);
  const canSearch = query.trim().length >= MIN_QUERY_LENGTH;
  const search = useQuery({
    queryKey: ['addressMatches', query],
    queryFn: ({ signal }) => api.fetchEndpoint(ENDPOINTS.searchAddresses, { query }, { signal }),
    enabled: canSearch,
    placeholderData: keepPreviousData,
  });
  const matches = canSearch ? search.data?.matches : undefined;

  function selectMatch(match: AddressMatch): void {
    onClose();
    onSelect(match);
  }

  return (
    <BottomSheet title={t('projects.searchAddress')} isList onClose={onClose}>
      <Column style={{ minHeight: 300 }}>
        <Column gap="md" paddingX="gutter" paddingY="sm">
          <SearchField label={t('projects.addressQuery')} value={query} autoFocus onChangeText={setQuery} />
          <ErrorNotice error={search.error} />
          {!search.error && !matches?.length && (
            <Text color="textSecondary">{t(matches ? 'projects.noAddressMatch' : 'projects.addressSearchHint')}</Text>
          )}
        </Column>
        <ListGroup leadingWidth={24}>
          {matches?.map((match) => (
            <ListRow
              key={`${match.address} ${match.lat} ${match.lng}`}
              title={match.address}
              subtitle={t('projects.district', { district: match.district })}
              leading={<Icon icon={MapPin} color="textSecondary" />}
              onPress={() => selectMatch(match)}
            />
          ))}
        </ListGroup>
        {Boolean(matches?.length) && (
          <Column paddingX="gutter" paddingY="sm">
            <Text variant="detail" color="textSecondary">
              {t('projects.addressMatchHint')}
            </Text>
          </Column>
        )}
      </Column>
    </BottomSheet>
  );
}
