import { LIMITS } from '../types/limits';
import type { NoteText } from '../types/records';
import { firstLine, splitText } from './text';

const SEQUEL_SUFFIX = ' (continued)';

export const BLANK_NOTE: NoteText = { title: '', body: '' };

export const isBlankNote = ({ title, body }: NoteText): boolean =>
  !/\S/.test(title) && !/\S/.test(body);

/** What lists call a note: its title, else its first line. */
export const noteHeading = ({ title, body }: NoteText): string =>
  title || firstLine(body) || 'Empty note';

/** The note itself and, if its body is past the limit, the notes that it goes on in. */
export function splitNote(text: NoteText): [NoteText, ...NoteText[]] {
  const [body, ...rest] = splitText(text.body, LIMITS.noteBody);
  const sequels = rest.map(part => {
    const [heading] = splitText(
      noteHeading(text).slice(0, LIMITS.noteTitle * 2),
      LIMITS.noteTitle - SEQUEL_SUFFIX.length,
    );
    return { title: heading.trim() + SEQUEL_SUFFIX, body: part };
  });
  return [{ title: text.title, body }, ...sequels];
}
