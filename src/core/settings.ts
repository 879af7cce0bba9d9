import type { AiProvider } from './ai/aiClient';
import type { GeneratorChoices } from './ai/generatorChoices';
import type { Language } from './text/language';

export interface Settings {
  language: Language;
  soundOn: boolean;
  defaultRestSec: number;
  disclaimerSeen: boolean;
  aiProvider: AiProvider | null;
  /** The model typed for each provider. A missing or empty entry means the provider's default. */
  aiModels: Partial<Record<AiProvider, string>>;
  /** The generator's last form values. Null until it has been used. */
  generatorChoices: GeneratorChoices | null;
}

export function createDefaultSettings(language: Language): Settings {
  return {
    language,
    soundOn: true,
    defaultRestSec: 30,
    disclaimerSeen: false,
    aiProvider: null,
    aiModels: {},
    generatorChoices: null,
  };
}
