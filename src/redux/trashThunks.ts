import type { DeletableKind } from '../types/views';
import { recordsApi } from './recordsApi';
import type { AppThunk } from './store';

const { invalidateTags, selectCachedArgsForQuery, updateQueryData } =
  recordsApi.util;

const hideProject =
  (id: string): AppThunk<void> =>
  (dispatch, getState) => {
    const stays = (project: { id: string }): boolean => project.id !== id;
    for (const filter of selectCachedArgsForQuery(getState(), 'projects')) {
      dispatch(
        updateQueryData('projects', filter, page => {
          page.items = page.items.filter(stays);
        }),
      );
    }
    for (const limit of selectCachedArgsForQuery(
      getState(),
      'recentProjects',
    )) {
      dispatch(
        updateQueryData('recentProjects', limit, recent =>
          recent.filter(stays),
        ),
      );
    }
  };

/** A large project's cascade takes a moment, so it leaves the lists first, and returns if the write fails. */
export const removeRecord =
  (kind: DeletableKind, id: string): AppThunk =>
  async (dispatch, _, { trash }) => {
    const removal = trash.remove(kind, id);
    if (kind === 'project') {
      dispatch(hideProject(id));
    }
    try {
      await removal;
    } catch (error) {
      dispatch(invalidateTags([kind]));
      throw error;
    }
  };
