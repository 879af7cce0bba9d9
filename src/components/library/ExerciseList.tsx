import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Exercise } from '@/core/exercise/exercise';
import type { ExerciseFilter } from '@/core/exercise/search';
import { useExerciseSearch } from '@/hooks/library/useExerciseSearch';
import { GUTTER, SPACE } from '@/theme/metrics';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';
import { FLOATING_ACTIONS_INSET, FloatingActions } from '../ui/FloatingActions';
import { layout } from '../ui/layoutStyles';
import { ExerciseFilters } from './ExerciseFilters';

export interface ExerciseSection {
  title: string;
  exercises: Exercise[];
}

/** A section title or an exercise. */
type ListEntry = string | Exercise;

interface ExerciseListProps {
  /** Shown first while no filter is set. */
  suggestions?: ExerciseSection[];
  hasSourceFilter?: boolean;
  /** Hidden in the empty state, which has its own button. */
  floatingButton?: ReactElement;
  renderExercise: (exercise: Exercise) => ReactElement;
  onCreate: (initialName: string) => void;
}

/** Lists each exercise once, under the first section that has it. */
function flattenSections(sections: ExerciseSection[]): ListEntry[] {
  const entries = new Set<ListEntry>();
  for (const { title, exercises } of sections) {
    const unlisted = exercises.filter((exercise) => !entries.has(exercise));
    if (unlisted.length > 0) [title, ...unlisted].forEach((entry) => entries.add(entry));
  }
  return [...entries];
}

export function ExerciseList({
  suggestions,
  hasSourceFilter = false,
  floatingButton,
  renderExercise,
  onCreate,
}: ExerciseListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const { filter, results, isFiltered, updateFilter } = useExerciseSearch();
  const entries = useMemo(() => {
    if (isFiltered || !suggestions?.some((section) => section.exercises.length > 0)) return results;
    return flattenSections([...suggestions, { title: t('library.otherExercises'), exercises: results }]);
  }, [isFiltered, suggestions, results, t]);
  const emptyKind =
    filter.source === 'user' && filter.searchText === '' && filter.muscleGroup === 'all'
      ? 'noneOwned'
      : 'noMatch';

  function handleFilterChange(changes: Partial<ExerciseFilter>) {
    updateFilter(changes);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEntry({ item: entry }: { item: ListEntry }) {
    if (typeof entry !== 'string') return renderExercise(entry);
    return (
      <AppText role="heading" variant="overline" tone="faint" style={styles.sectionTitle}>
        {entry}
      </AppText>
    );
  }

  return (
    <View style={layout.fill}>
      <ExerciseFilters filter={filter} hasSourceFilter={hasSourceFilter} onChange={handleFilterChange} />
      {entries.length === 0 ? (
        <EmptyState
          icon="body-outline"
          title={t(`library.${emptyKind}.title`)}
          message={t(`library.${emptyKind}.message`)}
        >
          <ActionButton
            variant="secondary"
            icon="add"
            label={t('library.create')}
            onPress={() => onCreate(filter.searchText.trim())}
          />
        </EmptyState>
      ) : (
        <FlashList
          ref={listRef}
          data={entries}
          renderItem={renderEntry}
          keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
          getItemType={(entry) => typeof entry}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {floatingButton && entries.length > 0 && <FloatingActions>{floatingButton}</FloatingActions>}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: FLOATING_ACTIONS_INSET },
  sectionTitle: { paddingTop: SPACE.md, paddingBottom: SPACE.xs },
});
