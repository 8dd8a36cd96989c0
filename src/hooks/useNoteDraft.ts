import { debounce } from 'es-toolkit/function';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { Services } from '../services/createServices';
import type { DraftState, NoteDraft } from '../services/notes/NoteDraft';
import type { NoteAddress } from '../services/notes/NoteService';
import type { Unsubscribe } from '../types/subscription';
import { showErrorToast } from './toast';
import { useOnBackground } from './useAppState';
import { useServices } from './useStore';

const LULL_MS = 2000;

/** Shows changes from elsewhere, but never between two keystrokes. */
function followStore(
  draft: NoteDraft,
  records: Services['records'],
): Unsubscribe {
  let isTyping = false;
  const afterLull = debounce(() => {
    isTyping = false;
    draft.refresh();
  }, LULL_MS);
  const stops = [
    afterLull.cancel,
    draft.state.subscribe(() => {
      if (!draft.isSaved) {
        isTyping = true;
        afterLull();
      }
    }),
    records.onChange(
      ({ kinds }) => kinds.has('note') && !isTyping && draft.refresh(),
    ),
  ];
  draft.refresh();
  return () => stops.forEach(stop => stop());
}

/** Keeps a note open for typing while the component is mounted. */
export function useNoteDraft(address: NoteAddress): NoteDraft {
  const { noteDrafts, records } = useServices();
  const [draft] = useState(() => noteDrafts.open(address));

  useEffect(() => {
    const unsubscribe = followStore(draft, records);
    return () => {
      unsubscribe();
      noteDrafts.close(draft).then(isSafe => {
        if (!isSafe) {
          showErrorToast(
            'Your note isn’t saved yet. Furrow keeps trying while it is open.',
          );
        }
      });
    };
  }, [draft, noteDrafts, records]);

  useOnBackground(useCallback(() => draft.flush(), [draft]));

  return draft;
}

/** Re-renders its component only when the value that `select` returns changes. */
export const useDraftSelector = <T>(
  { state }: NoteDraft,
  select: (state: DraftState) => T,
): T => useSyncExternalStore(state.subscribe, () => select(state.get()));
