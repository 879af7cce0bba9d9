import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { HistoryCard } from '@/components/history/HistoryCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { layout } from '@/components/ui/layoutStyles';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useHistory } from '@/hooks/data/historyQueries';

export default function HistoryRoute() {
  const { t } = useTranslation();
  const { query, loadNextPage } = useHistory();
  const entries = query.data;

  return (
    <Screen>
      <StackHeader title={t('history.title')} />
      {!entries && <QueryStatus query={query} />}
      {entries?.length === 0 && (
        <EmptyState icon="time-outline" title={t('history.emptyTitle')} message={t('history.emptyMessage')} />
      )}
      {entries && entries.length > 0 && (
        <FlashList
          data={entries}
          renderItem={({ item }) => <HistoryCard entry={item} />}
          keyExtractor={(entry) => entry.id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={layout.gutter}
          onEndReached={loadNextPage}
        />
      )}
    </Screen>
  );
}
