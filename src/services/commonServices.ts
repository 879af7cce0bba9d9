import 'react-native-get-random-values';
import { getLocales } from 'expo-localization';
import { v4 as createUuid } from 'uuid';
import { createProviderClient } from '@/lib/ai/providerClient';
import type { Services } from '@/lib/services';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { triggerHaptic } from './haptics';
import { createSoundPlayer } from './soundPlayer';
import { openSqlConnection } from './sqlConnection';
import { acquireWakeLock } from './wakeLock';

/** The services whose modules run on every platform. Wrapping a call defers loading its module. */
export const commonServices: Omit<Services, 'keyStore' | 'files'> = {
  openSqlConnection,
  createId: () => createUuid(),
  getDeviceLanguage: () => (getLocales()[0].languageCode === 'es' ? 'es' : 'en'),
  createAiClient: (credentials) => createProviderClient(credentials),
  createSoundPlayer,
  triggerHaptic,
  acquireWakeLock,
  clipboard,
  connectivity,
};
