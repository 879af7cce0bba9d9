import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/core/limits';
import { NumberField, type NumberFieldProps } from '../ui/NumberField';
import { STEPPER_INCREMENTS } from './AmountField';

interface RestFieldProps extends Omit<NumberFieldProps, 'range' | 'isDimmed'> {
  /** Dims the field and explains why this rest does not play. */
  unusedReason?: string;
}

export function RestField({ unusedReason, hint, ...fieldProps }: RestFieldProps) {
  const { t } = useTranslation();
  return (
    <NumberField
      range={LIMITS.restSec}
      step={STEPPER_INCREMENTS.timed}
      hint={unusedReason === undefined ? (hint ?? t('timing.seconds')) : undefined}
      footnote={unusedReason}
      isDimmed={unusedReason !== undefined}
      {...fieldProps}
    />
  );
}
