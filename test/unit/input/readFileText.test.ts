import { readFileText } from '@/core/input/readFileText';

function buildFile(bytes) {
  return { sizeBytes: bytes.length, readBytes: async () => bytes };
}

test('decodes UTF-8 and drops the byte-order mark', async () => {
  expect(await readFileText(buildFile(Buffer.from('\ufeffFlexión 💪')))).toEqual({
    ok: true,
    value: 'Flexión 💪',
  });
});

test.each([
  ['UTF-16LE', Buffer.from('\ufeff{}', 'utf16le')],
  ['UTF-16BE', Buffer.from('\ufeff{}', 'utf16le').swap16()],
  ['Latin-1', Buffer.from('Flexión', 'latin1')],
])('rejects %s', async (_, bytes) => {
  expect((await readFileText(buildFile(bytes))).error).toEqual({ code: 'notUtf8' });
});

test('rejects a 50 MB file without reading it', async () => {
  const readBytes = jest.fn();
  const result = await readFileText({ sizeBytes: 50 * 1024 * 1024, readBytes });
  expect(result.error).toEqual({ code: 'tooLarge', maxMegabytes: 10 });
  expect(readBytes).not.toHaveBeenCalled();
});

test('reports a failed read', async () => {
  const result = await readFileText({ sizeBytes: 1, readBytes: () => Promise.reject(new Error('ENOENT')) });
  expect(result.error).toEqual({ code: 'unreadableFile' });
});
