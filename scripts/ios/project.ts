import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { APP_CATALOG, CATALOG_FILES, PICTURES } from './catalogs';
import { assertAmong, captures, filesIn, nativeFiles, read } from './tools';
import {
  pathsOf,
  readTargets,
  sharedSettings,
  XCCONFIG,
  type Target,
} from './xcodeProject';

const POD = 'ios/FurrowNative';
const SCHEME = 'ios/Furrow.xcodeproj/xcshareddata/xcschemes/Furrow.xcscheme';

function podSources(): string[] {
  assert.match(
    read('ios/Podfile'),
    /pod 'FurrowNative', :path => 'FurrowNative'/,
  );
  const [glob = ''] = captures(
    read(`${POD}/FurrowNative.podspec`),
    /source_files = '(.*)'/g,
  );
  // The glob has the form {folders}/*.{extensions}.
  const [folders, extensions] = captures(glob.replaceAll(',', '|'), /{(.*?)}/g);
  const pattern = new RegExp(`^${POD}/(${folders})/[^/]+\\.(${extensions})$`);
  return filesIn(POD).filter(path => pattern.test(path));
}

/** Returns the path of the scheme's StoreKit file. */
function checkScheme(app: Target): string {
  const scheme = read(SCHEME);
  assertAmong(
    captures(scheme, /BlueprintIdentifier = "(\w+)"/g),
    [app.id],
    'The scheme names a target other than the app',
  );
  const [reference = ''] = captures(scheme, /identifier = "(.*\.storekit)"/g);
  const path = join('ios/Furrow.xcworkspace', reference);
  const { products }: { products: { productID: string; type: string }[] } =
    JSON.parse(read(path));
  assert.deepEqual(
    products.map(({ productID, type }) => [productID, type]),
    [[sharedSettings().FURROW_PRODUCT_ID, 'NonConsumable']],
  );
  return path;
}

function checkEmbedding(app: Target, widgets: Target): void {
  assert.deepEqual(app.dependencies, [widgets.id]);
  assert.deepEqual(pathsOf(app, 'CopyFiles'), [`ios/${widgets.name}.appex`]);
  const order = app.phases.map(({ isa }) => isa);
  assert(
    order.indexOf('PBXCopyFilesBuildPhase') ===
      order.indexOf('PBXResourcesBuildPhase') + 1,
    'Embed the widgets before the script phases, or Xcode reports a cycle.',
  );
}

function checkSettings({ name, configurations }: Target): void {
  for (const [key, value] of Object.entries(sharedSettings())) {
    assert(
      configurations.every(settings => settings[key] === value),
      `${name} overrides ${key}, which belongs in ${XCCONFIG}.`,
    );
  }
}

function checkCatalogs(): void {
  const advice = 'is out of date. Run `npm run ios:assets`.';
  for (const { path, contents } of CATALOG_FILES) {
    assert.deepEqual(JSON.parse(read(path)), contents, `${path} ${advice}`);
  }
  for (const { path } of PICTURES) {
    assert(existsSync(join(APP_CATALOG, path)), `${path} ${advice}`);
  }
}

const filesOf = (target: Target): string[] => [
  ...pathsOf(target, 'Sources'),
  ...pathsOf(target, 'Resources'),
  ...target.configurations.flatMap(settings => [
    `ios/${settings.INFOPLIST_FILE}`,
    `ios/${settings.CODE_SIGN_ENTITLEMENTS}`,
  ]),
];

export function checkProject(): string {
  const { app, widgets } = readTargets();
  checkEmbedding(app, widgets);
  [app, widgets].forEach(checkSettings);
  checkCatalogs();

  const used = [
    ...[app, widgets].flatMap(filesOf),
    ...podSources(),
    `${POD}/FurrowNative.podspec`,
    checkScheme(app),
  ];
  const onDisk = [...nativeFiles(), ...filesIn('assets/fonts')];
  assertAmong(onDisk, used, 'In no target or pod');
  assertAmong(used, onDisk, 'Named by the project but missing');
  assertAmong(
    filesIn(`${POD}/Shared`),
    pathsOf(widgets, 'Sources'),
    'Shared, but not compiled into the widgets',
  );
  return `${onDisk.length} files belong to the app, the widgets or the pod`;
}
