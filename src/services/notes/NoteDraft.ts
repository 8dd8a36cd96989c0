import { copyIfUnseen, hasSameText } from '../../domain/conflicts';
import { Watched } from '../../domain/emitter';
import { BLANK_NOTE, isBlankNote } from '../../domain/notes';
import { createQueue } from '../../domain/queue';
import { fields } from '../../types/fields';
import type { Note, NoteText } from '../../types/records';
import type { NoteAddress, NoteService } from './NoteService';

const RETRY_MS = 3000;

/** Saving a long note takes longer, so it happens less often. */
const saveDelayMs = ({ body }: NoteText): number => 150 + body.length / 100;

const textOf = ({ title, body }: NoteText): NoteText => ({ title, body });

export interface DraftState {
  address: NoteAddress;
  text: NoteText;
  /** The version that the text was loaded from or last saved as. */
  stored: Note | null;
  status: 'loading' | 'unreadable' | 'ready' | 'failed';
  /** Something that happened to the note which the user should be told. */
  event: 'continued' | 'keptCopy' | 'deleted' | null;
}

/** A note being typed. It saves by itself, and keeps trying if a save fails. */
export class NoteDraft {
  readonly state: Watched<DraftState>;
  private readonly enqueue = createQueue();
  private savedText = BLANK_NOTE;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly notes: NoteService,
    address: NoteAddress,
  ) {
    this.state = new Watched<DraftState>({
      address,
      text: BLANK_NOTE,
      stored: null,
      status: 'loading',
      event: null,
    });
  }

  get isSaved(): boolean {
    return this.state.get().text === this.savedText;
  }

  edit(changes: Partial<NoteText>): void {
    const text = { ...this.state.get().text, ...changes };
    this.update({ text });
    this.saveIn(saveDelayMs(text));
  }

  /** Shows the stored version, unless there is typing that it would replace. Writes nothing. */
  refresh(): Promise<void> {
    return this.enqueue(async () => {
      try {
        const { address, stored } = this.state.get();
        const note = await this.notes.get(address.id);
        const copy = stored && note && copyIfUnseen(stored, note);
        if (copy && (await this.notes.get(copy.id))) {
          this.update({ event: 'keptCopy' });
        }
        this.show(note);
      } catch {
        if (this.state.get().status === 'loading') {
          this.update({ status: 'unreadable' });
        }
      }
    });
  }

  /** Saves now, and tells whether that worked. */
  flush(): Promise<boolean> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return this.enqueue(async () => {
      try {
        await this.save();
        return true;
      } catch {
        this.update({ status: 'failed' });
        this.saveIn(RETRY_MS);
        return false;
      }
    });
  }

  moveTo(projectId: string | null): Promise<void> {
    return this.enqueue(async () => {
      const { address, stored } = this.state.get();
      if (stored) {
        await this.notes.move(address.id, projectId);
      }
      this.update({ address: { ...address, projectId } });
    });
  }

  private show(note: Note | null): void {
    const { stored, event } = this.state.get();
    if (!this.isSaved) {
      return;
    }
    if (!note) {
      this.update({ status: 'ready', event: stored && 'deleted' });
      return;
    }
    // Our own save comes back with its title trimmed, and must not rewrite the field.
    if (!stored || !hasSameText(stored, note)) {
      this.savedText = textOf(note);
    }
    this.update({
      address: note,
      stored: note,
      text: this.savedText,
      status: 'ready',
      event: event === 'deleted' ? null : event,
    });
  }

  private async save(): Promise<void> {
    const { address, text, stored } = this.state.get();
    if (this.isSaved) {
      return;
    }
    // A title past its limit stays in the field, and does not hold back the body.
    const valid = {
      title: fields.noteTitle.safeParse(text.title).data ?? stored?.title ?? '',
      body: text.body,
    };
    if (stored ? hasSameText(stored, valid) : isBlankNote(valid)) {
      this.savedText = text;
      this.update({ status: 'ready' });
      return;
    }

    const { parts, keptCopy } = await this.notes.save(address, valid, stored);
    const last = parts.at(-1) as Note;
    this.savedText = text;
    this.update({
      address: last,
      stored: last,
      status: 'ready',
      ...(keptCopy && { event: 'keptCopy' }),
    });
    if (parts.length > 1) {
      this.continueIn(last, text.body.slice(0, -last.body.length));
    }
  }

  /** Moves on to the note that took the overflow, along with anything typed during the save. */
  private continueIn(sequel: Note, leftBehind: string): void {
    const { body } = this.state.get().text;
    this.savedText = textOf(sequel);
    this.update({ text: this.savedText, event: 'continued' });
    this.edit({
      body: body.startsWith(leftBehind) ? body.slice(leftBehind.length) : body,
    });
  }

  private saveIn(delayMs: number): void {
    this.timer ??= setTimeout(() => this.flush(), delayMs);
  }

  private update(changes: Partial<DraftState>): void {
    this.state.set({ ...this.state.get(), ...changes });
  }
}
