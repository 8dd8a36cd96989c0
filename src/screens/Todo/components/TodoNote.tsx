import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { DraftNotices } from '../../../components/Note/DraftNotices';
import { NoteBodyInput } from '../../../components/Note/NoteBodyInput';
import { SectionHeading } from '../../../components/SectionHeading';
import { todoNoteId } from '../../../domain/ids';
import { useDraftSelector, useNoteDraft } from '../../../hooks/useNoteDraft';
import type { Todo } from '../../../types/records';
import { styles } from '../TodoScreen.styles';

export function TodoNote({ todo }: { todo: Todo }): ReactElement {
  const draft = useNoteDraft({
    id: todoNoteId(todo.id),
    projectId: todo.projectId,
    todoId: todo.id,
  });
  const status = useDraftSelector(draft, state => state.status);
  return (
    <>
      <SectionHeading>Note</SectionHeading>
      <DraftNotices draft={draft} />
      <Card flush>
        <NoteBodyInput
          draft={draft}
          placeholder="Anything worth remembering"
          readOnly={status === 'loading' || status === 'unreadable'}
          onBlur={() => draft.flush()}
          style={styles.note}
        />
      </Card>
    </>
  );
}
