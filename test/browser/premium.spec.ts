import { expect, test } from './support/test';

test('the Paywall explains each answer of the store', async ({ app }) => {
  await app.open();
  await app.go('Statistics');
  await expect(app.role('group', 'This week')).toContainText('0 sessions');
  await expect(app.role('group', 'By project')).toBeHidden();
  await app.tap('See Premium', 'Restore');
  await expect(app.text(/^Nothing to restore/)).toBeVisible();
  for (const [outcome, words] of [
    ['cancelled', /haven’t been charged/],
    ['unavailable', /can’t be reached/],
    ['pending', /waiting for approval/],
  ]) {
    await app.set('purchase', outcome);
    await app.tap(/^Buy/);
    await expect(app.text(words)).toBeVisible();
  }
  await app.set('account', 'premium');
  await app.sheetsClosed();
  await expect(app.role('group', 'By project')).toBeVisible();
});

test('Premium stays unlocked while the store is out of reach', async ({
  app,
}) => {
  await app.open();
  await app.go('Settings');
  await app.tap(/^Get Premium/);
  await app.finish(/^Buy/);
  await app.set('purchase', 'unavailable');
  await app.restart();
  await app.go('Statistics', '30 days');
  await expect(app.role('img', /: 0 minutes$/)).toHaveCount(30);
});

test('a template is edited without touching projects, and locks on a lapse', async ({
  app,
}) => {
  await app.open({ switches: { account: 'premium' } });
  await app.go('Settings');
  await app.tap('Templates', 'New template');
  await app.field('Name').fill('Episode');
  await app.field('Todos, one a line').fill('Script\n\n Record ');
  await app.tap('Add a note');
  await app.field('Note text').fill('Guest ideas');
  await app.tap('Add a resource');
  await app
    .sheet('New resource')
    .getByRole('textbox', { name: 'Title' })
    .fill('Feed');
  await app.enter('Link', 'https://example.com/feed');
  await expect(app.sheet('New resource')).toBeHidden();
  await app.finish();
  await app.tap('Episode 2 todos · 1 note · 1 resource', 'Use this template');
  await app.field('Name').fill('Pilot');
  await app.finish();

  await app.go('Settings');
  await app.tap('Templates', /^Episode/, 'Edit template');
  await app.field('Todos, one a line').fill('Publish');
  await app.finish();
  await expect(app.text('Publish')).toBeVisible();

  await app.set('account', 'free');
  await expect(app.text(/^Premium has ended/)).toBeVisible();
  for (const gated of ['Edit template', 'Use this template']) {
    await app.tap(gated);
    await expect(app.sheet('Furrow Premium')).toBeVisible();
    await app.finish('Close');
  }
  await app.tap('Delete template', /^Product launch/);
  await expect(app.text('Built-in template')).toBeVisible();
  await expect(app.button('Delete template')).toBeHidden();
  await app.openProject('Pilot');
  await expect.poll(() => app.todoTitles()).toEqual(['Script', 'Record']);
});
