import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MUSCLE_GROUPS } from '@/core/exercise/exercise';
import type { ExerciseFilter } from '@/core/exercise/search';
import { SPACE } from '@/theme/metrics';
import { layout } from '../ui/layoutStyles';
import { RadioChips } from '../ui/RadioChips';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';

const SOURCE_OPTIONS = ['all', 'builtin', 'user'] as const;
const MUSCLE_GROUP_OPTIONS = ['all', ...MUSCLE_GROUPS] as const;

interface ExerciseFiltersProps {
  filter: ExerciseFilter;
  hasSourceFilter: boolean;
  onChange: (changes: Partial<ExerciseFilter>) => void;
}

export function ExerciseFilters({ filter, hasSourceFilter, onChange }: ExerciseFiltersProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.filters}>
      <View style={[layout.column, layout.gutter]}>
        {hasSourceFilter && (
          <SegmentedControl
            label={t('library.source')}
            options={SOURCE_OPTIONS}
            value={filter.source}
            getOptionLabel={(source) => t(`library.sources.${source}`)}
            onChange={(source) => onChange({ source })}
          />
        )}
        <SearchField
          label={t('library.search')}
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ searchText })}
        />
      </View>
      <RadioChips
        isScrollable
        label={t('exercise.muscleGroup')}
        options={MUSCLE_GROUP_OPTIONS}
        value={filter.muscleGroup}
        getOptionLabel={(group) => t(`muscleGroups.${group}`)}
        onChange={(muscleGroup) => onChange({ muscleGroup })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACE.sm, paddingBottom: SPACE.sm },
});
