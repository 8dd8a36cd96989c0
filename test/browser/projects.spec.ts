import { expect, test } from './support/test';

test('a first day’s work is all there after a restart', async ({ app }) => {
  await app.open();
  await app.createProject('Launch', { template: 'Product launch' });
  await app.enter('Add a todo', 'Print the flyers');
  await app.go('Notes');
  await app.tap('New note');
  await app.field('Note text').fill('Lead with the price');
  await app.tap('Back');
  await app.go('Resources');
  await app.tap('New resource');
  await app.field('Title').fill('Printer');
  await app.field('Link').fill('https://example.com/print');
  await app.finish();
  await app.tap('Start focus');
  await app.moveClock(25);
  await app.go('Home');
  await app.role('group', 'Focus min: 25').waitFor();

  await app.restart();
  await app.openProject('Launch');
  await expect(app.role('checkbox', 'Print the flyers')).toBeVisible();
  await expect(app.role('group', 'Focused: 25 min')).toBeVisible();
  await app.go('Notes');
  await expect(app.button(/^Lead with the price/)).toBeVisible();
  await app.go('Resources');
  await expect(app.button('Printer https://example.com/print')).toBeVisible();
});

test('a bad name stays in its field, and Save twice makes one project', async ({
  app,
}) => {
  await app.open();
  await app.tap('Create your first project');
  await app.field('Name').fill('   ');
  await app.tap('Save');
  await expect(app.page.getByRole('alert')).toHaveText('Enter a name.');
  await app.enter('Name', 'x'.repeat(61));
  await expect(app.page.getByRole('alert')).toHaveText(
    'Use 60 characters or fewer.',
  );
  await expect(app.field('Name')).toHaveValue('x'.repeat(61));

  await app.field('Name').fill('  Launch ');
  await app.button('Save').dblclick();
  await app.sheetsClosed();
  await app.tap('Back');
  await expect(app.button(/^Launch No tasks/)).toHaveCount(1);
  await expect(app.text('1 active')).toBeVisible();
});

test('projects can be searched, edited, archived and brought back', async ({
  app,
}) => {
  await app.open({ sample: 'demo' });
  await app.go('Projects');
  await app.field('Search projects').fill('KITCH');
  await expect(app.button(/^Launch/)).toBeHidden();
  await app.tap(/^Kitchen/, 'Project menu', 'Edit');
  await app.field('Name').fill('Kitchen floor');
  await app.finish();
  await app.tap('Project menu');
  await app.finish('Archive');
  await app.go('Home');
  await expect(app.role('group', 'Due today: 2')).toBeVisible();
  await expect(app.button(/^Kitchen/)).toBeHidden();

  await app.go('Projects', 'Projects');
  await app.role('radio', 'Archived').click();
  await app.tap(/^Kitchen floor/, 'Project menu');
  await app.finish('Unarchive');
  await app.go('Home');
  await expect(app.role('checkbox', 'Order tiles')).toBeVisible();
});

test('a link opens, text is copied, and a bare address is asked about', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.open();
  await page.evaluate(() => (window.open = url => (window.opened = url)));
  await app.createProject('Launch');
  await app.go('Resources');
  for (const [title, value, fix] of [
    ['Site', 'example.com/x', 'Add https://'],
    ['Door', 'ftp: 4711', 'Save as text'],
  ]) {
    await app.tap('New resource');
    await app.field('Title').fill(title);
    await app.enter('Link', value);
    await app.finish(fix);
  }
  await app.tap(/^Site/, /^Door/);
  await expect(app.text('Copied')).toBeVisible();
  expect(await page.evaluate(() => window.opened)).toBe(
    'https://example.com/x',
  );
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'ftp: 4711',
  );
});

test('todos, notes and resources move to another project', async ({ app }) => {
  await app.open({ sample: 'demo' });
  await app.openProject('Launch');
  await app.tap('Reorder Set the price', 'Move to project');
  await app.finish('Reading');
  await app.go('Notes');
  await app.tap(/^Positioning/, /^Move to project/);
  await app.finish('Reading');
  await app.tap('Back');
  await app.go('Resources');
  await app.tap('Options for Tagline', 'Move to project');
  await app.finish('Reading');
  await expect(app.button(/^Tagline/)).toBeHidden();

  await app.openProject('Reading');
  await expect.poll(() => app.todoTitles()).toEqual(['Set the price']);
  await app.go('Notes');
  await expect(app.button(/^Positioning/)).toBeVisible();
  await app.go('Resources');
  await expect(app.button(/^Tagline/)).toBeVisible();
});

test('Undo and Recently Deleted bring back exactly what went', async ({
  app,
}) => {
  await app.open();
  await app.createProject('Launch', { todos: ['Keep', 'Undone', 'Drop'] });
  await app.tap('Reorder Undone');
  await app.finish('Delete');
  await app.tap('Undo', 'Reorder Drop');
  await app.finish('Delete');
  await app.tap('Project menu', 'Delete');
  await app.button('Cancel').waitFor();
  await app.finish('Delete');

  await app.text('Project deleted').waitFor();
  await app.moveClock(29 * 24 * 60);
  await app.restart();
  await app.go('Settings');
  await app.tap('Recently Deleted');
  await expect(app.text('Project · 1 day left')).toBeVisible();
  await app.tap('Restore Launch');
  await app.openProject('Launch');
  await expect.poll(() => app.todoTitles()).toEqual(['Keep', 'Undone']);
});
