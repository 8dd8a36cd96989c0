import type { ReactElement } from 'react';
import {
  formatMinutes,
  joinDetails,
  relativeDate,
  shortDate,
  wholeMinutes,
} from '../../domain/wording';
import { useToday } from '../../hooks/useStore';
import type { TodoItem } from '../../types/views';
import { Text } from '../Text';

export type ListedTodo = TodoItem & { projectName?: string };

/** The small line under a todo's title. */
export function TodoDetails({
  todo,
  done,
}: {
  todo: ListedTodo;
  done: boolean;
}): ReactElement | null {
  const today = useToday();
  const { projectName, dueDate, stepCount, stepsDone, focusSec } = todo;
  const due = done ? null : dueDate;
  const overdue =
    due !== null && due < today && `Overdue, ${shortDate(due, today)}`;
  // Lists that name the project are lists of what is due, where "Today" says nothing.
  const showsDate = due !== null && !overdue && !(projectName && due === today);
  const rest = joinDetails(
    showsDate && relativeDate(due, today),
    todo.repeats && !done && 'Repeats',
    stepCount > 0 && `${stepsDone}/${stepCount} steps`,
    todo.hasNote && 'Note',
    focusSec >= 60 && `${formatMinutes(wholeMinutes(focusSec))} focused`,
  );

  if (!projectName && !overdue && !rest) {
    return null;
  }
  return (
    <Text variant="detail" tone="muted">
      {overdue ? (
        <>
          {projectName && `${projectName} · `}
          <Text variant="label" tone="error">
            {overdue}
          </Text>
          {rest && ` · ${rest}`}
        </>
      ) : (
        joinDetails(projectName, rest)
      )}
    </Text>
  );
}
