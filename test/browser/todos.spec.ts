import { expect, test } from './support/test';

test('todos reorder by drag and by menu, and keep their order', async ({
  app,
}) => {
  await app.open();
  await app.createProject('Launch', { todos: ['A', 'B', 'C', 'D'] });
  await app.drag(app.button('Reorder A'), app.button('Reorder C'), 0);
  await expect.poll(() => app.todoTitles()).toEqual(['B', 'C', 'A', 'D']);
  await app.tap('Reorder D');
  await app.finish('Move up');
  await app.restart();
  await app.openProject('Launch');
  await expect.poll(() => app.todoTitles()).toEqual(['B', 'C', 'D', 'A']);
});

test('fast typing adds every todo, and an overlong one stays in the field', async ({
  app,
  page,
}) => {
  await app.open();
  await app.createProject('Launch');
  await app.field('Add a todo').focus();
  await page.keyboard.type('First\nSecond\nThird\n');
  await expect
    .poll(() => app.todoTitles())
    .toEqual(['Third', 'Second', 'First']);
  await app.enter('Add a todo', 'x'.repeat(201));
  await expect(page.getByRole('alert')).toHaveText(
    'Use 200 characters or fewer.',
  );
  await app.tap('Back', /^Launch/);
  await expect(app.field('Add a todo')).toHaveValue('x'.repeat(201));
});

test('capture takes one tap, the typing and Return', async ({ app, page }) => {
  await app.open({ sample: 'demo' });
  await app.createProject('Party');
  await app.go('Home');
  await app.tap('New todo');
  await expect(app.field('Add a todo')).toBeFocused();
  await page.keyboard.type('Book the venue friday');
  await expect(app.button('Remove due date, 8 Jan')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(app.text('Added to Party')).toBeVisible();
  await app.go('Projects');
  await expect(app.button('Book the venue Tomorrow')).toBeVisible();
});

test('a dismissed date stays as words, and a pasted list becomes todos', async ({
  app,
}) => {
  await app.open();
  await app.createProject('Party');
  await app.field('Add a todo').fill('Watch Freaky Friday');
  await app.tap(/^Remove due date/);
  await app.page.keyboard.press('Enter');
  await app.field('Add a todo').fill('- Cake\r\n\r\n- Plan Black Friday\n');
  await app.tap('Add 2 todos');
  await expect
    .poll(() => app.todoTitles())
    .toEqual(['Cake', 'Plan Black Friday', 'Watch Freaky Friday']);
});

test('Today groups todos, moves the overdue, and rolls over at midnight', async ({
  app,
  page,
}) => {
  const groups = page.getByRole('heading', { level: 2 });
  await app.open({ sample: 'demo' });
  await app.tap(/^Today’s todos/);
  await expect(groups).toHaveText(['Overdue', 'Due today', 'Upcoming']);
  await app.tap('Move overdue to today');
  await expect(groups).toHaveCount(2);
  await app.tap('Undo');
  await expect(app.text('Overdue, 5 Jan')).toBeVisible();
  await app.tap('Move overdue to today');
  await expect(groups).toHaveText(['Due today', 'Upcoming']);
  await app.role('checkbox', 'Order tiles').check();
  await expect(app.text('2 to do')).toBeVisible();
  await expect(app.role('checkbox', 'Order tiles')).toBeChecked();
  await app.moveClock(13 * 60);
  await expect(app.text('Friday 8 January')).toBeVisible();
  await expect(app.text('2 from earlier days')).toBeVisible();
  await expect(app.role('checkbox', 'Order tiles')).toBeHidden();
});

test('a todo holds a date, steps, a note and a repeat', async ({ app }) => {
  await app.open();
  await app.createProject('Home', { todos: ['Rent'] });
  await app.tap('Rent');
  await app.field('Title').fill('Pay the rent');
  await app.tap('Add a due date');
  await app.field('Due date').fill('2027-01-31');
  await app.tap(/^Repeat/);
  await app.role('radio', 'Monthly').click();
  await app.finish();
  await app.enter('Add a step', 'Read the meter\nTransfer');
  await app.role('checkbox', 'Transfer').check();
  await app.field('Note text').fill('Reference 42');
  await app.tap('Back');
  await expect(
    app.button('Pay the rent 31 Jan · Repeats · 1/2 steps · Note'),
  ).toBeVisible();
  await expect(app.role('group', 'Complete: 0%')).toBeVisible();

  await app.role('checkbox', 'Pay the rent').click();
  await expect(
    app.button('Pay the rent 28 Feb · Repeats · 0/2 steps · Note'),
  ).toBeVisible();
  await app.text('Done · 1').waitFor();
  await app.page.getByRole('checkbox', { checked: true }).click();
  await expect.poll(() => app.todoTitles()).toEqual(['Pay the rent']);
});

test('a long list scrolls to its last todo with few rows mounted', async ({
  app,
  page,
}) => {
  await app.open({ sample: 'usual' });
  await app.openProject('Backlog');
  const last = app.role('checkbox', / 200$/);
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ timeout: 150 });
  }).toPass({ intervals: [0] });
  expect((await app.todoTitles()).length).toBeLessThan(70);
  await last.check();
  await expect(app.role('group', 'Open: 199')).toBeAttached();
});

test('the bar shows a long project name once the list has scrolled', async ({
  app,
  page,
}) => {
  const name = 'Renovate the upstairs bathroom';
  await app.open();
  await app.createProject(name);
  await app.field('Add a todo').fill('Todo\n'.repeat(30));
  await app.tap('Add 30 todos');
  await app.role('group', 'Open: 30').waitFor();
  await page.mouse.wheel(0, 600);
  await expect(app.role('heading', name)).not.toBeInViewport();
  await expect(app.text(name).first()).toBeInViewport();
});

test('the todos of an archived project have no focus button', async ({
  app,
}) => {
  await app.open();
  await app.createProject('Launch', { todos: ['A'] });
  await app.button('Focus on A').waitFor();
  await app.tap('Project menu');
  await app.finish('Archive');
  await expect(app.button('Focus on A')).toBeHidden();
});
