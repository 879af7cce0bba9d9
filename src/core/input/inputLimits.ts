const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_BYTES = 10 * BYTES_PER_MEGABYTE;
/** Applies to AI replies and pasted clips. */
export const MAX_REPLY_BYTES = 2 * BYTES_PER_MEGABYTE;
export const MAX_JSON_DEPTH = 32;

export function toMegabytes(byteCount: number): number {
  return byteCount / BYTES_PER_MEGABYTE;
}

export function exceedsByteLimit(text: string, maxBytes: number): boolean {
  // A UTF-16 code unit takes at least one UTF-8 byte, so a very long text need not be encoded.
  return text.length > maxBytes || new TextEncoder().encode(text).length > maxBytes;
}
