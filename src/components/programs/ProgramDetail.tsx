import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExercisesById } from '@/context/ExercisesContext';
import type { Program } from '@/core/program/program';
import { useProgramActions } from '@/hooks/programs/useProgramActions';
import { navigateBack } from '@/lib/navigation';
import { RecentWorkouts } from '../history/RecentWorkouts';
import { ProgramOverview } from '../overview/ProgramOverview';
import { ActionButton } from '../ui/ActionButton';
import { BottomBar } from '../ui/BottomBar';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layoutStyles';
import { Screen } from '../ui/Screen';
import { StackHeader } from '../ui/StackHeader';
import { TileButton } from '../ui/TileButton';
import { ImportReportNotice } from './ImportReportNotice';
import { ProgramActionOverlays } from './ProgramActionOverlays';

export function ProgramDetail({ program }: { program: Program }) {
  const { t } = useTranslation();
  const exercisesById = useExercisesById();
  const actions = useProgramActions((copyId) => router.replace(`/programs/${copyId}`));
  const { id } = program;

  const header = (
    <>
      <ImportReportNotice programId={id} />
      <View style={layout.tileRow}>
        <TileButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => router.navigate(`/programs/${id}/edit`)}
        />
        <TileButton
          icon="share-outline"
          label={t('transfer.share')}
          onPress={() => actions.shareProgram.mutate({ id, medium: 'file' })}
        />
        <TileButton
          icon="sparkles-outline"
          label={t('generator.adjustTitle')}
          onPress={() => router.navigate(`/programs/${id}/adjust`)}
        />
      </View>
    </>
  );

  return (
    <Screen>
      <StackHeader title={t('programs.detailTitle')}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('common.optionsFor', { name: program.name })}
          onPress={() => actions.openMenu(program)}
        />
      </StackHeader>
      <ProgramOverview
        content={program}
        origin={program.origin}
        exercisesById={exercisesById}
        header={header}
        footer={<RecentWorkouts programId={id} />}
        onOpenExercise={(exercise) => router.navigate(`/exercises/${exercise.id}`)}
      />
      <BottomBar>
        <ActionButton
          icon="play"
          label={t('programs.start')}
          onPress={() => router.navigate(`/workout/${id}`)}
        />
      </BottomBar>
      <ProgramActionOverlays actions={actions} onDeleted={navigateBack} />
    </Screen>
  );
}
