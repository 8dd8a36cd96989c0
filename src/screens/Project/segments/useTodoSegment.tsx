import { partition } from 'es-toolkit/array';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { memo, type ReactElement } from 'react';
import { moveItems } from '../../../components/DragHandle';
import { EmptyState } from '../../../components/EmptyState';
import { Pending } from '../../../components/Pending';
import { useMoveAndDelete } from '../../../components/Project/useMoveAndDelete';
import type { ScreenListProps } from '../../../components/Screen/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import { MenuSheet } from '../../../components/Sheet/MenuSheet';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { TodoEntryField } from '../../../components/Todo/TodoEntryField';
import { TodoCard } from '../../../components/Todo/TodoRow';
import { useTodoEntry } from '../../../components/Todo/useTodoEntry';
import { idBefore } from '../../../domain/ordering';
import { useAction } from '../../../hooks/useAction';
import { useLatest } from '../../../hooks/useLatest';
import { isListedAsDone, useLingering } from '../../../hooks/useLingering';
import { usePaging } from '../../../hooks/usePaging';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTodosQuery } from '../../../redux/recordsApi';
import { addTodos, reorderTodo } from '../../../redux/todoThunks';
import type { ProjectSummary, TodoItem } from '../../../types/views';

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
  const entry = useTodoEntry(
    todos => run(() => dispatch(addTodos(projectId, todos))),
    projectId,
  );
  return isShown ? <TodoEntryField entry={entry} /> : null;
});

export function useTodoSegment(
  projectId: string,
  isShown: boolean,
  project: ProjectSummary | null | undefined,
): ScreenListProps {
  const run = useAction();
  const moveAndDelete = useMoveAndDelete('todo');
  const dispatch = useAppDispatch();
  const openSheet = useOpenSheet();
  const paging = usePaging();
  const query = useTodosQuery({ projectId, limit: paging.limit });
  const [shown, onTicked] = useLingering(query.data?.items);
  const [done, open] = partition(shown, isListedAsDone);

  const move = useLatest((from: number, to: number) => {
    const todo = open[from];
    return (
      todo && run(() => dispatch(reorderTodo(todo, idBefore(open, from, to))))
    );
  });

  const showMenu = useLatest(({ id, title }: TodoItem) => {
    openSheet(
      <MenuSheet
        title={title}
        items={[
          ...moveItems(
            open.findIndex(todo => todo.id === id),
            open.length,
            move,
          ),
          ...moveAndDelete({ id, projectId }),
        ]}
      />,
    );
  });

  const card = (todo: TodoItem): ReactElement => (
    <TodoCard
      key={todo.id}
      todo={todo}
      isArchived={project?.status === 'archived'}
      onTicked={onTicked}
      onHandlePress={showMenu}
    />
  );
  return {
    top: <AddTodo projectId={projectId} isShown={isShown} />,
    rows: [
      ...open.map(card),
      ...(done.length > 0
        ? [
            <SectionHeading key="done">{`Done · ${project?.doneCount ?? 0}`}</SectionHeading>,
          ]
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
