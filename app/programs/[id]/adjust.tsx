import { useTranslation } from 'react-i18next';
import { AdjustForm } from '@/components/generator/AdjustForm';
import { GeneratorFlow } from '@/components/generator/GeneratorFlow';
import { ProgramLoader } from '@/components/programs/ProgramLoader';

export default function AdjustRoute() {
  const { t } = useTranslation();
  return (
    <ProgramLoader title={t('generator.adjustTitle')}>
      {(program) => (
        <GeneratorFlow
          renderRequestForm={(generator) => <AdjustForm generator={generator} program={program} />}
        />
      )}
    </ProgramLoader>
  );
}
