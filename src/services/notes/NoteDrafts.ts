import { NoteDraft } from './NoteDraft';
import type { NoteAddress, NoteService } from './NoteService';

/** Holds on to text whose editor closed before it could be saved. */
export class NoteDrafts {
  private readonly unsaved = new Map<string, NoteDraft>();

  constructor(private readonly notes: NoteService) {}

  open(address: NoteAddress): NoteDraft {
    const waiting = this.unsaved.get(address.id);
    return waiting && !waiting.isSaved
      ? waiting
      : new NoteDraft(this.notes, address);
  }

  /** Saves the draft and drops a note that was left empty. Tells whether the text is safe. */
  async close(draft: NoteDraft): Promise<boolean> {
    const { id } = draft.state.get().address;
    this.unsaved.set(id, draft);
    if (!(await draft.flush())) {
      return false;
    }
    this.unsaved.delete(id);
    // An empty note that stays behind harms nothing.
    await this.notes.discardIfBlank(id).catch(() => undefined);
    return true;
  }
}
