import { test as base, expect, type Page } from '@playwright/test';
import { App } from './App';

export { expect };

/** Every test also fails on an uncaught error or a request to another origin. */
export const test = base.extend<{ app: App }>({
  async app({ page, context, baseURL }, run) {
    const faults: string[] = [];
    context.on('weberror', event => faults.push(String(event.error().stack)));
    context.on('request', request => {
      if (new URL(request.url()).origin !== baseURL) {
        faults.push(`Requested ${request.url()}`);
      }
    });
    await run(new App(page));
    expect(faults).toEqual([]);
  },
});

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function expectAccessible(page: Page, screenName: string) {
  // Loading axe takes longer than running it, so each page loads it once.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const violations = await page.evaluate(async runOnly => {
    const results = await window.axe.run({
      runOnly,
      resultTypes: ['violations'],
    });
    return results.violations;
  }, WCAG_TAGS);
  const messages = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`,
    ),
  );
  expect.soft(messages, screenName).toEqual([]);
}
