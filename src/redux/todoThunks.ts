import { newId } from '../domain/ids';
import { SORT_GAP } from '../domain/ordering';
import type { NewTodo } from '../services/todos/TodoService';
import type { TodoItem } from '../types/views';
import { recordsApi } from './recordsApi';
import type { AppThunk } from './store';

/** Shows the edit in the project's cached lists at once, and takes it back if the write fails. */
const optimistically =
  (
    projectId: string,
    edit: (items: TodoItem[]) => void,
    write: Promise<unknown>,
  ): AppThunk =>
  async (dispatch, getState) => {
    for (const list of recordsApi.util.selectCachedArgsForQuery(
      getState(),
      'todos',
    )) {
      if (list.projectId === projectId) {
        dispatch(
          recordsApi.util.updateQueryData('todos', list, page =>
            edit(page.items),
          ),
        );
      }
    }
    try {
      await write;
    } catch (error) {
      dispatch(recordsApi.util.invalidateTags(['todo']));
      throw error;
    }
  };

const BARE_TODO = {
  done: false,
  repeats: false,
  hasNote: false,
  stepCount: 0,
  stepsDone: 0,
  focusSec: 0,
};

export const addTodos =
  (projectId: string, todos: NewTodo[]): AppThunk =>
  (dispatch, _, services) => {
    const added = todos.map(todo => ({ dueDate: null, ...todo, id: newId() }));
    const showOnTop = (items: TodoItem[]): void => {
      const sortIndex = (items[0]?.sortIndex ?? 0) - SORT_GAP;
      items.unshift(
        ...added.map(todo => ({ ...BARE_TODO, ...todo, projectId, sortIndex })),
      );
    };
    return dispatch(
      optimistically(
        projectId,
        showOnTop,
        services.todos.add(projectId, added),
      ),
    );
  };

export const reorderTodo =
  ({ id, projectId }: TodoItem, afterId: string | null): AppThunk =>
  (dispatch, _, services) => {
    const showMoved = (items: TodoItem[]): void => {
      const from = items.findIndex(item => item.id === id);
      const moved = from < 0 ? [] : items.splice(from, 1);
      items.splice(
        items.findIndex(item => item.id === afterId) + 1,
        0,
        ...moved,
      );
    };
    return dispatch(
      optimistically(projectId, showMoved, services.todos.reorder(id, afterId)),
    );
  };
