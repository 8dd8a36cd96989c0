import { once } from 'es-toolkit/function';
import { useEffect, useRef, useState } from 'react';
import { filledLines } from '../../domain/text';
import type { findTrailingDate } from '../../domain/trailingDate';
import { useToday } from '../../hooks/useStore';
import type { NewTodo } from '../../services/todos/TodoService';
import { describeError } from '../../types/errors';
import { fields, type Day } from '../../types/fields';
import { LIMITS } from '../../types/limits';

type DateFinder = typeof findTrailingDate;

const LIST_MARKER = /^\s*(?:[-*•+]|\d+[.)])\s+(?:\[ ?\]\s+)?/;
const MOST_LINES = 500;

/** What was typed for each project and not yet added. It is there again on coming back. */
const unsent = new Map<string, string>();

// One promise for all, so that todos which wait for it keep their order.
const loadDateFinder = once(
  async (): Promise<DateFinder> =>
    (await import('../../domain/trailingDate')).findTrailingDate,
);

function linesOf(text: string): string[] {
  const lines = filledLines(text);
  return lines.length > 1
    ? lines.map(line => line.replace(LIST_MARKER, '')).filter(Boolean)
    : lines;
}

export interface TodoEntry {
  text: string;
  setText(text: string): void;
  error: string | undefined;
  /** More than one means that a list was pasted. */
  lineCount: number;
  /** The date found at the end of the text, until it is dismissed. */
  dueDate: Day | undefined;
  dismissDate(): void;
  /** Starts loading the date reader. */
  prepare(): void;
  /** Adds one todo a line. */
  submit(): void;
  submitAsOne(): void;
}

/** Turns typed or pasted text into todos. `add` tells whether they were saved; if not, the text comes back. */
export function useTodoEntry(
  add: (todos: NewTodo[]) => Promise<boolean>,
  projectId?: string,
): TodoEntry {
  const today = useToday();
  const [text, setText] = useState(unsent.get(projectId ?? '') ?? '');
  const [error, setError] = useState<string>();
  const [dismissedDate, setDismissedDate] = useState<Day>();
  const [findDate, setFindDate] = useState<DateFinder>();
  const isSubmitted = useRef(false);

  useEffect(() => {
    if (projectId) {
      unsent.set(projectId, text);
    }
  }, [projectId, text]);

  const lines = linesOf(text);
  const dateIn = (line: string, find: DateFinder): ReturnType<DateFinder> =>
    line.length > 2 * LIMITS.todoTitle ? null : find(line, today);
  const found =
    lines.length === 1 && findDate
      ? dateIn(text, findDate)?.dueDate
      : undefined;

  const submit = async (titles: string[]): Promise<void> => {
    if (isSubmitted.current) {
      return;
    }
    const giveBack = (message?: string): void => {
      isSubmitted.current = false;
      setText(typedSince => (typedSince ? `${text}\n${typedSince}` : text));
      setError(message);
    };
    // Cleared first, so that the next todo can be typed while this one is saved.
    isSubmitted.current = true;
    setText('');
    if (titles.length > MOST_LINES) {
      return giveBack(
        `Paste up to ${MOST_LINES} lines at a time, or import the list as a file.`,
      );
    }

    const find = findDate ?? (await loadDateFinder().catch(() => undefined));
    const todos: NewTodo[] = [];
    for (const [index, line] of titles.entries()) {
      const dated = find && dateIn(line, find);
      const todo =
        dated && dated.dueDate !== dismissedDate ? dated : { title: line };
      const title = fields.todoTitle.safeParse(
        // A pasted list shows no chip to dismiss, so its lines keep every word.
        lines.length > 1 ? line : todo.title,
      );
      if (!title.success) {
        return giveBack(
          `${titles.length > 1 ? `Line ${index + 1}: ` : ''}${describeError(title.error)}`,
        );
      }
      todos.push({ ...todo, title: title.data });
    }
    setDismissedDate(undefined);
    if (!(await add(todos))) {
      setDismissedDate(dismissedDate);
      giveBack();
    }
    isSubmitted.current = false;
  };

  return {
    text,
    error,
    lineCount: lines.length,
    dueDate: found === dismissedDate ? undefined : found,
    setText(typed) {
      isSubmitted.current = false;
      setText(typed);
      setError(undefined);
    },
    dismissDate: () => setDismissedDate(found),
    // Without the reader, the words simply stay in the title.
    prepare: () =>
      loadDateFinder().then(
        find => setFindDate(() => find),
        () => undefined,
      ),
    submit: () => submit(lines.length > 0 ? lines : ['']),
    submitAsOne: () => submit([lines.map(line => line.trim()).join(' ')]),
  };
}
