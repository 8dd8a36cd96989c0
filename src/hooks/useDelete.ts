import { capitalize } from 'es-toolkit/string';
import { removeRecord } from '../redux/trashThunks';
import { describeError } from '../types/errors';
import type { DeletableKind } from '../types/views';
import { showErrorToast, showToast } from './toast';
import { useAction } from './useAction';
import { useAppDispatch } from './useStore';

const showUndoFailure = (error: unknown): void =>
  showErrorToast(
    describeError(error, 'Couldn’t undo that. It is in Recently Deleted.'),
  );

/** Deletes a record and offers Undo. Tells whether it worked. */
export function useDelete(): (
  kind: DeletableKind,
  id: string,
) => Promise<boolean> {
  const run = useAction();
  const dispatch = useAppDispatch();
  return (kind, id) =>
    run(async ({ trash }) => {
      await dispatch(removeRecord(kind, id));
      showToast(`${capitalize(kind)} deleted`, {
        label: 'Undo',
        onPress: () => trash.restore(kind, id).catch(showUndoFailure),
      });
    }, 'Couldn’t delete that. Please try again.');
}
