import { formatTime } from '@logbook/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useSyncState } from '../../data/runtime-context';
import { useAction } from '../../data/use-action';
import { type UnsentItem, useUnsentItems } from '../../data/use-unsent-items';
import { hasSyncFailed } from '../../sync/sync-engine';
import { IconTile } from '../../ui/feedback/IconTile';
import { Notice } from '../../ui/feedback/Notice';
import { QueryView } from '../../ui/feedback/QueryView';
import { Button } from '../../ui/input/Button';
import { ActionBar } from '../../ui/layout/ActionBar';
import { Column } from '../../ui/layout/Box';
import { NavigationBar } from '../../ui/layout/NavigationBar';
import { Screen } from '../../ui/layout/Screen';
import { ScrollContent } from '../../ui/layout/ScrollContent';
import { ScrollList } from '../../ui/layout/ScrollList';
import { SectionHeader } from '../../ui/layout/SectionHeader';
import { useBottomPadding } from '../../ui/layout/use-bottom-padding';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../ui/theme/metrics';
import { MaxFontScaleContext, useIsCompactHeight, useIsLargeText } from '../../ui/theme/theme-context';
import { OutboxItem } from './OutboxItem';
import { UploadItem } from './UploadItem';
import { useSyncSummary } from './use-sync-summary';

function LastSyncText(): ReactElement {
  const { t } = useTranslation();
  const lastSyncedAt = useSyncState((state) => state.lastSyncedAt);
  return (
    <Text color="textSecondary" align="center">
      {lastSyncedAt === null ? t('sync.automaticHint') : t('sync.lastSyncedAt', { time: formatTime(lastSyncedAt) })}
    </Text>
  );
}

/** At a large font size it omits `LastSyncText`, which would push the items out of view. */
function SyncOverview({ hasIcon }: { hasIcon: boolean }): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { icon, tone, text } = useSyncSummary();
  const status = useSyncState((state) => state.status);

  return (
    <>
      <Column align="center" gap="sm" paddingY="gutter">
        {hasIcon && (
          <Column paddingY="sm">
            <IconTile icon={icon} tone={tone} size={72} />
          </Column>
        )}
        <Text variant="title" role="heading" align="center">
          {text}
        </Text>
        {status === 'storageFull' && <Text align="center">{t('sync.storageFullHint')}</Text>}
        {!isLargeText && <LastSyncText />}
      </Column>
      {(status === 'offline' || status === 'error') && (
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          <Notice tone="warning" icon={CloudOff} text={t(`sync.${status}Banner`)} />
        </MaxFontScaleContext>
      )}
    </>
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const isCompactHeight = useIsCompactHeight();
  const isLargeText = useIsLargeText();
  const screenBottomPadding = useBottomPadding();
  const itemsQuery = useUnsentItems();
  const failedItems = itemsQuery.data?.filter((item) => item.hasFailed) ?? [];
  const waitingItems = itemsQuery.data?.filter((item) => !item.hasFailed) ?? [];
  const hasFailedItem = failedItems.length > 0;
  const hasSyncProblem = useSyncState(hasSyncFailed);
  const hasSyncButton = !hasFailedItem || waitingItems.length > 0 || hasSyncProblem;
  const paddingBottom = hasSyncButton ? SPACING.md : screenBottomPadding;
  const { sync, uploads } = useRuntime();
  const syncNow = useAction(async () => {
    await sync.requestSync();
    void uploads.requestUploads();
  });

  function renderItem({ item }: { item: UnsentItem }): ReactElement {
    return (
      <>
        {hasFailedItem && item === waitingItems[0] && (
          <Column style={{ marginTop: SPACING.sm }}>
            <SectionHeader title={t('sync.pending')} count={waitingItems.length} />
          </Column>
        )}
        {item.type === 'command' ? <OutboxItem entry={item.entry} /> : <UploadItem upload={item.upload} />}
      </>
    );
  }

  return (
    <Screen>
      <NavigationBar title={t('sync.title')} />
      <QueryView query={itemsQuery}>
        {(items) =>
          items.length === 0 ? (
            <ScrollContent>
              <Column justify="center" style={{ flexGrow: 1 }}>
                <SyncOverview hasIcon={!isLargeText} />
                {isLargeText && <LastSyncText />}
              </Column>
            </ScrollContent>
          ) : (
            <ScrollList
              data={[...failedItems, ...waitingItems]}
              renderItem={renderItem}
              keyExtractor={(item) => item.key}
              getItemType={(item) => item.type}
              contentContainerStyle={{ paddingHorizontal: SPACING.gutter, paddingBottom }}
              ListHeaderComponent={<SyncOverview hasIcon={!isCompactHeight} />}
              ListFooterComponent={isLargeText ? LastSyncText : null}
              ListFooterComponentStyle={{ paddingVertical: SPACING.gutter }}
            />
          )
        }
      </QueryView>
      {hasSyncButton && (
        <ActionBar isUnderLongContent={Boolean(itemsQuery.data?.length)}>
          {/* Syncing is the main action only for `waitingItems`. A failed item has its own retry button. */}
          <Button
            label={t(syncNow.isPending ? 'sync.syncing' : 'sync.syncNow')}
            icon={RefreshCw}
            variant={waitingItems.length > 0 && !hasFailedItem ? 'primary' : 'neutral'}
            isBusy={syncNow.isPending}
            onPress={syncNow.mutate}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
