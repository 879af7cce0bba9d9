import type { Result } from '../result';
import type { InputError } from './inputError';
import { MAX_IMPORT_BYTES, toMegabytes } from './inputLimits';

interface ReadableFile {
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

function decodeUtf8(bytes: Uint8Array): Result<string, InputError> {
  try {
    return { ok: true, value: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { ok: false, error: { code: 'notUtf8' } };
  }
}

/** Reads `file` as UTF-8. A file over MAX_IMPORT_BYTES is rejected without being read. */
export async function readFileText(file: ReadableFile): Promise<Result<string, InputError>> {
  if (file.sizeBytes > MAX_IMPORT_BYTES) {
    return { ok: false, error: { code: 'tooLarge', maxMegabytes: toMegabytes(MAX_IMPORT_BYTES) } };
  }
  try {
    return decodeUtf8(await file.readBytes());
  } catch {
    return { ok: false, error: { code: 'unreadableFile' } };
  }
}
