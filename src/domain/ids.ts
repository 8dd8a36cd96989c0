import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import uuid from 'react-native-uuid';

export const newId = (): string => uuid.v4();

/** The same parts give the same id on every device. It reads as a version 8 UUID. */
export function derivedId(...parts: (string | number)[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(parts)))).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-a$4-$5',
  );
}

/** A todo has one note, so two devices that each start it meet as a conflict. */
export const todoNoteId = (todoId: string): string =>
  derivedId('todoNote', todoId);
