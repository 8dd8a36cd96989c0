import { App } from './support/App';
import { expect, test } from './support/test';

test('a failed write says so, keeps the typing and rolls the screen back', async ({
  app,
  page,
}) => {
  await app.open();
  await app.createProject('Launch', { todos: ['Saved one'] });
  await app.set('disk', 'full');
  await app.enter('Add a todo', 'Unsaved one');
  await expect(page.getByRole('alert')).toHaveText(/^Couldn’t save/);
  await expect(app.field('Add a todo')).toHaveValue('Unsaved one');
  await expect.poll(() => app.todoTitles()).toEqual(['Saved one']);
  await app.role('checkbox', 'Saved one').click();
  await expect(app.role('checkbox', 'Saved one')).not.toBeChecked();

  await app.tap('Project menu', 'Edit');
  await app.enter('Name', 'Relaunch');
  await expect(app.sheet('Edit project').getByRole('alert')).toHaveText(
    /^Couldn’t save/,
  );
  await app.set('disk', 'working');
  await app.finish();
  await expect(app.role('heading', 'Relaunch')).toBeVisible();
});

test('data that won’t open is kept, and opens on another try', async ({
  app,
  page,
}) => {
  await app.open();
  await app.createProject('Launch');
  await app.role('heading', 'Launch').waitFor();
  await app.set('disk', 'unreadable');
  await app.go('Notes');
  await expect(app.text('This didn’t load')).toBeVisible();
  await page.reload();
  await expect(app.text('Your data didn’t open')).toBeVisible();
  await app.set('disk', 'working');
  await app.tap('Try again');
  await expect(app.button(/^Launch/)).toBeVisible();
});

test('a second tab on one device is told so, and opens after the first closes', async ({
  app,
  context,
}) => {
  await app.open();
  const second = await new App(await context.newPage()).open();
  await expect(second.text(/open in another tab/)).toBeVisible();
  await app.page.close();
  await second.tap('Try again');
  await expect(second.button('Create your first project')).toBeVisible();
});
