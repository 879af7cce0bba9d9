// Usage: npm run catalog:sheet -- [slug ...] [--light] [--frames 8] [--size 200]
import path from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { buildSync } from 'esbuild';
import { getElementAt } from '@/core/collections';
import { CATALOG_DIRECTORY, listSlugs, readCatalogFile } from '../catalog/catalogFile';
import { getChromiumLaunchOptions } from '../chromium';
import { findClipViolations } from './clipChecks';
import type { SheetRow } from './contactSheetPage';

const OUTPUT_DIRECTORY = 'artifacts/sheets';
const ROWS_PER_SHEET = 6;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    light: { type: 'boolean', default: false },
    frames: { type: 'string', default: '8' },
    size: { type: 'string', default: '200' },
  },
});

function reportViolations(slug: string, violations: string[]): void {
  console.log([`${slug}: ${violations.length === 0 ? 'ok' : 'FAILED'}`, ...violations].join('\n  '));
  if (violations.length > 0) process.exitCode = 1;
}

function loadAndCheckRow(slug: string): SheetRow {
  const { clip, checks, stillTimeSec } = readCatalogFile(CATALOG_DIRECTORY, slug);
  reportViolations(slug, findClipViolations(clip, checks));
  return { slug, clip, stillTimeSec };
}

function bundlePageScript(): string {
  const entryPoint = path.join(__dirname, 'contactSheetPage.ts');
  const { outputFiles } = buildSync({ entryPoints: [entryPoint], bundle: true, write: false });
  return getElementAt(outputFiles, 0).text;
}

async function renderSheets(allRows: SheetRow[]): Promise<void> {
  const sheetOptions = {
    themeName: options.light ? 'light' : 'dark',
    frameCount: Number(options.frames),
    cellSizePx: Number(options.size),
  } as const;
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: bundlePageScript() });
    for (let start = 0; start < allRows.length; start += ROWS_PER_SHEET) {
      const rows = allRows.slice(start, start + ROWS_PER_SHEET);
      await page.evaluate((sheet) => window.drawContactSheet(sheet.rows, sheet.sheetOptions), {
        rows,
        sheetOptions,
      });
      const slugRange = `${getElementAt(rows, 0).slug}_${getElementAt(rows, rows.length - 1).slug}`;
      const outputPath = path.resolve(OUTPUT_DIRECTORY, `${slugRange}_${sheetOptions.themeName}.png`);
      await page.locator('body').screenshot({ path: outputPath });
      console.log(outputPath);
    }
  } finally {
    await browser.close();
  }
}

const slugs = positionals.length > 0 ? positionals : listSlugs(CATALOG_DIRECTORY);
void renderSheets(slugs.map(loadAndCheckRow));
