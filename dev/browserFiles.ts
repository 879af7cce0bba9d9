import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '@/lib/services';

/** Stands in for expo-file-system and expo-sharing. Sharing downloads the file. */
export const browserFiles: FileService = {
  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  async shareFile(fileName, text) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
