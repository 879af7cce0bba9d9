import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProgramEditor } from '@/components/editor/ProgramEditor';
import { ExercisesProvider } from '@/components/library/ExercisesProvider';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { useEditorSource } from '@/hooks/data/draftQueries';

export default function EditProgramRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const title = t('editor.editTitle');
  return (
    <ExercisesProvider title={title}>
      <QueryScreen title={title} query={useEditorSource(id)}>
        {(source) => <ProgramEditor key={id} programId={id} {...source} />}
      </QueryScreen>
    </ExercisesProvider>
  );
}
