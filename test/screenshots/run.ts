import { chromium } from '@playwright/test';
import { parseArgs } from 'node:util';
import { App } from '../browser/support/App';
import { launchOptions, SIZES } from '../browser/support/chromium';
import { serveBuild } from '../browser/support/serve';
import { TOURS } from '../browser/support/tour';

const IN_README = {
  'phone-light': ['home', 'project'],
  'phone-dark': ['timer', 'statistics'],
  'large-light': ['project'],
};

/** With looks such as "small-dark", it shoots every screen. Without, it renews the README's pictures. */
async function main() {
  const { positionals: looks } = parseArgs({ allowPositionals: true });
  const isForReadme = looks.length === 0;
  const folder = isForReadme ? 'docs/screenshots' : '.cache/screenshots';
  const { baseURL, close } = await serveBuild();
  const browser = await chromium.launch(launchOptions);

  async function shoot(look: string, tour) {
    const [size, colorScheme] = look.split('-');
    const page = await browser.newPage({
      baseURL,
      colorScheme,
      viewport: SIZES[size],
      deviceScaleFactor: isForReadme ? 2 : 1,
      locale: 'en-GB',
      timezoneId: 'UTC',
    });
    await tour(new App(page), async name => {
      if (!isForReadme || IN_README[look].includes(name)) {
        await page.screenshot({ path: `${folder}/${look}-${name}.png` });
      }
    });
    await page.close();
  }

  try {
    for (const look of isForReadme ? Object.keys(IN_README) : looks) {
      await Promise.all(Object.values(TOURS).map(tour => shoot(look, tour)));
    }
    console.log(`Saved in ${folder}`);
  } finally {
    await browser.close();
    await close();
  }
}

main();
