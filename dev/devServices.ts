import type { Services } from '@/lib/services';
import { commonServices } from '@/services/commonServices';
import { createSampleAiClient } from '../test/stand-ins/fakeAiClient';
import { browserFiles } from './browserFiles';
import { browserKeyStore } from './browserKeyStore';
import { openExclusiveSqlConnection } from './exclusiveSqlConnection';
import { TEST_AI_KEY } from './testAiKey';

// Long enough to see the spinner and try Cancel.
const SAMPLE_REPLY_DELAY_MS = 800;

export const devServices: Services = {
  ...commonServices,
  files: browserFiles,
  keyStore: browserKeyStore,
  openSqlConnection: openExclusiveSqlConnection,
  createAiClient: (credentials) =>
    credentials.apiKey === TEST_AI_KEY
      ? createSampleAiClient({ delayMs: SAMPLE_REPLY_DELAY_MS })
      : commonServices.createAiClient(credentials),
};
