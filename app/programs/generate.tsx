import { useTranslation } from 'react-i18next';
import { ChoicesForm } from '@/components/generator/ChoicesForm';
import { GeneratorFlow } from '@/components/generator/GeneratorFlow';
import { ExercisesProvider } from '@/components/library/ExercisesProvider';

export default function GenerateRoute() {
  const { t } = useTranslation();
  return (
    <ExercisesProvider title={t('ai.generateWithAi')}>
      <GeneratorFlow renderRequestForm={(generator) => <ChoicesForm generator={generator} />} />
    </ExercisesProvider>
  );
}
