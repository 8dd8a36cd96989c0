import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { createContext, runInContext } from 'node:vm';
import { createSqlite, driverFor } from '../support/sqlite';

// Starts the iOS release bundle in Node and walks through it. Unlike the browser
// tests, this runs React Native's own JavaScript and each library's iOS code.

const [bundle] = process.argv.slice(2);
const LOADED_WHEN_USED =
  /node_modules\/(chrono-node|rrule|papaparse|fflate|marked|@exodus)\//;

const problems: string[] = [];
const evaluated = new Set<string>();
// A bare realm lacks what Hermes lacks most: TextDecoder, structuredClone and crypto.
const realm = createContext({
  setTimeout: (job, ms) => Number(setTimeout(job, ms)),
  setInterval: (job, ms) => Number(setInterval(job, ms)),
  clearTimeout,
  clearInterval,
  atob,
  btoa,
  TextEncoder,
  HermesInternal: { hasPromise: () => true },
});
let host;

const evaluate = (path: string) =>
  runInContext(readFileSync(path, 'utf8'), realm, {
    filename: path,
    displayErrors: false,
  });

/** Metro defines its modules with `__d`, in the order of the source map. */
function watchModules() {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  let next = sources.indexOf(require.resolve('../../index.js'));
  let define;
  Object.defineProperty(realm, '__d', {
    set: metroDefine => (define = metroDefine),
    get:
      () =>
      (factory, ...rest) => {
        const source = sources[next++];
        define(
          (...args) => {
            evaluated.add(source);
            factory(...args);
          },
          ...rest,
        );
      },
  });
}

const flatten = views =>
  views.flatMap(view => [view, ...flatten(view.children)]);

async function until(what: string, find: () => unknown) {
  for (let tries = 0; tries < 300; tries++) {
    assert(problems.length === 0, problems.join('\n'));
    const found = find();
    if (found) {
      return found;
    }
    await sleep(50);
  }
  const shown = flatten(host.views).flatMap(({ props }) => props?.text ?? []);
  assert.fail(`Never saw ${what}. The screen says: ${shown.join(' | ')}`);
}

const viewNamed = (name: string) =>
  flatten(host.views).findLast(({ props }) =>
    [props?.text, props?.accessibilityLabel].includes(name),
  );

const see = (name: string) => until(`“${name}”`, () => viewNamed(name));

const propAbove = (fiber, name: string) =>
  fiber && (fiber.memoizedProps?.[name] ?? propAbove(fiber.return, name));

/** Calls a control's handler, as a touch or a key would. */
async function fire(name: string, event: string, value?: unknown) {
  const handler = await until(`a control “${name}”`, () =>
    propAbove(viewNamed(name)?.fiber, event),
  );
  handler(value);
}

const openLink = (path: string) =>
  realm.__rctDeviceEventEmitter.emit('url', { url: `furrow://${path}` });

async function main() {
  evaluate(require.resolve('./nativeHost.js'));
  host = realm.installNativeHost({
    query: driverFor(await createSqlite()).query,
    report: problem => problems.push(problem.stack ?? problem),
  });
  watchModules();
  evaluate(bundle);
  realm.RN$AppRegistry.runApplication('Furrow', {
    rootTag: 1,
    initialProps: {},
    fabric: true,
  });

  await see('Create your first project');
  await until('a widget snapshot', () => host.snapshot);
  const lazyModules = () =>
    [...evaluated].filter(source => LOADED_WHEN_USED.test(source));
  assert.deepEqual(lazyModules(), []);
  const atLaunch = evaluated.size;

  await fire('Create your first project', 'onPress');
  await fire('Name', 'onChangeText', 'Thesis');
  await fire('Save', 'onPress');
  await fire('Add a todo', 'onFocus', { nativeEvent: {} });
  await fire('Add a todo', 'onChangeText', 'Book the room 3 May 2099');
  await see('3 May 2099');
  assert.notDeepEqual(lazyModules(), []);
  await until('the project in a widget', () => host.snapshot.topProjects[0]);

  openLink('timer');
  await fire('Start', 'onPress');
  await until('a Live Activity', () => host.activity);
  openLink('statistics');
  await see('Min today');
  await fire('Settings', 'onPress');
  await see('Sync paused');
  for (const button of ['Import from another app', 'Choose a file', 'Import']) {
    await fire(button, 'onPress');
  }
  await until('the import in a widget', () =>
    host.snapshot.topProjects.some(({ percent }) => percent === 50),
  );
  openLink('premium');
  await see('Buy for €15');

  console.log(`every tab draws; ${atLaunch} modules are evaluated at launch`);
  // The app's timers would keep the process alive.
  process.exit();
}

main();
