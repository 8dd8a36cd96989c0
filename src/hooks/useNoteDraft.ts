import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import type { DraftState, NoteDraft } from '../services/notes/NoteDraft';
import type { NoteAddress } from '../services/notes/NoteService';
import { showErrorToast } from './toast';
import { useOnBackground } from './useAppState';
import { useServices } from './useStore';

/** Keeps a note open for typing while the component is mounted. */
export function useNoteDraft(address: NoteAddress): [DraftState, NoteDraft] {
  const { noteDrafts, records } = useServices();
  const [draft] = useState(() => noteDrafts.open(address));

  useEffect(() => {
    draft.refresh();
    const unsubscribe = records.onChange(
      ({ kinds }) => kinds.has('note') && draft.refresh(),
    );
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

  return [useSyncExternalStore(draft.state.subscribe, draft.state.get), draft];
}
