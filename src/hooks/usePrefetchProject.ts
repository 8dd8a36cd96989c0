import { recordsApi } from '../redux/recordsApi';
import { FIRST_PAGE_SIZE } from './usePaging';

/** Starts the queries of a project's screen, so that its first render has the data. */
export function usePrefetchProject(): (projectId: string) => void {
  const prefetchProject = recordsApi.usePrefetch('project');
  const prefetchTodos = recordsApi.usePrefetch('todos');
  return projectId => {
    prefetchProject(projectId);
    prefetchTodos({ projectId, limit: FIRST_PAGE_SIZE });
  };
}
