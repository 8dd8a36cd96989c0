import type { App } from './support/App';
import { expect, expectAccessible, test } from './support/test';

const widget = (app: App, title: string) =>
  app.role('article', `${title} widget`);
const tapWidget = (app: App, title: string | RegExp) =>
  app.role('link', title).click();
const openLink = (app: App, url: string) =>
  app.page.evaluate(link => window.furrow.openLink(link), url);

test.describe('beside the panel', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('each widget opens its screen', async ({ app, page }) => {
    await app.open({
      sample: 'demo',
      switches: { widgets: 'dark', account: 'premium' },
    });
    for (const [link, heading] of [
      [/^Thesis/, 'Thesis'],
      ['Focus today', 'Timer'],
      ['Weekly goal', 'Statistics'],
      ['Quick note', 'Quick notes'],
      ['Project progress', 'Projects'],
    ]) {
      await tapWidget(app, link);
      await expect(app.role('heading', heading)).toBeVisible();
    }
    await expectAccessible(page, 'the widgets');
  });

  test('a locked widget opens the Paywall, and a purchase unlocks it', async ({
    app,
  }) => {
    await app.open({ switches: { widgets: 'light' } });
    await app.createProject('Reading');
    await expect(widget(app, 'Focus today')).toContainText('0 min this week');
    for (const title of ['Weekly goal', 'Quick note', 'Project progress']) {
      await expect(widget(app, title)).toContainText('Tap to unlock');
      await expect(app.role('link', title)).toHaveAttribute(
        'href',
        'furrow://premium',
      );
    }
    await tapWidget(app, 'Weekly goal');
    await app.finish(/^Buy/);
    await expect(widget(app, 'Weekly goal')).toContainText('0 of 600 min');
    await expect(app.role('link', 'Reading No tasks')).toBeVisible();
  });

  test('the Lock Screen follows the timer, and the widget counts the session', async ({
    app,
  }) => {
    await app.open({ link: 'furrow://timer', switches: { widgets: 'light' } });
    const lockScreen = app.role('article', 'Lock Screen timer');
    await app.tap('Start', 'Pause');
    await expect(lockScreen).toContainText('Focus · Paused');
    await app.go('Home');
    await lockScreen.click();
    await app.tap('Resume');
    await app.moveClock(25);
    await expect(lockScreen).toBeHidden();
    await expect(widget(app, 'Focus today')).toContainText('25 min this week');
  });

  test('a note typed just before leaving reaches its widget', async ({
    app,
  }) => {
    await app.open({
      link: 'furrow://notes',
      switches: { widgets: 'light', account: 'premium' },
    });
    await app.tap('New note');
    await app.field('Note text').fill('Ring the plumber');
    await app.setInBackground(true);
    await expect(widget(app, 'Quick note')).toContainText('Ring the plumber');
  });
});

test('a link closes a sheet that is in the way, unless it holds typing', async ({
  app,
}) => {
  await app.open({ link: 'furrow://premium' });
  await app.sheet('Furrow Premium').waitFor();
  await openLink(app, 'furrow://premium');
  await openLink(app, 'furrow://projects');
  await app.sheetsClosed();

  await app.tap('New project');
  await app.field('Name').fill('Garden');
  await openLink(app, 'furrow://timer');
  await app.finish();
  await expect(app.role('heading', 'Garden')).toBeVisible();
});

test('a link to a project that is gone says so, and an unknown one does nothing', async ({
  app,
}) => {
  await app.open({ link: 'furrow://project/gone' });
  await openLink(app, 'furrow://nowhere');
  await expect(app.text(/deleted/i).first()).toBeVisible();
  await app.tap('Back');
  await expect(app.role('heading', 'Projects')).toBeVisible();
});
