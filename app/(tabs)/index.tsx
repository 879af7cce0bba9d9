import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ProgramActionOverlays } from '@/components/programs/ProgramActionOverlays';
import { ProgramList } from '@/components/programs/ProgramList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useProgramActions } from '@/hooks/programs/useProgramActions';

export default function ProgramsRoute() {
  const { t } = useTranslation();
  const actions = useProgramActions();
  return (
    <Screen isTab>
      <TabHeader title={t('programs.title')}>
        <IconButton
          icon="download-outline"
          label={t('transfer.import')}
          onPress={() => router.navigate('/programs/import')}
        />
        <IconButton
          icon="time-outline"
          label={t('history.title')}
          onPress={() => router.navigate('/programs/history')}
        />
      </TabHeader>
      <ProgramList onOpenMenu={actions.openMenu} />
      <ProgramActionOverlays actions={actions} />
    </Screen>
  );
}
