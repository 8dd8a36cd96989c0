import type { Note, NoteText } from '../types/records';
import { derivedId } from './ids';
import { isBlankNote } from './notes';
import { LOWEST_STAMP, withSeen } from './versions';

export const hasSameText = (a: NoteText, b: Partial<NoteText>): boolean =>
  a.title === b.title && a.body === b.body;

/**
 * Keeps a displaced version's text as a note that every device makes alike,
 * stamps included. The copy of a deleted version is deleted too.
 */
function conflictCopyOf(loser: Note): Note {
  const id = derivedId('conflict', loser.id, loser.writerId, loser.updatedAt);
  const stamp = { updatedAt: LOWEST_STAMP, writerId: loser.writerId };
  return {
    ...loser,
    ...stamp,
    id,
    deletedWith: loser.deletedWith === loser.id ? id : loser.deletedWith,
    conflictOf: loser.id,
    // Untied from its todo, so that it shows in the notes list.
    todoId: null,
    seen: withSeen({}, stamp),
  };
}

/** A conflict copy, unless the winner was written in sight of the loser or holds its text. */
export function copyIfUnseen(loser: Note, winner: Partial<Note>): Note | null {
  const seenUpTo = winner.seen?.[loser.writerId] ?? -Infinity;
  return seenUpTo >= loser.updatedAt ||
    hasSameText(loser, winner) ||
    isBlankNote(loser)
    ? null
    : conflictCopyOf(loser);
}
