import type { RecordStore } from '../../db/recordStore';
import { listNotes } from '../../db/repositories/noteRepository';
import {
  getLiveRecord,
  getRecords,
} from '../../db/repositories/recordRepository';
import type { Writer } from '../../db/Writer';
import { hasSameText } from '../../domain/conflicts';
import { draftNote, LIVE } from '../../domain/drafts';
import { isBlankNote, splitNote } from '../../domain/notes';
import type { Note, NoteText } from '../../types/records';
import type { NoteItem, Page } from '../../types/views';
import { discardRecord } from '../trash/cascade';

/** Which note an editor writes to, and where it goes if it is new. */
export type NoteAddress = Pick<Note, 'id' | 'projectId' | 'todoId'>;

export interface SavedNote {
  /** The notes that hold the text now: several if it ran past the limit. */
  parts: Note[];
  /** Whether a version that arrived meanwhile was kept as a conflict copy. */
  keptCopy: boolean;
}

/** A todo may have moved since its note's editor opened. */
async function homeOf(
  { db }: Writer,
  address: NoteAddress,
): Promise<NoteAddress> {
  const todo =
    address.todoId && (await getLiveRecord(db, 'todo', address.todoId));
  return todo ? { ...address, projectId: todo.projectId } : address;
}

export class NoteService {
  constructor(private readonly records: RecordStore) {}

  list(projectId: string | null, limit: number): Promise<Page<NoteItem>> {
    return this.records.read(db => listNotes(db, projectId, limit));
  }

  get(id: string): Promise<Note | null> {
    return this.records.read(db => getLiveRecord(db, 'note', id));
  }

  /** `base` is the text that the editor loaded or last saved; null for a new note. */
  save(
    address: NoteAddress,
    text: NoteText,
    base: NoteText | null,
  ): Promise<SavedNote> {
    return this.records.write(async writer => {
      const [current] = await getRecords(writer.db, 'note', [address.id]);
      const arrivedMeanwhile = current && !(base && hasSameText(current, base));
      const copies = arrivedMeanwhile
        ? await writer.keepLosers('note', [{ loser: current, winner: text }])
        : [];
      const keptCopy = copies.some(copy => copy.deletedAt === null);

      const [first, ...rest] = splitNote(text);
      const editedAt = writer.now;
      const note = current
        ? { ...current, ...first, ...LIVE, editedAt }
        : draftNote({ ...(await homeOf(writer, address)), ...first, editedAt });
      const sequels = rest.map(part =>
        draftNote({ ...part, projectId: note.projectId, editedAt }),
      );
      return { parts: await writer.save('note', [note, ...sequels]), keptCopy };
    });
  }

  discardIfBlank(id: string): Promise<void> {
    return this.records.write(async writer => {
      const note = await getLiveRecord(writer.db, 'note', id);
      if (note && isBlankNote(note)) {
        await discardRecord(writer, 'note', note.id);
      }
    });
  }

  /** Null makes it a quick note. */
  move(id: string, projectId: string | null): Promise<void> {
    return this.records.write(writer =>
      writer.update('note', id, { projectId, isQuickNote: projectId === null }),
    );
  }

  /** Drops the conflict label, once the user has decided to keep both. */
  keepCopy(id: string): Promise<void> {
    return this.records.write(writer =>
      writer.update('note', id, { conflictOf: null }),
    );
  }
}
