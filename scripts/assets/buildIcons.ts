import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../chromium';

const SIZE_PX = 1024;

const ICONS = [
  { fileName: 'icon.png', logoWidth: '70%', background: '#0A0A0A' },
  // Android masks everything outside the central 61% of an adaptive icon.
  { fileName: 'adaptive-icon.png', logoWidth: '52%', background: 'transparent' },
];

async function buildIcons() {
  const logo = readFileSync('assets/images/logo.svg', 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const { fileName, logoWidth, background } of ICONS) {
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <div style="width: ${logoWidth}">${logo}</div>
      </body>`);
    await page.screenshot({
      path: `assets/images/${fileName}`,
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

void buildIcons();
