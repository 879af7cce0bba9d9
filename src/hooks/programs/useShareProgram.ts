import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/context/ServicesContext';
import { useStores } from '@/context/StoresContext';
import { getExercise } from '@/core/exercise/exercise';
import type { InputError } from '@/core/input/inputError';
import { listExerciseIds } from '@/core/program/program';
import type { Result } from '@/core/result';
import { createFileName, exportProgram } from '@/core/transfer/exportProgram';
import { useExercisesQueryOptions } from '../data/exerciseQueries';
import { useGuardedMutation } from '../data/useGuardedMutation';
import { useLanguage } from '../ui/useLanguage';

type ShareMedium = 'file' | 'clipboard';

export function useShareProgram() {
  const { programs, animations } = useStores();
  const { files, clipboard } = useServices();
  const queryClient = useQueryClient();
  const exercisesQueryOptions = useExercisesQueryOptions();
  const language = useLanguage();

  async function shareProgram({
    id,
    medium,
  }: {
    id: string;
    medium: ShareMedium;
  }): Promise<Result<ShareMedium, InputError>> {
    const program = await programs.findProgram(id);
    if (!program) throw new Error(`no program has id ${id}`);
    const exercisesById = await queryClient.ensureQueryData(exercisesQueryOptions);
    const personalIds = listExerciseIds(program.circuits).filter(
      (exerciseId) => getExercise(exercisesById, exerciseId).source === 'user',
    );
    const clips = await animations.getCurrentClipsByExerciseId(personalIds);

    const text = exportProgram(program, exercisesById, clips, language);
    if (!text.ok) return text;
    await (medium === 'file'
      ? files.shareFile(createFileName(program.name), text.value)
      : clipboard.writeText(text.value));
    return { ok: true, value: medium };
  }

  return useGuardedMutation({ mutationFn: shareProgram });
}
