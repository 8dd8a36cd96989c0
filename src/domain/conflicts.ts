import type { Draft, Note, NoteText } from '../types/records';
import { derivedId } from './ids';

export const hasSameText = (a: NoteText, b: NoteText): boolean =>
  a.title === b.title && a.body === b.body;

/** Keeps a displaced version's text as a note that every device names alike. */
export function conflictCopyOf(loser: Note): Draft<Note> {
  const { updatedAt, writerId, ...content } = loser;
  return {
    ...content,
    id: derivedId('conflict', loser.id, writerId, updatedAt),
    conflictOf: loser.id,
    // Untied from its todo, so that it shows in the notes list.
    todoId: null,
    seen: {},
    deletedAt: null,
    deletedWith: null,
  };
}
