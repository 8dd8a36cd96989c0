import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.createProject('Thesis');
  await app.go('Notes');
  await app.tap('New note');
  await expect(app.field('Note text')).toBeFocused();
});

test('going back at once keeps every character', async ({ app, page }) => {
  const back = await app.button('Back').elementHandle();
  await page.keyboard.type('Every last word');
  await back.evaluate(button => button.click());
  await app.tap(/^Every last word/);
  await expect(app.field('Note text')).toHaveValue('Every last word');
});

test('going to the background saves without waiting', async ({ app, page }) => {
  // A suspended app runs no timers.
  await page.evaluate(() => (window.setTimeout = () => 1));
  await page.keyboard.type('Just before the call');
  await app.setInBackground(true);
  await expect(app.text('Saved')).toBeVisible();
  await app.restart();
  await app.openProject('Thesis');
  await app.go('Notes');
  await expect(app.button(/^Just before the call/)).toBeVisible();
});

test('a note left empty is dropped', async ({ app }) => {
  await app.field('Note text').fill('Oops');
  await app.text('Saved').waitFor();
  await app.field('Note text').fill('');
  await app.tap('Back');
  await expect(app.text('No notes yet')).toBeVisible();
});

test('text past the limit goes on in a second note', async ({ app }) => {
  await app.field('Title').fill('Draft');
  await app.field('Note text').fill(`${'word '.repeat(20_000)}and the rest`);
  await expect(app.text(/goes on in this second note/)).toBeVisible();
  await expect(app.field('Note text')).toHaveValue('and the rest');
  await app.tap('Back', /^Draft word/);
  await expect(app.field('Note text')).toHaveValue('word '.repeat(20_000));
});

test('a full disk keeps the text, which saves once there is room', async ({
  app,
}) => {
  await app.set('disk', 'full');
  await app.field('Note text').fill('Hard-won paragraph');
  await expect(app.text(/^Couldn’t save this note/)).toBeVisible();
  await expect(app.field('Note text')).toHaveValue('Hard-won paragraph');
  await app.tap('Back');
  await app.set('disk', 'working');
  await expect(app.button(/^Hard-won paragraph/)).toBeVisible();
});

test('search marks the match and opens the note', async ({ app }) => {
  await app.field('Title').fill('Travel');
  await app
    .field('Note text')
    .fill('Take the night train to Łódź, 100% on time');
  await app.tap('Back');
  await app.go('Home');
  await app.tap('Search');
  await app.field('Search everything').fill('lodz 100% RAIN');
  await expect(app.button(/^Travel/).locator('span')).toHaveText([
    'rain',
    'Łódź',
    '100%',
  ]);
  await app.tap(/^Travel/);
  await expect(app.field('Title')).toHaveValue('Travel');
});
