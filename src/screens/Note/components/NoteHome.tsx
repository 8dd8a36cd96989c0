import { memo, type ReactElement } from 'react';
import { ProjectChip } from '../../../components/Project/ProjectChip';
import { useAction } from '../../../hooks/useAction';
import type { NoteDraft } from '../../../services/notes/NoteDraft';

interface NoteHomeProps {
  draft: NoteDraft;
  projectId: string | null;
}

/** Shows the note's project, and moves it to another. */
export const NoteHome = memo(function MovableHome({
  draft,
  projectId,
}: NoteHomeProps): ReactElement {
  const run = useAction();
  const moveTo = (id: string | null): Promise<boolean> =>
    run(() => draft.moveTo(id));
  return (
    <ProjectChip
      title="Move to project"
      selectedId={projectId}
      onPick={moveTo}
      none={{ label: 'Quick notes', onPick: () => moveTo(null) }}
    />
  );
});
