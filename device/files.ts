import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { sumBy } from 'es-toolkit/math';
import { Share } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { Files } from '../src/ports/Files';
import { UserError } from '../src/types/errors';

const MOST_BYTES_PER_CODE_UNIT = 3;

async function writeParts(path: string, parts: string[]): Promise<void> {
  // On a full disk, the library's append raises an exception that ends the app.
  const size = sumBy(parts, part => part.length) * MOST_BYTES_PER_CODE_UNIT;
  if ((await FileSystem.df()).internal_free < size) {
    throw new UserError(
      'There isn’t enough free space on this device to make the file.',
    );
  }
  await FileSystem.writeFile(path, '');
  for (const part of parts) {
    // As bytes, because turning text into an NSString can drop a byte order mark.
    const bytes = new TextEncoder().encode(part);
    await FileSystem.appendFile(path, toBase64(bytes), 'base64');
  }
}

export const files: Files = {
  async pick() {
    try {
      const [{ uri, name, size }] = await pick({ mode: 'import' });
      return {
        name: name ?? 'File',
        size: size ?? (await FileSystem.stat(uri)).size,
        read: async () => fromBase64(await FileSystem.readFile(uri, 'base64')),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  async share({ name, parts }) {
    // A file stays until the next export: the app it went to may read it late.
    const folder = `${Dirs.CacheDir}/Export`;
    if (await FileSystem.exists(folder)) {
      await FileSystem.unlink(folder);
    }
    await FileSystem.mkdir(folder);
    const path = `${folder}/${name.replaceAll('/', '-')}`;
    await writeParts(path, parts);
    const { action } = await Share.share({
      url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    });
    return action === Share.sharedAction ? 'shared' : 'cancelled';
  },
};
