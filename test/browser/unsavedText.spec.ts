import { openBeside } from './support/sync';
import { expect, test } from './support/test';

const OVERLONG_TITLE = 'x'.repeat(201);

test('a title being typed survives the deletion of its todo on another device', async ({
  app,
}) => {
  await app.open({ device: 'a' });
  await app.createProject('Home', { todos: ['Rent'] });
  await app.tap('Rent');
  const otherApp = await openBeside(app, { device: 'b' });
  await otherApp.openProject('Home');

  await app.field('Title').fill('Pay the rent');
  await otherApp.tap('Reorder Rent');
  await otherApp.finish('Delete');
  await expect(otherApp.role('checkbox', 'Pay the rent')).toBeVisible();
  await expect(app.field('Title')).toHaveValue('Pay the rent');
});

test('an overlong title is still there after another tab closed its screen', async ({
  app,
}) => {
  await app.open({ sample: 'demo' });
  await app.openProject('Kitchen');
  await app.tap(/^Order tiles/);
  await app.field('Title').fill(OVERLONG_TITLE);
  await app.go('Home');
  await app.tap(/^Kitchen/, /^Order tiles/);
  await expect(app.field('Title')).toHaveValue(OVERLONG_TITLE);
  await expect(app.text('Use 200 characters or fewer.')).toBeVisible();
});

test('an overlong title that was discarded does not come back', async ({
  app,
}) => {
  await app.open({ sample: 'demo' });
  await app.tap(/^Order tiles/);
  await app.field('Title').fill(OVERLONG_TITLE);
  await app.tap('Back');
  await app.finish('Discard');
  await app.tap(/^Order tiles/);
  await expect(app.field('Title')).toHaveValue('Order tiles');
});

test('an overlong left-off line stays editable when the next focus starts', async ({
  app,
}) => {
  const overlongLine = 'x'.repeat(501);
  await app.open({ sample: 'demo' });
  await app.tap('Focus on Order tiles');
  await app.moveClock(25);
  await app.field('Where you left off').fill(overlongLine);
  await app.tap('Skip', 'Start');
  await expect(app.field('Where you left off')).toHaveValue(overlongLine);

  await app.enter('Where you left off', 'Ring the shop');
  await app.openProject('Kitchen');
  await expect(app.text('Ring the shop')).toBeVisible();
});
