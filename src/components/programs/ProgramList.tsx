import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_PROGRAM_FILTER, PROGRAM_SORT_ORDERS, type ProgramSummary } from '@/core/program/program';
import { useDrafts } from '@/hooks/data/draftQueries';
import { useProgramSummaries } from '@/hooks/data/programQueries';
import { GUTTER, SPACE } from '@/theme/metrics';
import { GeneratorEntryButton } from '../generator/GeneratorEntryButton';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { FLOATING_ACTIONS_INSET, FLOATING_BUTTON_SIZE, FloatingActions } from '../ui/FloatingActions';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';
import { QueryStatus } from '../ui/QueryStatus';
import { RadioChips } from '../ui/RadioChips';
import { SearchField } from '../ui/SearchField';
import { DraftCard } from './DraftCard';
import { ProgramSummaryCard } from './ProgramSummaryCard';

const MIN_COUNT_FOR_SEARCH = 7;

function openNewProgram() {
  router.navigate('/programs/new');
}

export function ProgramList({ onOpenMenu }: { onOpenMenu: (program: ProgramSummary) => void }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(DEFAULT_PROGRAM_FILTER);
  const unfilteredCount = useProgramSummaries(DEFAULT_PROGRAM_FILTER).query.data?.length ?? 0;
  const isSearchable = unfilteredCount >= MIN_COUNT_FOR_SEARCH;
  const { query, loadNextPage } = useProgramSummaries(isSearchable ? filter : DEFAULT_PROGRAM_FILTER);
  const drafts = useDrafts();

  if (!query.data || drafts.isPending) return <QueryStatus query={query} />;
  if (unfilteredCount === 0 && !drafts.data?.length) {
    return (
      <EmptyState icon="repeat-outline" title={t('programs.emptyTitle')} message={t('programs.emptyMessage')}>
        <ActionButton icon="add" label={t('programs.create')} onPress={openNewProgram} />
        <GeneratorEntryButton />
      </EmptyState>
    );
  }

  return (
    <>
      {isSearchable && (
        <View style={styles.filters}>
          <View style={layout.gutter}>
            <SearchField
              label={t('programs.search')}
              value={filter.searchText}
              onChangeText={(searchText) => setFilter({ ...filter, searchText })}
            />
          </View>
          <RadioChips
            isScrollable
            label={t('programs.sortBy')}
            options={PROGRAM_SORT_ORDERS}
            value={filter.sortOrder}
            getOptionLabel={(sortOrder) => t(`programs.sortOrders.${sortOrder}`)}
            onChange={(sortOrder) => setFilter({ ...filter, sortOrder })}
          />
        </View>
      )}
      <FlashList
        key={filter.sortOrder}
        data={query.data}
        renderItem={({ item }) => <ProgramSummaryCard program={item} onOpenMenu={onOpenMenu} />}
        keyExtractor={(program) => program.id}
        ListHeaderComponent={
          <>
            {drafts.data?.map((draft) => (
              <DraftCard key={draft.programId} draft={draft} />
            ))}
          </>
        }
        ListEmptyComponent={
          <AppText tone="secondary" align="center">
            {t(isSearchable ? 'programs.noMatch' : 'programs.emptyTitle')}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
      />
      <FloatingActions>
        <GeneratorEntryButton isFloating />
        <IconButton
          icon="add"
          variant="accent"
          size={FLOATING_BUTTON_SIZE}
          label={t('programs.create')}
          onPress={openNewProgram}
        />
      </FloatingActions>
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.sm, paddingBottom: SPACE.sm + SPACE.xs },
  list: { paddingHorizontal: GUTTER, paddingBottom: FLOATING_ACTIONS_INSET },
});
