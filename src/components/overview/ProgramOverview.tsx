import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExercisesById } from '@/context/ExercisesContext';
import { getElementAt } from '@/core/collections';
import { getExercise, type Exercise, type ExercisesById } from '@/core/exercise/exercise';
import type { Circuit, ItemPosition, ProgramContent, ProgramOrigin } from '@/core/program/program';
import { buildTimeline } from '@/core/workout/timeline';
import { SPACE } from '@/theme/metrics';
import { TimelineChart } from '../timing/TimelineChart';
import { layout } from '../ui/layoutStyles';
import { Surface } from '../ui/Surface';
import { CircuitHeading } from './CircuitHeading';
import { CircuitRests } from './CircuitRests';
import { MuscleShares } from './MuscleShares';
import { OverviewItemRow } from './OverviewItemRow';
import { ProgramHero } from './ProgramHero';

const TIMELINE_HEIGHT = 40;
// FlashList's default on phones. When the header fills the screen, these rows mount before the first paint.
const DRAW_DISTANCE = 250;

type OverviewRow = { type: 'heading' | 'rests'; circuitIndex: number } | ({ type: 'item' } & ItemPosition);

interface ProgramOverviewProps {
  content: ProgramContent;
  origin: ProgramOrigin;
  /** May hold exercises that are not in the library yet, which are marked as new. */
  exercisesById: ExercisesById;
  /** Shown below the hero. */
  header: ReactNode;
  footer?: ReactNode;
  onOpenExercise: (exercise: Exercise) => void;
  onSwapItem?: (position: ItemPosition, exercise: Exercise) => void;
}

function buildRows(circuits: Circuit[]): OverviewRow[] {
  return circuits.flatMap(({ items }, circuitIndex): OverviewRow[] => [
    { type: 'heading', circuitIndex },
    ...items.map((_, itemIndex): OverviewRow => ({ type: 'item', circuitIndex, itemIndex })),
    { type: 'rests', circuitIndex },
  ]);
}

/** The read-only view of a program, shared by program detail and the generator's preview. */
export function ProgramOverview({
  content,
  origin,
  exercisesById,
  header,
  footer,
  onOpenExercise,
  onSwapItem,
}: ProgramOverviewProps) {
  const library = useExercisesById();
  const { circuits } = content;
  const rows = useMemo(() => buildRows(circuits), [circuits]);
  const timeline = useMemo(() => buildTimeline(circuits), [circuits]);

  function renderRow({ item: row }: { item: OverviewRow }) {
    const { circuitIndex } = row;
    const circuit = getElementAt(circuits, circuitIndex);
    switch (row.type) {
      case 'heading': {
        const durationSec = getElementAt(timeline.circuitDurationsSec, circuitIndex);
        return <CircuitHeading circuit={circuit} circuitIndex={circuitIndex} durationSec={durationSec} />;
      }
      case 'item': {
        const exercise = getExercise(exercisesById, getElementAt(circuit.items, row.itemIndex).exerciseId);
        return (
          <OverviewItemRow
            circuit={circuit}
            itemIndex={row.itemIndex}
            exercise={exercise}
            isNewExercise={!library.has(exercise.id)}
            onPress={() => onOpenExercise(exercise)}
            onSwap={onSwapItem && (() => onSwapItem(row, exercise))}
          />
        );
      }
      case 'rests':
        return <CircuitRests circuit={circuit} isLastCircuit={circuitIndex === circuits.length - 1} />;
    }
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      drawDistance={DRAW_DISTANCE}
      getItemType={(row) => row.type}
      ListHeaderComponent={
        <View style={styles.header}>
          <ProgramHero content={content} origin={origin} />
          {header}
          <Surface>
            <TimelineChart timeline={timeline} circuits={circuits} height={TIMELINE_HEIGHT} />
          </Surface>
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <MuscleShares circuits={circuits} exercisesById={exercisesById} />
          {footer}
        </View>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={layout.gutter}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  footer: { gap: SPACE.lg, paddingVertical: SPACE.lg },
});
