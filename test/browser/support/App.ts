import { expect, type Locator, type Page } from '@playwright/test';

/** A Thursday. */
const DEFAULT_TIME = '2027-01-07T11:00Z';

export interface Start {
  device?: string;
  sample?: string;
  seed?: number;
  link?: string;
  time?: string;
  /** Starting values for the dev panel's switches. */
  switches?: Record<string, unknown>;
}

/** The app as a person uses it: controls are found by role and name. */
export class App {
  constructor(readonly page: Page) {}

  async open({
    device = 'default',
    time = DEFAULT_TIME,
    switches = {},
    ...request
  }: Start = {}) {
    const values = { clockLeadMs: Date.parse(time) - Date.now(), ...switches };
    await this.page.addInitScript(
      entries =>
        entries.forEach(([key, value]) => (localStorage[key] ??= value)),
      Object.entries(values).map(([name, value]) => [
        `furrow-${device}/${name}`,
        JSON.stringify(value),
      ]),
    );
    await this.page.goto(`/?${new URLSearchParams({ device, ...request })}`);
    await this.page.getByRole('heading').first().waitFor({ timeout: 80_000 });
    return this;
  }

  /** As on a phone, the app leaves the front first. The snapshot that it then takes waits behind every write. */
  async restart() {
    await this.setInBackground(false);
    await this.set('widgetSnapshotMs', null);
    await this.setInBackground(true);
    await this.page.waitForFunction(
      () => window.furrow.get('widgetSnapshotMs') !== null,
    );
    await this.page.reload();
    await this.tab('Home').waitFor();
  }

  /** A string must match the whole name. */
  role(role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  button(name: string | RegExp) {
    return this.role('button', name);
  }

  field(name: string) {
    return this.role('textbox', name);
  }

  tab(name: string) {
    return this.role('tab', name);
  }

  sheet(title: string | RegExp) {
    return this.role('region', title);
  }

  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Taps each in turn. Of several with one name, the last is in the topmost sheet. */
  async tap(...names: (string | RegExp)[]) {
    for (const name of names) {
      await this.button(name).last().click();
    }
  }

  /** Taps a button that closes the open sheets. */
  async finish(name: string | RegExp = 'Save') {
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .last()
      .click();
    await this.sheetsClosed();
  }

  async sheetsClosed() {
    await expect(this.page.getByRole('region')).toHaveCount(0);
  }

  async go(...tabs: string[]) {
    for (const name of tabs) {
      await this.tab(name).click();
    }
  }

  async enter(field: string, text: string) {
    await this.field(field).fill(text);
    await this.field(field).press('Enter');
  }

  async openProject(name: string) {
    await this.go('Projects', 'Projects');
    await this.tap(new RegExp(`^${name}`));
    await this.role('heading', name).waitFor();
  }

  async createProject(
    name: string,
    { template = '', todos = [] as string[] } = {},
  ) {
    await this.go('Projects', 'Projects');
    await this.tap('New project');
    await this.field('Name').fill(name);
    if (template) {
      await this.role('radio', template).click();
    }
    await this.finish();
    // Each new todo goes on top.
    for (const title of [...todos].reverse()) {
      await this.enter('Add a todo', title);
      await this.role('checkbox', title).waitFor();
    }
    if (todos.length > 0) {
      await this.role('group', `Open: ${todos.length}`).waitFor();
    }
  }

  todoTitles() {
    return this.page
      .getByRole('checkbox')
      .evaluateAll(boxes => boxes.map(box => box.ariaLabel));
  }

  async drag(handle: Locator, onto: Locator, holdMs?: number) {
    await this.startDrag(handle, onto, holdMs);
    await this.page.mouse.up();
  }

  /** Moves `handle` over `onto` and leaves the mouse button down. */
  async startDrag(handle: Locator, onto: Locator, holdMs = 350) {
    await handle.hover();
    const [from, to] = [await handle.boundingBox(), await onto.boundingBox()];
    await this.page.mouse.down();
    await this.page.waitForTimeout(holdMs);
    await this.page.mouse.move(
      from.x + from.width / 2,
      to.y + to.height / 2 + Math.sign(to.y - from.y) * 10,
      { steps: 30 },
    );
  }

  set(name: string, value: unknown) {
    return this.page.evaluate(
      args => window.furrow.set(...args),
      [name, value],
    );
  }

  moveClock(minutes: number) {
    return this.page.evaluate(by => window.furrow.moveClock(by), minutes);
  }

  setInBackground(isHidden: boolean) {
    return this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isHidden ? 'hidden' : 'visible',
    );
  }
}
