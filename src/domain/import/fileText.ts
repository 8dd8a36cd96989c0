import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { UserError } from '../../types/errors';
import { normalized } from '../text';

export function decodeText(bytes: Uint8Array): string {
  try {
    // As a stream, so that a file cut inside its last character is not blamed on its encoding.
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', {
      fatal: true,
    }).decode(bytes, { stream: true });
  } catch {
    throw new UserError(
      'This file isn’t text that Furrow can read. Save it as UTF-8, or in a spreadsheet as “CSV UTF-8”, and try again.',
    );
  }
}

/** Evens out what differs unseen between systems, so that equal text derives equal ids. */
export const tidy = (text: string): string =>
  normalized(
    text
      .replace(/\r\n?/g, '\n')
      .replace(/\u00a0/g, ' ')
      .replace(/\0/g, ''),
    'NFC',
  );

/** A column's name or a fixed value, whatever its case, spacing and punctuation. */
export const keyword = (text: string): string =>
  normalized(text, 'NFKC')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');

/** Without its folders and its extension. */
export const baseName = (path: string): string =>
  tidy(path.slice(path.lastIndexOf('/') + 1)).replace(/\.[a-z]+$/i, '');

/** A JSON value's fields, or none if it is not an object. */
export const fieldsOf = (value: unknown): Record<string, unknown> =>
  typeof value === 'object' && value !== null
    ? (value as Record<string, unknown>)
    : {};
