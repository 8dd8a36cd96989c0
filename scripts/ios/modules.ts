import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { name as appName } from '../../app.json';
import { codegenConfig, dependencies } from '../../package.json';
import {
  assertAmong,
  captures,
  filesIn,
  outputFolder,
  reactNative,
  read,
} from './tools';

const providers: Record<string, string> = codegenConfig.ios.modulesProvider;

/** "fetch:(NSString *)key then:(Block)done" gives "fetch:then:". */
const selectorIn = (text: string): string =>
  captures(text, /(\w+:)/g).join('') || text;

const methodsIn = (source: string): string[] =>
  captures(source, /^- \(.*?\)([^;{]+)/gm).map(selectorIn);

/** Returns the number of methods. */
function checkModule(module: string, protocol: string): number {
  const provider = providers[module];
  assert(provider, `${module} is missing from codegenConfig.`);
  const adapter = read(`ios/FurrowNative/Bridge/${provider}.mm`);
  for (const part of [
    `@implementation ${provider}`,
    `<${module}Spec`,
    `return @"${module}";`,
    `${module}SpecJSI>(params)`,
  ]) {
    assert(adapter.includes(part), `${provider} lacks "${part}".`);
  }
  const methods = methodsIn(protocol);
  assertAmong(methods, methodsIn(adapter), `${provider} does not implement`);

  const swiftClass = module.replace('Native', '');
  const calls = captures(
    adapter,
    new RegExp(`\\[${swiftClass} (\\w+:.*)\\]`, 'g'),
  );
  assert.equal(
    calls.length,
    methods.length,
    `${provider} must pass each method on to Swift.`,
  );
  assertAmong(
    calls.map(selectorIn),
    captures(
      read(`ios/FurrowNative/Modules/${swiftClass}.swift`),
      /@objc\((.*)\)\s+public static func/g,
    ),
    `${swiftClass} does not expose`,
  );
  return methods.length;
}

function checkAutolinking(): number {
  const config: {
    dependencies: Record<string, { platforms: { ios: unknown } }>;
  } = JSON.parse(reactNative('config', { platform: 'ios' }));
  const withPods = Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(file =>
        file.endsWith('.podspec'),
      ),
  );
  assertAmong(
    withPods,
    withPods.filter(name => config.dependencies[name]?.platforms.ios),
    'Not linked',
  );
  return withPods.length;
}

export function checkModules(): string {
  const outputPath = outputFolder('codegen');
  reactNative('codegen', { platform: 'ios', source: 'app', outputPath });
  const header = filesIn(outputPath).find(path =>
    path.endsWith(`/${codegenConfig.name}.h`),
  );
  assert(header, 'Codegen did not accept the specs.');

  const protocols = [
    ...read(header).matchAll(/@protocol (\w+)Spec ([^]*?)@end/g),
  ];
  assert.equal(protocols.length, filesIn(codegenConfig.jsSrcsDir).length);
  let methodCount = 0;
  for (const [, module = '', protocol = ''] of protocols) {
    methodCount += checkModule(module, protocol);
  }

  assert.deepEqual(
    captures(read('ios/Furrow/SceneDelegate.swift'), /withModuleName: "(.*)"/g),
    [appName],
  );
  return `${methodCount} generated methods reach Swift, and ${checkAutolinking()} libraries are linked`;
}
