import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { validateRest } from '@/core/program/validateProgram';
import { LANGUAGES } from '@/core/text/language';
import { useSettings, useUpdateSettings } from '@/hooks/data/useSettings';
import { RestField } from '../timing/RestField';
import { Divider } from '../ui/Divider';
import { FieldError } from '../ui/FieldError';
import { LabeledField } from '../ui/LabeledField';
import { SaveErrorNotice } from '../ui/SaveErrorNotice';
import { Section } from '../ui/Section';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SwitchRow } from '../ui/SwitchRow';

export function GeneralSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  // Local, because the field may hold an invalid value that is not stored.
  const [restSec, setRestSec] = useState(settings.defaultRestSec);
  const [restIssue] = validateRest(restSec);

  function changeDefaultRest(defaultRestSec: number) {
    setRestSec(defaultRestSec);
    if (validateRest(defaultRestSec).length === 0) updateSettings.mutate({ defaultRestSec });
  }

  return (
    <Section title={t('settings.general')}>
      <LabeledField label={t('settings.language')}>
        <SegmentedControl
          label={t('settings.language')}
          options={LANGUAGES}
          value={settings.language}
          getOptionLabel={(language) => t('settings.languageName', { lng: language })}
          onChange={(language) => updateSettings.mutate({ language })}
        />
      </LabeledField>
      <Divider />
      <SwitchRow
        icon="volume-high-outline"
        label={t('settings.sound')}
        hint={t('settings.soundHint')}
        value={settings.soundOn}
        onChange={(soundOn) => updateSettings.mutate({ soundOn })}
      />
      <Divider />
      <RestField
        icon="timer-outline"
        label={t('settings.defaultRest')}
        value={restSec}
        error={restIssue && <FieldError issue={restIssue} />}
        onChange={changeDefaultRest}
      />
      {updateSettings.isError && (
        <SaveErrorNotice onRetry={() => updateSettings.mutate(updateSettings.variables)} />
      )}
    </Section>
  );
}
