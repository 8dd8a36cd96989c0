import { useReducer, useRef } from 'react';
import { useLatest } from '../../../hooks/useLatest';
import type { TodoItem } from '../../../types/views';

const LINGER_MS = 900;

/** Holds a ticked todo in its place for a moment, so that the list does not jump under the finger. */
export function useLingering(
  items: TodoItem[],
): [
  open: TodoItem[],
  done: TodoItem[],
  onTicked: (todo: TodoItem, done: boolean) => void,
] {
  const lingering = useRef(new Map<string, TodoItem>()).current;
  const [, redraw] = useReducer((count: number) => count + 1, 0);

  const onTicked = useLatest((todo: TodoItem, done: boolean) => {
    const ticked = { ...todo, done };
    lingering.delete(todo.id);
    if (done) {
      lingering.set(todo.id, ticked);
      setTimeout(
        () =>
          lingering.get(todo.id) === ticked &&
          lingering.delete(todo.id) &&
          redraw(),
        LINGER_MS,
      );
    }
  });

  const settled = items.filter(todo => !lingering.has(todo.id));
  const open = settled.filter(todo => !todo.done);
  for (const ticked of lingering.values()) {
    const next = open.findIndex(todo => todo.sortIndex >= ticked.sortIndex);
    open.splice(next < 0 ? open.length : next, 0, ticked);
  }
  return [open, settled.filter(todo => todo.done), onTicked];
}
