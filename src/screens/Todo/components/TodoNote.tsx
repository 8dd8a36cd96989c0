import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Input } from '../../../components/Form/Input';
import { DraftNotices } from '../../../components/Note/DraftNotices';
import { SectionHeading } from '../../../components/SectionHeading';
import { todoNoteId } from '../../../domain/ids';
import { useDraftState, useNoteDraft } from '../../../hooks/useNoteDraft';
import type { Todo } from '../../../types/records';
import { styles } from '../TodoScreen.styles';

export function TodoNote({ todo }: { todo: Todo }): ReactElement {
  const draft = useNoteDraft({
    id: todoNoteId(todo.id),
    projectId: todo.projectId,
    todoId: todo.id,
  });
  const state = useDraftState(draft);
  return (
    <>
      <SectionHeading>Note</SectionHeading>
      <DraftNotices state={state} draft={draft} />
      <Card flush>
        <Input
          label="Note text"
          placeholder="Anything worth remembering"
          multiline

          readOnly={state.status === 'loading' || state.status === 'unreadable'}
          value={state.text.body}
          onChangeText={body => draft.edit({ body })}
          onBlur={() => draft.flush()}
          style={styles.note}
        />
      </Card>
    </>
  );
}
