import { SIZES } from './support/chromium';
import { expect, expectAccessible, test } from './support/test';
import { TOURS } from './support/tour';

const tooSmallToTap = page =>
  page
    .locator(
      'button, input, textarea, [role=tab], [role=radio], [role=checkbox]',
    )
    .filter({ visible: true })
    .evaluateAll(controls =>
      controls
        .filter(
          ({ offsetWidth, offsetHeight }) =>
            Math.min(offsetWidth, offsetHeight) < 44,
        )
        .map(control => control.ariaLabel ?? control.textContent),
    );

for (const size of ['phone', 'ipad']) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(`${size}, ${colorScheme}`, () => {
      test.use({
        viewport: SIZES[size],
        colorScheme,
        contextOptions: { reducedMotion: 'reduce' },
      });

      for (const [name, tour] of Object.entries(TOURS)) {
        test(`the ${name} screens pass axe and request nothing from outside`, async ({
          app,
          page,
        }) => {
          test.slow();
          await tour(app, async screen => {
            await expectAccessible(page, screen);
            expect.soft(await tooSmallToTap(page), screen).toEqual([]);
          });
        });
      }
    });
  }
}

test('the main job can be done by keyboard alone', async ({ app, page }) => {
  const press = async (control, key = 'Enter') => {
    await control.waitFor();
    for (
      let presses = 0;
      !(await control.evaluate(element => element === document.activeElement));
      presses += 1
    ) {
      expect(presses).toBeLessThan(60);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press(key);
  };
  await app.open();
  await press(app.button('Create your first project'));
  await expect(app.field('Name')).toBeFocused();
  await page.keyboard.type('Launch\n');
  await app.sheetsClosed();
  await press(app.field('Add a todo'), 'End');
  await page.keyboard.type('Write it\n');
  await press(app.button('Focus on Write it'));
  await press(app.role('checkbox', 'Write it'), 'Space');
  await app.moveClock(10);
  await press(app.button('Stop'), 'Space');
  await press(app.tab('Home'));
  await expect(app.button(/^Launch 100%/)).toBeVisible();
  await expect(app.role('group', 'Focus min: 10')).toBeVisible();
});

test('focus enters a sheet, stays there, and returns on Escape', async ({
  app,
  page,
}) => {
  await app.open({ sample: 'demo' });
  for (const [tab, opener] of [
    ['Home', 'New todo'],
    ['Timer', 'Choose project'],
  ]) {
    await app.go(tab);
    await app.button(opener).press('Enter');
    for (let presses = 0; presses < 12; presses += 1) {
      await expect(page.getByRole('region').locator(':focus')).toHaveCount(1);
      await page.keyboard.press('Tab');
    }
    await page.keyboard.press('Escape');
    await expect(app.button(opener)).toBeFocused();
  }
});
