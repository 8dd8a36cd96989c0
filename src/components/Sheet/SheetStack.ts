import { createContext, useContext, type ReactElement } from 'react';
import { Watched } from '../../domain/emitter';

export interface SheetEntry {
  id: number;
  content: ReactElement;
  isClosing: boolean;
}

/** The open sheets, lowest first. */
export class SheetStack {
  readonly entries = new Watched<SheetEntry[]>([]);
  private nextId = 0;

  /** A sheet that is closing hands its place over, since iOS can't present one while another leaves. */
  readonly open = (content: ReactElement): void => {
    const staying = this.entries.get().filter(entry => !entry.isClosing);
    this.entries.set([
      ...staying,
      { id: this.nextId++, content, isClosing: false },
    ]);
  };

  /** Closes that sheet and those above it. */
  close(id: number): void {
    const entries = this.entries.get();
    if (entries.some(entry => entry.id === id)) {
      this.entries.set(
        entries.map(entry =>
          entry.id < id ? entry : { ...entry, isClosing: true },
        ),
      );
    }
  }

  remove(depth: number): void {
    this.entries.set(this.entries.get().slice(0, depth));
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
