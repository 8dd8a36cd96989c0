import { chromium } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { launchOptions } from '../../test/browser/support/chromium';
import { APP_CATALOG, CATALOG_FILES, PICTURES } from './catalogs';
import { read } from './tools';

async function drawPictures(): Promise<void> {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { path, pixels, isRounded } of PICTURES) {
    await page.setViewportSize({ width: pixels, height: pixels });
    await page.setContent(`
      <style>
        body { margin: 0 }
        svg { display: block; border-radius: ${isRounded ? 22.5 : 0}% }
      </style>
      ${read('assets/icon.svg')}`);
    // The App Store refuses an icon that has an alpha channel.
    await page.screenshot({
      path: join(APP_CATALOG, path),
      omitBackground: isRounded,
    });
  }
  await browser.close();
}

for (const { path, contents } of CATALOG_FILES) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, `${JSON.stringify(contents, null, 2)}\n`);
}
drawPictures();
