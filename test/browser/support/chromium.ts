import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

if (!executablePath) {
  throw new Error(
    'Chromium was not found. Put it on PATH, or set CHROMIUM to its path.',
  );
}

export const launchOptions = {
  executablePath,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--no-first-run',
  ],
};

export const SIZES = {
  small: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  ipad: { width: 820, height: 1180 },
  large: { width: 1366, height: 1024 },
};
