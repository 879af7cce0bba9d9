import { readFile } from 'node:fs/promises';
import { tapControl } from './app';

/** From the detail screen, returns the name and text of the file that Share hands over. */
export async function shareProgram(page) {
  const downloadEvent = page.waitForEvent('download');
  await tapControl(page, 'Share');
  const download = await downloadEvent;
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** On the import screen, picks a file of `content`, which is text or bytes. */
export async function chooseFile(page, content) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose file');
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({ name: 'program.txt', mimeType: 'text/plain', buffer: Buffer.from(content) });
}
