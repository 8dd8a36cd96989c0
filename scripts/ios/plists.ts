import assert from 'node:assert/strict';
import { basename } from 'node:path';
import plist from 'plist';
import { linkTo } from '../../src/domain/links';
import { assertAmong, captures, read, swiftFiles } from './tools';
import {
  pathsOf,
  readTargets,
  type BuildSettings,
  type Target,
} from './xcodeProject';

type Plist = Record<string, unknown>;

/** Settings that only Xcode defines stay as they are. */
const expand = (text: string, settings: BuildSettings): string =>
  text.replace(/\$\((\w+)\)/g, (reference, name: string) =>
    name in settings ? expand(String(settings[name]), settings) : reference,
  );

function readPlist(path: string, settings: BuildSettings): Plist {
  const text = expand(read(path), settings);
  assertAmong(captures(text, /\$\((FURROW_\w+)\)/g), [], `Not set for ${path}`);
  return plist.parse(text) as Plist;
}

function checkTarget(target: Target): { info: Plist; entitlements: Plist } {
  const settings = target.configurations.at(-1) ?? {};
  const info = readPlist(`ios/${settings.INFOPLIST_FILE}`, settings);
  const entitlements = readPlist(
    `ios/${settings.CODE_SIGN_ENTITLEMENTS}`,
    settings,
  );
  assert.deepEqual(entitlements['com.apple.security.application-groups'], [
    info.FurrowAppGroup,
  ]);

  const resources = pathsOf(target, 'Resources');
  const fonts = resources.filter(path => path.endsWith('.ttf'));
  assert.deepEqual(info.UIAppFonts, fonts.map(path => basename(path)).sort());
  assertAmong(
    captures(pathsOf(target, 'Sources').map(read).join(), /\.custom\("(.*?)"/g),
    fonts.map(path => basename(path, '.ttf')),
    `${target.name} uses a font that it does not hold`,
  );

  const manifest = resources.find(path => path.endsWith('.xcprivacy'));
  assert(manifest, `${target.name} has no privacy manifest.`);
  const privacy = readPlist(manifest, settings);
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  // The reason for reading an app group's defaults.
  assert.match(JSON.stringify(privacy.NSPrivacyAccessedAPITypes), /1C8F\.1/);
  return { info, entitlements };
}

export function checkPlists(): string {
  const targets = readTargets();
  const { info, entitlements } = checkTarget(targets.app);
  const widgets = checkTarget(targets.widgets).info;
  const swift = swiftFiles().map(read).join();

  assert.equal(
    widgets.CFBundleIdentifier,
    `${info.CFBundleIdentifier}.widgets`,
  );
  assert.deepEqual(widgets.NSExtension, {
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
  for (const key of [
    'FurrowAppGroup',
    'CFBundleShortVersionString',
    'CFBundleVersion',
  ]) {
    assert.equal(widgets[key], info[key], `The targets differ in ${key}.`);
  }

  assert.deepEqual(entitlements, {
    'aps-environment': 'development',
    'com.apple.developer.icloud-container-identifiers': [
      info.FurrowCloudContainer,
    ],
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.usernotifications.time-sensitive': true,
    'com.apple.security.application-groups': [info.FurrowAppGroup],
  });
  assert.deepEqual(info.UIBackgroundModes, ['remote-notification']);
  assert.equal(info.NSSupportsLiveActivities, true);
  assertAmong(
    [...captures(swift, /value\("(\w+)"\)/g), 'UILaunchScreen'],
    Object.keys(info),
    'Missing from Info.plist',
  );

  const [scheme] = captures(JSON.stringify(info), /URLSchemes":\["(\w+)/g);
  assert.equal(`${scheme}://home`, linkTo({ to: 'home' }));
  const [scene] = captures(JSON.stringify(info), /MODULE_NAME\)\.(\w+)/g);
  assert(swift.includes(`class ${scene}:`), `There is no class ${scene}.`);
  return `they agree on ${info.CFBundleIdentifier}, its group and its container`;
}
