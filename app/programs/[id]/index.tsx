import { useTranslation } from 'react-i18next';
import { ProgramDetail } from '@/components/programs/ProgramDetail';
import { ProgramLoader } from '@/components/programs/ProgramLoader';

export default function ProgramRoute() {
  const { t } = useTranslation();
  return (
    <ProgramLoader title={t('programs.detailTitle')}>
      {(program) => <ProgramDetail program={program} />}
    </ProgramLoader>
  );
}
