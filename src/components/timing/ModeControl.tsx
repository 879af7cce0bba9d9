import { useTranslation } from 'react-i18next';
import { MODES, type Mode } from '@/core/exercise/exercise';
import { SegmentedControl } from '../ui/SegmentedControl';

interface ModeControlProps {
  value: Mode | null;
  onChange: (mode: Mode) => void;
}

export function ModeControl(props: ModeControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('timing.mode')}
      options={MODES}
      getOptionLabel={(mode) => t(`timing.modes.${mode}`)}
      {...props}
    />
  );
}
