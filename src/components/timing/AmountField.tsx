import { useTranslation } from 'react-i18next';
import type { Mode } from '@/core/exercise/exercise';
import { LIMITS } from '@/core/limits';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';

export const STEPPER_INCREMENTS: Record<Mode, number> = { timed: 5, reps: 1 };

export function AmountField({
  mode,
  ...fieldProps
}: Omit<NumberFieldProps, 'label' | 'range'> & { mode: Mode }) {
  const { t } = useTranslation();
  return (
    <NumberField
      label={t(`timing.amounts.${mode}`)}
      range={LIMITS[mode]}
      step={STEPPER_INCREMENTS[mode]}
      {...fieldProps}
    />
  );
}
