import { useTranslation } from 'react-i18next';
import { AiSection } from '@/components/settings/AiSection';
import { ActionButton } from '@/components/ui/ActionButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { StackHeader } from '@/components/ui/StackHeader';
import { navigateBack } from '@/lib/navigation';

/** The AI settings on top of the current screen, which keeps its form. */
export default function AiSettingsRoute() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScrollBody>
        <AiSection />
      </ScrollBody>
      <BottomBar>
        <ActionButton label={t('settings.done')} onPress={navigateBack} />
      </BottomBar>
    </Screen>
  );
}
