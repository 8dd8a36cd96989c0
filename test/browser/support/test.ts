import AxeBuilder from '@axe-core/playwright';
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

export async function expectAccessible(page: Page, what: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`,
    ),
  );
  expect.soft(found, what).toEqual([]);
}
