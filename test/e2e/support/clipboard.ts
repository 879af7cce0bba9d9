export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

export async function writeClipboard(page, text) {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
}
