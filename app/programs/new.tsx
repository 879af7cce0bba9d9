import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgramEditor } from '@/components/editor/ProgramEditor';
import { ExercisesProvider } from '@/components/library/ExercisesProvider';
import { useServices } from '@/context/ServicesContext';

export default function NewProgramRoute() {
  const { t } = useTranslation();
  const [programId] = useState(useServices().createId);
  return (
    <ExercisesProvider title={t('editor.newTitle')}>
      <ProgramEditor programId={programId} savedProgram={null} storedDraft={null} />
    </ExercisesProvider>
  );
}
