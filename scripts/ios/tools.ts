import { difference } from 'es-toolkit/array';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

export const read = (path: string): string => readFileSync(path, 'utf8');

/** Returns what the program printed, and throws if it fails. */
export const run = (program: string, args: string[]): string =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

export const reactNative = (
  command: string,
  options: Record<string, string>,
): string =>
  run('node_modules/.bin/react-native', [
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  ]);

/** An empty folder for a check's output. */
export function outputFolder(name: string): string {
  const folder = join('build', 'check-ios', name);
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Every file below the folder. An asset catalog counts as one. */
export const filesIn = (folder: string): string[] =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !name.startsWith('.'))
    .flatMap(entry => {
      const path = join(folder, entry.name);
      return entry.isDirectory() && !path.endsWith('.xcassets')
        ? filesIn(path)
        : path;
    });

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(([, group = '']) => group);

export function assertAmong(
  items: string[],
  known: string[],
  problem: string,
): void {
  const strays = difference(items, known);
  assert(strays.length === 0, `${problem}: ${strays.join(', ')}`);
}

/** Our own files under ios/, without what Xcode and CocoaPods put there. */
export const nativeFiles = (): string[] =>
  readdirSync('ios', { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .filter(({ name }) => !/^(Pods|build)$|\.xc\w+$/.test(name))
    .flatMap(({ name }) => filesIn(join('ios', name)));

export const swiftFiles = (): string[] =>
  nativeFiles().filter(path => path.endsWith('.swift'));
