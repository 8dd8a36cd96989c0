import { useState, type ReactElement } from 'react';
import { countOf } from '../../domain/wording';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useLastProjectId } from '../../hooks/useProject';
import { UserError } from '../../types/errors';
import { ProjectChip } from '../Project/ProjectChip';
import { FormSheet } from '../Sheet/FormSheet';
import { useCurrentSheet } from '../Sheet/SheetStack';
import { useSheetDiscardGuard } from '../Sheet/useDiscardGuard';
import { Text } from '../Text';
import { TodoEntryField } from './TodoEntryField';
import { useTodoEntry } from './useTodoEntry';

/** Catches a todo from anywhere. It goes to `into`, else to the last-used project. */
export function CaptureSheet({ into }: { into?: string }): ReactElement {
  const { close } = useCurrentSheet();
  const run = useAction();
  const lastUsedId = useLastProjectId();
  const [chosenId, setChosenId] = useState(into);

  const entry = useTodoEntry(added =>
    run(async ({ projects, todos }) => {
      const project = chosenId
        ? await projects.detail(chosenId)
        : (await projects.recent(1))[0];
      if (!project) {
        throw new UserError('Choose a project for it first.');
      }
      await todos.add(project.id, added);
      close();
      showToast(
        `${added.length > 1 ? `${countOf(added.length, 'todo')} added` : 'Added'} to ${project.name}`,
      );
    }),
  );
  useSheetDiscardGuard(entry.lineCount > 0);

  return (
    <FormSheet title="New todo" onSave={entry.submit} hasAutoFocus>
      <TodoEntryField entry={entry} inSheet />
      <Text variant="detail" tone="muted">
        End with a day, such as “friday”, to give it a due date.
      </Text>
      <ProjectChip selectedId={chosenId ?? lastUsedId} onPick={setChosenId} />
    </FormSheet>
  );
}
