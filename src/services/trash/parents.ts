import type { DraftOf } from '../../db/Writer';
import type { DeletableKind } from '../../types/views';

export type ParentReference = [kind: 'project' | 'todo', id: string];

const parentGetters: {
  [K in DeletableKind]?: (record: DraftOf<K>) => ParentReference;
} = {
  todo: todo => ['project', todo.projectId],
  resource: resource => ['project', resource.projectId],
  step: step => ['todo', step.todoId],
};

/** The parent that must be live for `record` to show anywhere, if its kind has one. */
export const getParent = <K extends DeletableKind>(
  kind: K,
  record: DraftOf<K>,
): ParentReference | undefined => parentGetters[kind]?.(record);
