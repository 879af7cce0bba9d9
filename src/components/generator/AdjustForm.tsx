import { useTranslation } from 'react-i18next';
import { useExercisesById } from '@/context/ExercisesContext';
import { deriveChoices } from '@/core/ai/deriveChoices';
import type { Program } from '@/core/program/program';
import type { ProgramGenerator } from '@/hooks/ai/useProgramGenerator';
import { RevisionForm } from './RevisionForm';

export function AdjustForm({ generator, program }: { generator: ProgramGenerator; program: Program }) {
  const { t } = useTranslation();
  const exercisesById = useExercisesById();
  return (
    <RevisionForm
      generator={generator}
      title={t('generator.adjustTitle')}
      submitLabel={t('generator.adjust')}
      intro={t('generator.adjustIntro', { name: program.name })}
      instruction={generator.adjustInstruction}
      onInstructionChange={generator.setAdjustInstruction}
      createRequest={(instruction) => ({
        choices: deriveChoices(program, exercisesById),
        revision: { content: program, exercisesById, instruction },
      })}
    />
  );
}
