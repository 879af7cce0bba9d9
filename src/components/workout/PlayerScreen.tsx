import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useExercisesById } from '@/context/ExercisesContext';
import { getExercise } from '@/core/exercise/exercise';
import type { Circuit } from '@/core/program/program';
import {
  getFeaturedStep,
  getRemainingSec,
  type PlayerCommand,
  type PlayerState,
} from '@/core/workout/player';
import type { Step } from '@/core/workout/steps';
import { useWakeLock } from '@/hooks/workout/useWakeLock';
import { GUTTER, SPACE } from '@/theme/metrics';
import { FigureViewer } from '../figure/FigureViewer';
import { layout } from '../ui/layoutStyles';
import { Screen } from '../ui/Screen';
import { PlayerControls } from './PlayerControls';
import { PlayerHeader } from './PlayerHeader';
import { StepCaption } from './StepCaption';
import { StepCounter } from './StepCounter';

interface PlayerScreenProps {
  circuits: Circuit[];
  steps: readonly Step[];
  state: PlayerState;
  onCommand: (command: PlayerCommand) => void;
}

export function PlayerScreen({ circuits, steps, state, onCommand }: PlayerScreenProps) {
  useWakeLock();
  const { stepIndex, isPaused } = state;
  const step = steps[stepIndex];
  const phase = step?.kind ?? 'ready';
  const featuredStep = getFeaturedStep(steps, stepIndex);
  const exercise = getExercise(useExercisesById(), featuredStep.item.exerciseId);
  const workStepCount = useMemo(() => steps.filter(({ kind }) => kind === 'work').length, [steps]);

  // One FigureViewer stays mounted through every step, so a workout uses one GL context.
  return (
    <Screen>
      <PlayerHeader
        circuits={circuits}
        step={featuredStep}
        percentDone={(100 * state.outcomes.length) / workStepCount}
      />
      <FigureViewer
        testID="player.figure"
        exercise={exercise}
        isMirrored={featuredStep.side === 'right'}
        isPaused={isPaused}
        style={layout.fill}
      />
      <View style={styles.panel}>
        {/* The key has a step announced even if it reads the same as the previous one. */}
        <StepCaption
          key={stepIndex}
          step={step}
          featuredStep={featuredStep}
          exercise={exercise}
          isPaused={isPaused}
        />
        <StepCounter
          phase={phase}
          remainingSec={getRemainingSec(state)}
          reps={featuredStep.value}
          isPaused={isPaused}
          onCommand={onCommand}
        />
        <PlayerControls phase={phase} isPaused={isPaused} onCommand={onCommand} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm, paddingHorizontal: GUTTER, paddingBottom: SPACE.sm },
});
