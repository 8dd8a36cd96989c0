import FolderInput from 'lucide-react-native/icons/folder-input';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { moveItems } from '../../../components/DragHandle';
import { EmptyState } from '../../../components/EmptyState';
import { Pending } from '../../../components/Pending';
import { ProjectPickerSheet } from '../../../components/Project/ProjectPickerSheet';
import type { ScreenListProps } from '../../../components/Screen/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { MenuSheet } from '../../../components/Sheet/MenuSheet';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { TodoEntryField } from '../../../components/Todo/TodoEntryField';
import { TodoCard } from '../../../components/Todo/TodoRow';
import { useTodoEntry } from '../../../components/Todo/useTodoEntry';
import { idBefore } from '../../../domain/ordering';
import { useAction } from '../../../hooks/useAction';
import { useDelete } from '../../../hooks/useDelete';
import { useLatest } from '../../../hooks/useLatest';
import { usePaging } from '../../../hooks/usePaging';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTodosQuery } from '../../../redux/recordsApi';
import { addTodos, reorderTodo } from '../../../redux/todoThunks';
import type { TodoItem } from '../../../types/views';
import { useLingering } from './useLingering';

/** It stays mounted behind the other segments, and so keeps its text. */
const AddTodo = memo(function AddTodoField({
  projectId,
  isShown,
}: {
  projectId: string;
  isShown: boolean;
}): ReactElement | null {
  const run = useAction();
  const dispatch = useAppDispatch();
  const entry = useTodoEntry(todos =>
    run(() => dispatch(addTodos(projectId, todos))),
  );
  return isShown ? <TodoEntryField entry={entry} /> : null;
});

export function useTodoSegment(
  projectId: string,
  isShown: boolean,
  doneCount: number,
): ScreenListProps {
  const run = useAction();
  const remove = useDelete();
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const paging = usePaging();
  const query = useTodosQuery({ projectId, limit: paging.limit });
  const [open, done, onTicked] = useLingering(query.data?.items ?? []);

  const move = useLatest((from: number, to: number) => {
    const todo = open[from];
    return (
      todo && run(() => dispatch(reorderTodo(todo, idBefore(open, from, to))))
    );
  });

  const showMenu = useLatest(({ id, title }: TodoItem) => {
    const mover = (
      <ProjectPickerSheet
        title="Move to project"
        selectedId={projectId}
        onPick={to => run(({ todos }) => todos.move(id, to))}
      />
    );
    openSheet(
      <MenuSheet
        title={title}
        items={[
          ...moveItems(
            open.findIndex(todo => todo.id === id),
            open.length,
            move,
          ),
          {
            label: 'Move to project',
            glyph: FolderInput,
            onPress: () => openSheet(mover),
          },
          {
            label: 'Delete',
            glyph: Trash,
            destructive: true,
            onPress: () => remove('todo', id),
          },
        ]}
      />,
    );
  });

  const card = (todo: TodoItem): ReactElement => (
    <TodoCard
      key={todo.id}
      todo={todo}
      onTicked={onTicked}
      onHandlePress={showMenu}
    />
  );
  return {
    top: <AddTodo projectId={projectId} isShown={isShown} />,
    rows: [
      ...open.map(card),
      ...(done.length > 0
        ? [<SectionHeading key="done">{`Done · ${doneCount}`}</SectionHeading>]
        : []),
      ...done.map(card),
    ],
    placeholder: query.data ? (
      <EmptyState
        glyph={ListChecks}
        title="What comes first?"
        message="Type a todo above, or paste a whole list."
      />
    ) : (
      <Pending query={query} />
    ),
    onEndReached: () => paging.extend(query.data),
    onReorder: move,
  };
}
