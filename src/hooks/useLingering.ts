import { debounce } from 'es-toolkit/function';
import { useMemo, useState } from 'react';
import type { TodoItem } from '../types/views';
import { useLatest } from './useLatest';

const LINGER_MS = 1200;

export type Lingering<T> = T & { heldAt?: number };

/** Holds ticked todos in their places until the ticking stops, so that the list does not jump under the finger. */
export function useLingering<T extends TodoItem>(
  items: T[] = [],
): [shown: Lingering<T>[], onTicked: (id: string, done: boolean) => void] {
  const [held, setHeld] = useState<(T & { heldAt: number })[]>([]);
  const releaseSoon = useMemo(() => debounce(() => setHeld([]), LINGER_MS), []);

  const shown: Lingering<T>[] = items.filter(
    item => !held.some(({ id }) => id === item.id),
  );
  held.forEach(todo => shown.splice(todo.heldAt, 0, todo));

  const onTicked = useLatest((id: string, done: boolean) => {
    const heldAt = shown.findIndex(item => item.id === id);
    const todo = shown[heldAt];
    if (todo && (done || todo.heldAt !== undefined)) {
      setHeld(before =>
        [
          ...before.filter(other => other.id !== id),
          { ...todo, done, heldAt },
        ].sort((a, b) => a.heldAt - b.heldAt),
      );
      releaseSoon();
    }
  });

  return [shown, onTicked];
}

export const isListedAsDone = (todo: Lingering<TodoItem>): boolean =>
  todo.done && todo.heldAt === undefined;
