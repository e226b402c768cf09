import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { StateMessage } from '../../ui/feedback/StateView';
import { SearchField } from '../../ui/input/SearchField';
import { Column } from '../../ui/layout/Box';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { ScrollList } from '../../ui/layout/ScrollList';
import { Separator } from '../../ui/layout/Separator';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/metrics';
import { MaxFontScaleContext } from '../../ui/theme/theme-context';
import { ProjectGate } from '../projects/ProjectGate';
import { useEntrySearch } from './search/search-queries';
import { SearchResult } from './search/SearchResult';

const PAGE_SIZE = 30;

function SearchResults({ projectId, query }: { projectId: string; query: string }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [page, setPage] = useState({ query, limit: PAGE_SIZE });
  const limit = page.query === query ? page.limit : PAGE_SIZE;
  const entriesQuery = useEntrySearch({ projectId, query, limit });
  const emptyState = query.trim() === '' ? 'searchPrompt' : 'searchNoMatch';

  return (
    <QueryView query={entriesQuery}>
      {(entries) => (
        <ScrollList
          data={entries}
          renderItem={({ item }) => <SearchResult entry={item} query={query} />}
          keyExtractor={(entry) => entry.id}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{ paddingBottom: bottom }}
          ItemSeparatorComponent={Separator}
          ListHeaderComponent={entries.length > 0 ? <Separator /> : null}
          ListEmptyComponent={
            <StateMessage
              illustration="empty"
              isCompact
              title={t(`log.${emptyState}.title`)}
              hint={t(`log.${emptyState}.hint`)}
            />
          }
          onEndReached={entries.length === limit ? () => setPage({ query, limit: limit + PAGE_SIZE }) : undefined}
        />
      )}
    </QueryView>
  );
}

export function LogSearchScreen({ route }: ScreenProps<'LogSearch'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <ProjectGate projectId={route.params.projectId}>
      {(project) => (
        <>
          <NavigationBar title={t('log.search')} subtitle={project.name} />
          <Column paddingX="gutter" paddingY="sm">
            <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
              <SearchField label={t('log.searchLabel')} value={query} autoFocus onChangeText={setQuery} />
            </MaxFontScaleContext>
          </Column>
          <SearchResults projectId={project.id} query={deferredQuery} />
        </>
      )}
    </ProjectGate>
  );
}
