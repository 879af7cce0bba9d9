import type { AiProvider } from '@/core/ai/aiClient';
import type { KeyStore } from '@/lib/services';

const getItemName = (provider: AiProvider) => `roundwork-dev.ai-key.${provider}`;

/** Stands in for expo-secure-store. localStorage is not encrypted. */
export const browserKeyStore: KeyStore = {
  readKey: async (provider) => localStorage.getItem(getItemName(provider)),
  writeKey: async (provider, apiKey) => localStorage.setItem(getItemName(provider), apiKey),
  deleteKey: async (provider) => localStorage.removeItem(getItemName(provider)),
};
