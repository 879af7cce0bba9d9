import type { InputError } from '@/core/input/inputError';
import type { Result } from '@/core/result';
import type { ClipboardService } from './services';

export async function readClipboard(clipboard: ClipboardService): Promise<Result<string, InputError>> {
  // iOS reports a denied paste as an empty string, so both cases get the same message.
  const text = await clipboard.readText().catch(() => '');
  return text === '' ? { ok: false, error: { code: 'emptyClipboard' } } : { ok: true, value: text };
}
