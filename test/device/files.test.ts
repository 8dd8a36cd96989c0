import { pick } from '@react-native-documents/picker';
import * as fs from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { files } from '../../device/files';

jest.mock('react-native', () => ({
  Share: { share: jest.fn(), sharedAction: 'sharedAction' },
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-file-access', () => {
  const disk = require('node:fs');
  return {
    Dirs: {
      CacheDir: disk.mkdtempSync(`${require('node:os').tmpdir()}/furrow `),
    },
    FileSystem: {
      ...disk.promises,
      df: jest.fn(),
      exists: disk.existsSync,
      unlink: path => disk.promises.rm(path, { recursive: true }),
      stat: uri => disk.promises.stat(new URL(uri)),
      readFile: (uri, encoding) =>
        disk.promises.readFile(new URL(uri), encoding),
    },
  };
});

const csv = (name: string, ...parts: string[]) => ({
  name,
  mimeType: 'text/csv',
  parts,
});
const sharedPath = () => fileURLToPath(Share.share.mock.lastCall[0].url);

beforeEach(() => {
  Share.share.mockReset().mockResolvedValue({ action: 'sharedAction' });
  FileSystem.df.mockResolvedValue({ internal_free: 1e9 });
});
afterAll(() => fs.rmSync(Dirs.CacheDir, { recursive: true }));

test.each([256, null])(
  'a picked file gives every byte, when the picker says its size is %s',
  async size => {
    const bytes = Array.from({ length: 256 }, (_, byte) => byte);
    const path = join(Dirs.CacheDir, 'Tâches #1.zip');
    fs.writeFileSync(path, Buffer.from(bytes));
    pick.mockResolvedValue([
      { uri: pathToFileURL(path).href, name: basename(path), size },
    ]);

    const file = await files.pick();
    expect(file).toMatchObject({ name: 'Tâches #1.zip', size: 256 });
    expect([...(await file.read())]).toEqual(bytes);
  },
);

test('closing the picker is no failure, and anything else is', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await files.pick()).toBeNull();
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
  await expect(files.pick()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('a shared file holds its parts in order, byte order mark included', async () => {
  expect(
    await files.share(csv('A/B #1 100%.csv', '\uFEFFŁódź,', '', '🌱\r\n')),
  ).toBe('shared');
  expect(basename(sharedPath())).toBe('A-B #1 100%.csv');
  expect(fs.readFileSync(sharedPath(), 'utf8')).toBe('\uFEFFŁódź,🌱\r\n');
});

test('an export replaces the one before, and may be called off', async () => {
  await files.share(csv('first.csv', 'a'));
  Share.share.mockResolvedValue({ action: 'dismissedAction' });
  expect(await files.share(csv('second.csv', 'b'))).toBe('cancelled');
  expect(fs.readdirSync(dirname(sharedPath()))).toEqual(['second.csv']);
});

test('a file that would not fit is refused with the reason', async () => {
  FileSystem.df.mockResolvedValue({ internal_free: 10 });
  await expect(files.share(csv('big.csv', '文'.repeat(4)))).rejects.toThrow(
    'enough free space',
  );
  expect(Share.share).not.toHaveBeenCalled();
});
