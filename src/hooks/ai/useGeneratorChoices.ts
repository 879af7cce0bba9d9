import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import {
  DEFAULT_GENERATOR_CHOICES,
  validateGeneratorChoices,
  type GeneratorChoices,
} from '@/core/ai/generatorChoices';
import { queryKeys } from '../data/queryKeys';
import { useSettings, useUpdateSettings } from '../data/useSettings';

/** The generator form's values. Valid ones are stored by `rememberChoices` and on unmount. */
export function useGeneratorChoices() {
  const queryClient = useQueryClient();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [initialChoices] = useState(settings.generatorChoices ?? DEFAULT_GENERATOR_CHOICES);
  const [choices, setChoices] = useState(initialChoices);
  const issues = validateGeneratorChoices(choices);

  function rememberChoices() {
    if (choices === initialChoices || issues.length > 0) return;
    // The form can reopen before the write completes, or after it has failed.
    queryClient.setQueryData(queryKeys.settings, { ...settings, generatorChoices: choices });
    updateSettings.mutate({ generatorChoices: choices });
  }

  const handleUnmount = useEffectEvent(rememberChoices);
  useEffect(() => () => handleUnmount(), []);

  return {
    choices,
    issues,
    updateChoices: (changes: Partial<GeneratorChoices>) => setChoices({ ...choices, ...changes }),
    rememberChoices,
  };
}
