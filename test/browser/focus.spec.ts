import { expect, test } from './support/test';

test('one tap focuses on a todo, which is extended, ticked and left off', async ({
  app,
  page,
}) => {
  await app.open({ sample: 'demo' });
  await app.tap('Focus on Order tiles', 'Add 5 minutes');
  await expect(page.getByRole('timer')).toHaveText(/^(29:|30:00)/);
  await app.tap('New todo');
  await app.enter('Add a todo', 'Buy grout');
  await expect(app.text('Added to Kitchen')).toBeVisible();
  await app.role('checkbox', 'Order tiles').check();
  await app.moveClock(30);
  await app.enter('Where you left off', 'Measure behind the fridge');
  await expect(app.field('Where you left off')).toBeHidden();
  await expect(app.text('Measure behind the fridge')).toBeVisible();

  await app.openProject('Kitchen');
  await expect(app.text('Measure behind the fridge')).toBeVisible();
  await expect(app.button('Order tiles 30 min focused')).toBeVisible();
  await expect(app.role('checkbox', 'Order tiles')).toBeChecked();
});

test('a left-off line is not offered under another project', async ({
  app,
}) => {
  await app.open({ sample: 'demo' });
  await app.tap('Focus on Order tiles');
  await app.moveClock(25);
  await app.field('Where you left off').fill('Ring the shop');
  await app.tap(/^Choose project/);
  await app.finish('Thesis');
  await expect(app.text(/^Section 2.3/)).toBeVisible();
  await app.openProject('Kitchen');
  await expect(app.text('Ring the shop')).toBeVisible();
});

test('a break is offered on any tab, but not the next day', async ({ app }) => {
  await app.open({ sample: 'demo' });
  await app.tap('Focus on Order tiles');
  await app.go('Home');
  await app.moveClock(25);
  await app.tap('Start', /Short break · Kitchen$/, 'Skip', 'Start');
  await app.moveClock(24 * 60);
  await expect(app.text('Session 3 of 4')).toBeVisible();
});

test('added time ends now unless its start is chosen, and never later', async ({
  app,
}) => {
  await app.open();
  await app.go('Statistics');
  await app.tap(/^Session log/, 'Add time');
  await app.field('Minutes').fill('120');
  await expect(app.field('Start time')).toHaveValue(/^09:0/);
  await app.field('Start time').fill('10:00');
  await app.tap('Save');
  await expect(app.text(/hasn’t come yet/)).toBeVisible();
});

test('the timer pauses from its bar and outlives the app', async ({
  app,
  page,
}) => {
  await app.open();
  await app.go('Timer');
  await app.tap('Start');
  await app.go('Home');
  await app.moveClock(10.1);
  await app.tap('Pause');
  await app.moveClock(60);
  await app.tap('14 minutes left, Paused', 'Resume');
  await app.go('Statistics');
  await app.role('group', 'Min today: 0').waitFor();

  // Two hours pass while the app is closed.
  await page.evaluate(
    key => (localStorage[key] = Number(localStorage[key]) + 7_200_000),
    'furrow-default/clockLeadMs',
  );
  for (let launch = 0; launch < 2; launch += 1) {
    await app.restart();
    await app.go('Statistics');
    await expect(app.role('group', 'Today')).toContainText('25 min1 session');
  }
});

test('with alerts denied the timer runs and Settings explains', async ({
  app,
}) => {
  await app.open({ switches: { alerts: 'denied' } });
  await app.go('Timer');
  await app.tap('Start');
  await app.moveClock(25);
  await expect(app.text('Short break')).toBeVisible();
  await expect(app.role('status', 'Notification')).toBeHidden();
  await app.go('Settings');
  await expect(app.text('Phase-end alerts are off')).toBeVisible();
  await app.tap('Turn on alerts');
  await expect(app.text('Phase-end alerts are off')).toBeHidden();
});

test('timer lengths are stepped or typed, within their range', async ({
  app,
  page,
}) => {
  await app.open();
  await app.go('Settings');
  await app.enter('Focus minutes', '91');
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a whole number from 5 to 90.',
  );
  await app.field('Focus minutes').fill('42');
  await app.tap('Increase Focus');
  await app.go('Timer');
  await expect(page.getByRole('timer')).toHaveText('45:00');
});

test('the log adds, flags, corrects, reassigns and deletes sessions', async ({
  app,
}) => {
  await app.open();
  await app.createProject('Launch');
  await app.go('Statistics');
  await app.tap(/^Session log/);
  for (const time of ['09:00', '09:10']) {
    await app.tap('Add time');
    await app.field('Start time').fill(time);
    await app.finish();
  }
  await expect(app.text('Overlaps another session')).toHaveCount(2);

  await app.tap(/^No project 9:00/, /^Choose project/, 'Launch');
  await expect(app.sheet('Choose project')).toBeHidden();
  await app.field('Minutes').fill('10');
  await app.finish();
  await expect(app.button(/^Launch 9:00 – 9:10/)).toBeVisible();
  await expect(app.text('Overlaps another session')).toHaveCount(0);

  await app.tap(/^No project 9:10/);
  await app.finish('Delete session');
  await app.tap('Back');
  await expect(app.role('group', 'Min today: 10')).toBeVisible();
  await app.tap('Undo');
  await expect(app.role('group', 'Min today: 35')).toBeVisible();
});

test('a session across midnight belongs to its first day on every screen', async ({
  app,
}) => {
  await app.open({
    time: '2027-02-14T23:50Z',
    switches: { account: 'premium' },
  });
  await app.createProject('Launch');
  await app.tap('Start focus');
  await app.moveClock(25);
  await app.go('Statistics');
  await expect(app.role('img', 'Sunday 14 February: 25 minutes')).toBeVisible();
  await expect(app.role('img', 'Monday 15 February: 0 minutes')).toBeVisible();
  await expect(app.role('group', 'Min this week: 0')).toBeVisible();
  await app.go('Home');
  await expect(app.role('group', 'Focus min: 0')).toBeVisible();
  await app.go('Projects', 'Focus');
  await expect(app.button(/^Yesterday 23:50/)).toBeVisible();
});

test('a goal of 0 hides its card and keeps its place', async ({
  app,
  page,
}) => {
  const cards = page.getByRole('heading', { level: 2 });
  await app.open({ sample: 'demo' });
  await app.tap('Edit dashboard', 'Move up: Weekly goal', 'Done');
  await app.go('Settings');
  await app.enter('Weekly goal minutes', '0');
  await app.go('Home');
  await expect(cards).toHaveText([
    'Today’s todos',
    'Active projects',
    'Focus today',
    'Quick note',
  ]);
  await app.go('Settings');
  await app.tap('Increase Weekly goal');
  await app.go('Home');
  await expect(cards.nth(2)).toHaveText('Weekly goal');
  await expect(app.role('group', 'Weekly goal: 100%')).toBeVisible();
});
