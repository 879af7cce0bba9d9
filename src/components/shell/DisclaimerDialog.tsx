import { useTranslation } from 'react-i18next';
import { useSettings, useUpdateSettings } from '@/hooks/data/useSettings';
import { MessageDialog } from '../ui/MessageDialog';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';

export function DisclaimerDialog() {
  const { t } = useTranslation();
  const { disclaimerSeen } = useSettings();
  const updateSettings = useUpdateSettings();
  const acceptDisclaimer = () => updateSettings.mutate({ disclaimerSeen: true });

  if (disclaimerSeen) return null;
  return (
    <MessageDialog
      title={t('settings.welcomeTitle')}
      message={t('settings.disclaimer')}
      onClose={acceptDisclaimer}
    >
      {updateSettings.isError && <SaveErrorNotice onRetry={acceptDisclaimer} />}
    </MessageDialog>
  );
}
