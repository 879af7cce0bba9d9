import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { AiSection } from '@/components/settings/AiSection';
import { GeneralSection } from '@/components/settings/GeneralSection';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { TabHeader } from '@/components/ui/TabHeader';

export default function SettingsRoute() {
  const { t } = useTranslation();
  // The fields hold local copies of values that another screen can change, so they reload on focus.
  const isFocused = useIsFocused();

  return (
    <Screen isTab>
      <TabHeader title={t('settings.title')} />
      <ScrollBody key={String(isFocused)}>
        <GeneralSection />
        <AiSection />
        <Section title={t('settings.about')}>
          <AppText variant="label">{t('settings.disclaimer')}</AppText>
          <AppText variant="label" tone="secondary">
            {t('settings.localData')}
          </AppText>
          <AppText variant="caption" tone="faint">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
