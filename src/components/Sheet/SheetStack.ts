import { createContext, useContext, type ReactElement } from 'react';
import { Watched } from '../../domain/emitter';

export interface SheetEntry {
  id: number;
  content: ReactElement;
  guard: CurrentSheet['guard'];
  openedAt: number;
  /** The panel is sliding away with it. */
  isClosing: boolean;
}

/** The open sheets, lowest first. */
export class SheetStack {
  readonly entries = new Watched<SheetEntry[]>([]);
  private nextId = 0;

  /** A sheet that is closing hands its place over. */
  readonly open = (content: ReactElement): void => {
    const staying = this.entries.get().filter(entry => !entry.isClosing);
    this.entries.set([
      ...staying,
      {
        id: this.nextId++,
        content,
        guard: { current: null },
        openedAt: Date.now(),
        isClosing: false,
      },
    ]);
  };

  isOpen(id: number): boolean {
    return this.entries
      .get()
      .some(entry => entry.id === id && !entry.isClosing);
  }

  /** Closes that sheet and those above it. */
  close(id: number): void {
    const entries = this.entries.get();
    const below = entries.filter(entry => entry.id < id);
    if (this.isOpen(id)) {
      this.entries.set(
        below.length > 0
          ? below
          : entries.map(entry => ({ ...entry, isClosing: true })),
      );
    }
  }

  dismiss(): void {
    const top = this.entries.get().at(-1);
    if (top && !top.isClosing) {
      (top.guard.current ?? (() => this.close(top.id)))();
    }
  }
}

export const SheetStackContext = createContext(new SheetStack());

export const useOpenSheet = (): SheetStack['open'] =>
  useContext(SheetStackContext).open;

export interface CurrentSheet {
  close(): void;
  /** Closes it as the user would, which may ask about unsaved changes first. */
  dismiss(): void;
  /** While set, it is called in place of closing when the user dismisses the sheet. */
  guard: { current: (() => void) | null };
  failure: string | null;
  clearFailure(): void;
}

export const CurrentSheetContext = createContext<CurrentSheet | null>(null);

export function useCurrentSheet(): CurrentSheet {
  const sheet = useContext(CurrentSheetContext);
  if (!sheet) {
    throw new Error('Open this component with useOpenSheet.');
  }
  return sheet;
}
