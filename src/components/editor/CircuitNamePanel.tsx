import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../ui/Divider';
import { RadioChips } from '../ui/RadioChips';
import { TextField } from '../ui/TextField';

const SUGGESTED_NAMES = ['warmUp', 'main', 'coolDown'] as const;

interface CircuitNamePanelProps {
  name: string;
  error?: ReactElement;
  onChange: (name: string, isTyping?: boolean) => void;
}

export function CircuitNamePanel({ name, error, onChange }: CircuitNamePanelProps) {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <RadioChips
        label={t('editor.suggestedNames')}
        options={SUGGESTED_NAMES.map((key) => t(`circuit.names.${key}`))}
        value={name}
        getOptionLabel={(option) => option}
        onChange={onChange}
      />
      <TextField
        label={t('editor.circuitName')}
        value={name}
        error={error}
        onChangeText={(text) => onChange(text, true)}
      />
    </>
  );
}
