import { SIZES } from './support/chromium';
import { expect, test } from './support/test';

test('crossing the breakpoint keeps the selection and the typing', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SIZES.ipad);
  await app.open({ sample: 'demo' });
  await app.go('Projects');
  await app.tap(/^Launch/, /^Thesis/);
  await app.field('Search projects').fill('the');
  await app.field('Add a todo').fill('Half a thou');

  await page.setViewportSize(SIZES.phone);
  await expect(app.field('Search projects')).toBeHidden();
  await page.keyboard.type('ght');
  await page.setViewportSize(SIZES.large);
  await expect(app.field('Search projects')).toHaveValue('the');
  await expect(app.button(/^Thesis/)).toHaveAttribute('aria-current', 'true');
  await expect(app.field('Add a todo')).toHaveValue('Half a thought');

  await page.setViewportSize(SIZES.phone);
  await app.tap('Back');
  await expect(app.field('Search projects')).toHaveValue('the');
});

test('an open sheet follows a rotation with its typing', async ({
  app,
  page,
}) => {
  await page.setViewportSize(SIZES.ipad);
  await app.open();
  await app.tap('Create your first project');
  await app.field('Name').fill('Garden');
  await app.button('Save').hover();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(app.button('Save')).toBeInViewport({ ratio: 1 });
  await expect(app.field('Name')).toHaveValue('Garden');
});

test('a sheet closes by a swipe down or a tap outside', async ({
  app,
  page,
}) => {
  await app.open({ sample: 'demo' });
  await app.tap('New todo');
  await app.role('heading', 'New todo').hover();
  await page.mouse.down();
  await page.mouse.move(179, 840, { steps: 10 });
  await page.mouse.up();
  await app.sheetsClosed();

  await app.tap('New todo');
  await app.sheet('New todo').waitFor();
  await expect(async () => {
    await page.mouse.click(200, 20);
    await expect(app.sheet('New todo')).toHaveCount(0, { timeout: 500 });
  }).toPass();
});

test('the dashboard and statistics use two columns on an iPad', async ({
  app,
  page,
}) => {
  const topOf = async name => (await app.role('heading', name).boundingBox()).y;
  await page.setViewportSize(SIZES.ipad);
  await app.open({ sample: 'demo', switches: { account: 'premium' } });
  expect(await topOf('Today’s todos')).toBe(await topOf('Active projects'));
  await app.go('Statistics');
  expect(await topOf('Focus minutes')).toBe(await topOf('By project'));
});

test('the longest names fit the smallest phone', async ({ app, page }) => {
  const overflowing = () =>
    page.evaluate(() =>
      [...document.querySelectorAll('#app [dir]')]
        .filter(
          text =>
            text.clientWidth > 1 &&
            (text.getBoundingClientRect().right > innerWidth ||
              (text.scrollWidth > text.clientWidth + 1 &&
                getComputedStyle(text).textOverflow !== 'ellipsis')),
        )
        .map(text => text.textContent),
    );
  const title = 'M'.repeat(200);
  await page.setViewportSize(SIZES.small);
  await app.open({ switches: { account: 'premium' } });
  await app.createProject('W'.repeat(60));
  await app.enter('Add a todo', `${title} today`);
  await app.tap(`Focus on ${title}`);
  await app.moveClock(25);
  for (const tab of ['Timer', 'Projects', 'Projects', 'Home', 'Statistics']) {
    await app.go(tab);
    await app
      .text(/^W{60}/)
      .first()
      .waitFor();
    expect(await overflowing(), tab).toEqual([]);
  }
});

test('a wide window adds the panel, which sizes, fills and resets the app', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await app.open();
  await app.tap('Demo', /^Thesis/);
  await expect(app.button('Back')).toBeVisible();
  await app.tap('Project menu');
  await app.button('Edit').hover();
  expect(await page.evaluate(() => document.body.scrollTop)).toBe(0);
  await app.finish('Close');
  await app.tap('iPad');
  await expect(app.field('Search projects')).toBeVisible();
  await app.tap('Reset');
  await expect(app.button('Create your first project')).toBeVisible();
});

test('a toast moves above the timer bar when a timer starts', async ({
  app,
}) => {
  await app.open({ sample: 'demo' });
  await app.openProject('Launch');
  await app.tap('Reorder Set the price');
  await app.finish('Delete');
  await app.tap('Start focus');
  await app.go('Projects');
  await app.button('Undo').hover();
  const undoBox = await app.button('Undo').boundingBox();
  const timerBarBox = await app.button(/Focus · Launch$/).boundingBox();
  expect(undoBox.y + undoBox.height).toBeLessThan(timerBarBox.y);
});
