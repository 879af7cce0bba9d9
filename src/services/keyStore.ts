import * as SecureStore from 'expo-secure-store';
import type { AiProvider } from '@/core/ai/aiClient';
import type { KeyStore } from '@/lib/services';

// Keeps the key from being restored to another device from a backup.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

const getEntryName = (provider: AiProvider) => `ai-key.${provider}`;

export const keyStore: KeyStore = {
  readKey: (provider) => SecureStore.getItemAsync(getEntryName(provider), OPTIONS),
  writeKey: (provider, apiKey) => SecureStore.setItemAsync(getEntryName(provider), apiKey, OPTIONS),
  deleteKey: (provider) => SecureStore.deleteItemAsync(getEntryName(provider), OPTIONS),
};
