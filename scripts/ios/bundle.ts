import { once } from 'es-toolkit/function';
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join, relative } from 'node:path';
import { outputFolder, reactNative, read, run } from './tools';

const LIMIT_MB = 4;
const HERMESC = join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const megabytes = (path: string): number => statSync(path).size / 1e6;

const releaseBundle = once((): string => {
  const script = join(outputFolder('bundle'), 'main.js');
  reactNative('bundle', {
    platform: 'ios',
    dev: 'false',
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': `${script}.map`,
  });
  return script;
});

export const checkLaunch = (): string =>
  run('node_modules/.bin/tsx', ['test/launch/run.ts', releaseBundle()]).trim();

export function checkBundle(): string {
  const script = releaseBundle();
  const bytecode = `${script}.hbc`;
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);

  const { sources }: { sources: string[] } = JSON.parse(read(`${script}.map`));
  assert.deepEqual(
    sources
      .map(source => relative('.', source))
      .filter(path => /^(dev|test|scripts)\//.test(path)),
    [],
  );

  const size = `${megabytes(script).toFixed(2)} MB of JavaScript`;
  assert(megabytes(script) < LIMIT_MB, `${size} is over ${LIMIT_MB} MB.`);
  return `${size} (limit ${LIMIT_MB}), ${megabytes(bytecode).toFixed(2)} MB of Hermes bytecode`;
}
