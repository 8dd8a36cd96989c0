import { sum } from 'es-toolkit/math';
import { strFromU8, Unzip, UnzipInflate, unzipSync } from 'fflate';
import { UserError } from '../../types/errors';
import { refuseTooLarge, refuseTooMany } from './limits';

/** Deflate expands about a thousandfold at most, so no one slice takes much memory. */
const SLICE = 16 * 1024;

/** Folders, and the hidden files that macOS adds. */
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

export const isZip = ([p, k, mark = 0]: Uint8Array): boolean =>
  p === 0x50 && k === 0x4b && mark < 0x09;

/** macOS writes names in UTF-8 without saying so. */
const filenameDecoder = (name: Uint8Array): string => strFromU8(name);

function listSizes(zip: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  let entries = 0;
  unzipSync(zip, {
    filenameDecoder,
    filter({ name, originalSize }) {
      refuseTooMany(++entries);
      if (!CLUTTER.test(name)) {
        sizes.set(name, originalSize);
      }
      return false;
    },
  });
  return sizes;
}

/** Streams, because `unzipSync` silently cuts an entry that is longer than it claims. */
function inflateAll(zip: Uint8Array): Map<string, Uint8Array> {
  const sizes = listSizes(zip);
  let missing = sum([...sizes.values()]);
  refuseTooLarge(missing, 'Once unzipped, this file');
  const files = new Map(
    [...sizes].map(([name, size]) => [name, new Uint8Array(size)]),
  );
  const stream = new Unzip(entry => {
    const bytes = files.get(entry.name);
    let filled = 0;
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      // Past the stated size, this throws.
      bytes?.set(chunk, filled);
      filled += chunk.length;
      missing -= chunk.length;
    };
    if (bytes && missing > 0) {
      entry.start();
    }
  });
  stream.filenameDecoder = filenameDecoder;
  stream.register(UnzipInflate);
  for (let at = 0; at < zip.length; at += SLICE) {
    stream.push(zip.subarray(at, at + SLICE), at + SLICE >= zip.length);
  }
  if (missing !== 0) {
    throw new RangeError('An entry is not as long as it claims.');
  }
  return files;
}

/** The archive's files by path. */
export function unzip(zip: Uint8Array): Map<string, Uint8Array> {
  try {
    return inflateAll(zip);
  } catch (error) {
    throw error instanceof UserError
      ? error
      : new UserError(
          'This ZIP file is cut off, damaged or locked with a password. Download it again, or unzip it first.',
        );
  }
}
