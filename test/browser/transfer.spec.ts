import { chooseFile, sharedBy } from './support/files';
import { openBeside } from './support/sync';
import { expect, expectAccessible, test } from './support/test';

/** Without iCloud, so that nothing but the file carries data between devices. */
const switches = { icloud: 'signedOut' };

const GARDEN = [
  'TYPE,CONTENT,PRIORITY,INDENT,DATE',
  'task,Sow the beans,1,1,2027-03-14',
  'task,Dig the bed,4,2,',
  'task,Order canes,4,1,03/04/2027',
].join('\n');

test('a file is previewed, imported from the empty dashboard, and undone in one step', async ({
  app,
  page,
}) => {
  await app.open({ switches });
  await app.tap('Import from another app');
  await expectAccessible(page, 'Import');
  await chooseFile(app, 'Garden [81].csv', GARDEN);
  await expect(app.role('group', '2 todos')).toBeVisible();
  await expect(app.role('group', '1 step')).toBeVisible();
  await expect(app.text(/^Added without their priorities/)).toBeVisible();
  await expect(app.text(/unclear day and month.*03\/04\/2027/)).toBeVisible();
  await expectAccessible(page, 'Import preview');

  await app.finish('Import');
  await expect(app.button(/^Garden/)).toBeVisible();
  await expect(app.text('Imported 1 project and 2 todos')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button('Create your first project')).toBeVisible();
});

test('a second import adds nothing, and Settings can still undo the first', async ({
  app,
}) => {
  await app.open({ switches });
  await app.go('Settings');
  await app.tap('Import from another app');
  await chooseFile(app, 'Garden.csv', GARDEN);
  await app.finish('Import');
  await app.tap('Import from another app');
  await chooseFile(app, 'Garden.csv', GARDEN);
  await expect(app.text('Nothing to add')).toBeVisible();
  await app.finish('Close');

  await app.tap(/^Undo last import/);
  await app.finish('Undo import');
  await expect(app.text('Import undone')).toBeVisible();
  await app.go('Home');
  await expect(app.button('Create your first project')).toBeVisible();
});

test('a long import shows its progress, and cancelling it adds nothing', async ({
  app,
}) => {
  await app.open({ switches });
  await app.tap('Import from another app');
  await chooseFile(app, 'Long.md', '- [ ] Weed\n'.repeat(30_000));
  await app.tap('Import');
  await expect(app.role('progressbar', 'Importing')).toBeVisible();
  await app.button('Cancel').dispatchEvent('click');
  await expect(app.button('Import')).toBeVisible();
  await app.restart();
  await expect(app.button('Create your first project')).toBeVisible();
});

test('a backup restores on a new device, and a cut-off one is refused', async ({
  app,
  page,
}) => {
  await app.open({ switches });
  await app.createProject('Launch', {
    todos: ['Book the venue', 'Set the price'],
  });
  await app.go('Settings');
  await app.role('radio', 'Sunday').click();
  await app.tap('Back up');
  await expectAccessible(page, 'Back up');
  const { name, text } = await sharedBy(app, 'Save backup');
  expect(name).toBe('Furrow backup 2027-01-07.json');

  const fresh = await openBeside(app, { device: 'new', switches });
  await fresh.tap('Import from another app');
  await chooseFile(fresh, name, text.slice(0, -20));
  await expect(fresh.page.getByRole('alert')).toContainText('cut off');
  await chooseFile(fresh, name, text);
  await expect(fresh.text('Backup of 7 January 2027')).toBeVisible();
  await expectAccessible(fresh.page, 'Restore preview');
  await fresh.finish('Restore');
  await fresh.openProject('Launch');
  await expect
    .poll(() => fresh.todoTitles())
    .toEqual(['Book the venue', 'Set the price']);
  await fresh.go('Settings');
  await expect(fresh.role('radio', 'Sunday')).toBeChecked();
});

test('a timesheet covers the chosen period and project', async ({
  app,
  page,
}) => {
  await app.open({ sample: 'small', switches });
  await app.go('Statistics');
  await app.tap('Export timesheet');
  await app.go('Last week');
  await expect(app.text('56 sessions · 28 Dec 2026 to 3 Jan')).toBeVisible();
  await app.go('Month');
  await app.tap('Previous month', 'Previous month');
  await expect(app.text('November 2026')).toBeVisible();
  await expect(app.button('Export CSV')).toBeDisabled();
  await app.go('Dates');
  await page.getByLabel('To', { exact: true }).fill('2026-12-20');
  await app.tap(/^Choose project/, 'Backlog');
  await expect(app.button('Export CSV')).toBeEnabled();
  await expectAccessible(page, 'Timesheet');

  const { name, text } = await sharedBy(app, 'Export CSV');
  expect(name).toBe('Backlog timesheet 2026-11-01 to 2026-12-20.csv');
  expect(text).toMatch(
    /^\ufeffDay,Start,End,Minutes,Project,Todo,Note\r\n(2026-12-([01]\d|20),[\d:]+,[\d:]+,25,Backlog,,\r\n)+$/,
  );
});

test('a project is shared as Markdown', async ({ app, page }) => {
  await app.open({ switches });
  await app.createProject('Launch', { todos: ['Book the venue'] });
  await app.tap('Project menu', 'Share as Markdown');
  await app.button('Share file').waitFor();
  await expectAccessible(page, 'Share as Markdown');
  expect(await sharedBy(app, 'Share file')).toEqual({
    name: 'Launch.md',
    text: expect.stringMatching(/^# Launch\n\n- \[ \] Book the venue\n/),
  });
});
