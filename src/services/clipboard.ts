import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { ClipboardService } from '@/lib/services';

export const clipboard: ClipboardService = {
  readText: () => getStringAsync(),

  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
};
