import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '@/lib/services';

export const files: FileService = {
  async pickFile() {
    // No MIME filter: messaging apps often drop or change a file's type.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async shareFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
