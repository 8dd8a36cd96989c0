import { useSyncExternalStore } from 'react';
import { Watched } from '../../domain/emitter';
import { showErrorToast, showToast } from '../../hooks/toast';
import type { Services } from '../../services/createServices';
import type { Receipt } from '../../services/transfer/importing';

export interface LastImport {
  /** "2 projects and 31 todos from Todoist". */
  description: string;
  undo(): Promise<void>;
}

const lastImport = new Watched<LastImport | null>(null);

/** The latest import, for as long as the app stays open and it is not undone. */
export const useLastImport = (): LastImport | null =>
  useSyncExternalStore(lastImport.subscribe, lastImport.get);

/** Offers Undo in a toast now, and through `useLastImport` once the user has looked around. */
export function offerUndo(
  services: Services,
  receipt: Receipt,
  { added, source }: { added: string; source: string },
): void {
  const offer: LastImport = {
    description: `${added} from ${source}`,
    async undo() {
      lastImport.set(null);
      // Shown again after each batch, so that it lasts as long as the work.
      const showBusy = (): void => showToast('Undoing the import…');
      try {
        const { undoImport } =
          await import('../../services/transfer/undoImport');
        const { keptChanges } = await undoImport(services, receipt, showBusy);
        showToast(
          keptChanges
            ? 'Import undone. What you changed since is kept.'
            : 'Import undone',
        );
      } catch {
        lastImport.set(offer);
        showErrorToast('Couldn’t undo the import. Try again from Settings.');
      }
    },
  };
  lastImport.set(offer);
  showToast(`Imported ${added}`, { label: 'Undo', onPress: offer.undo });
}
