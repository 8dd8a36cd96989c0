import {
  createApi,
  fakeBaseQuery,
  type SkipToken,
} from '@reduxjs/toolkit/query/react';
import { pick } from 'es-toolkit/object';
import { RECORD_KINDS } from '../db/recordKinds';
import type { ChangedKind } from '../db/Writer';
import type { Services } from '../services/createServices';
import type { AgendaRequest } from '../services/todos/TodoService';
import type { Day } from '../types/fields';
import type { Loadable } from '../types/loadable';
import type { Settings } from '../types/settings';
import type { ProjectFilter } from '../types/views';

interface Reading<Result, Arg> {
  providesTags: ChangedKind[];
  queryFn(arg: Arg, api: { extra: unknown }): Promise<{ data: Result }>;
}

/** A query that runs again whenever a record of one of these kinds changes. */
const reading = <Result, Arg>(
  kinds: ChangedKind[],
  read: (services: Services, arg: Arg) => Promise<Result>,
): Reading<Result, Arg> => ({
  providesTags: kinds,
  queryFn: async (arg, { extra }) => ({
    data: await read(extra as Services, arg),
  }),
});

interface ListRequest<ProjectId = string> {
  projectId: ProjectId;
  limit: number;
}

const PROJECT_SUMMARY: ChangedKind[] = ['project', 'todo', 'note'];
const TODO_ITEM: ChangedKind[] = ['todo', 'step', 'note', 'session'];

export const recordsApi = createApi({
  reducerPath: 'records',
  baseQuery: fakeBaseQuery(),
  tagTypes: [...RECORD_KINDS, 'setting'],
  // Reading again is cheap, and each longer page of a list would otherwise stay in memory.
  keepUnusedDataFor: 5,
  endpoints: build => ({
    projects: build.query(
      reading(PROJECT_SUMMARY, (s, filter: ProjectFilter) =>
        s.projects.list(filter),
      ),
    ),
    recentProjects: build.query(
      reading([...PROJECT_SUMMARY, 'resource', 'session'], (s, limit: number) =>
        s.projects.recent(limit),
      ),
    ),
    projectCounts: build.query(
      reading(['project'], (s, _: void) => s.projects.counts()),
    ),
    project: build.query(
      reading([...PROJECT_SUMMARY, 'session'], (s, id: string) =>
        s.projects.detail(id),
      ),
    ),
    todos: build.query(
      reading(TODO_ITEM, (s, list: ListRequest) =>
        s.todos.list(list.projectId, list.limit),
      ),
    ),
    todo: build.query(reading(['todo'], (s, id: string) => s.todos.get(id))),
    agenda: build.query(
      reading([...TODO_ITEM, 'project'], (s, request: AgendaRequest) =>
        s.todos.agenda(request),
      ),
    ),
    steps: build.query(
      reading(['step'], (s, todoId: string) => s.steps.list(todoId)),
    ),
    notes: build.query(
      reading(PROJECT_SUMMARY, (s, list: ListRequest<string | null>) =>
        s.notes.list(list.projectId, list.limit),
      ),
    ),
    resources: build.query(
      reading(['resource'], (s, list: ListRequest) =>
        s.resources.list(list.projectId, list.limit),
      ),
    ),
    templates: build.query(
      reading(['template'], (s, _: void) => s.templates.list()),
    ),
    sessions: build.query(
      reading(
        ['session', 'project', 'todo'],
        (s, list: ListRequest<string | null>) =>
          s.sessions.list(list.projectId, list.limit),
      ),
    ),
    focusSummary: build.query(
      reading(
        ['session'],
        (s, week: { today: Day; weekStart: Settings['weekStart'] }) =>
          s.statistics.summary(week.today, week.weekStart),
      ),
    ),
    focusBreakdown: build.query(
      reading(
        ['session', 'project'],
        (s, range: { today: Day; dayCount: number }) =>
          s.statistics.breakdown(range.today, range.dayCount),
      ),
    ),
    streaks: build.query(
      reading(['session'], (s, today: Day) => s.statistics.streaks(today)),
    ),
    search: build.query(
      reading(
        [...PROJECT_SUMMARY, 'step', 'resource'],
        (s, search: { query: string; limit: number }) =>
          s.search.find(search.query, search.limit),
      ),
    ),
    deleted: build.query(
      reading(RECORD_KINDS, (s, limit: number) => s.trash.list(limit)),
    ),
  }),
});

interface QueryOptions {
  skip?: boolean;
  refetchOnMountOrArgChange?: boolean;
}

interface QueryResult<Result> extends Loadable<Result> {
  /** As `data`, but never the result for a previous argument. */
  currentData?: Result;
}

const selectFromResult = (result: QueryResult<unknown>): object =>
  pick(result, ['data', 'currentData', 'isError']);

/** Every write refetches several queries. Without the fetch status, only those whose data changed cause a render. */
function omitFetchStatus<Result, Arg>(endpoint: {
  Types: { ResultType: Result; QueryArg: Arg };
  useQuery(arg: NoInfer<Arg> | SkipToken, options: object): unknown;
}): (arg: Arg | SkipToken, options?: QueryOptions) => QueryResult<Result> {
  return function useQuery(arg, options) {
    return endpoint.useQuery(arg, {
      ...options,
      selectFromResult,
    }) as QueryResult<Result>;
  };
}

const { endpoints } = recordsApi;

export const useAgendaQuery = omitFetchStatus(endpoints.agenda);
export const useDeletedQuery = omitFetchStatus(endpoints.deleted);
export const useFocusBreakdownQuery = omitFetchStatus(endpoints.focusBreakdown);
export const useFocusSummaryQuery = omitFetchStatus(endpoints.focusSummary);
export const useNotesQuery = omitFetchStatus(endpoints.notes);
export const useProjectCountsQuery = omitFetchStatus(endpoints.projectCounts);
export const useProjectQuery = omitFetchStatus(endpoints.project);
export const useProjectsQuery = omitFetchStatus(endpoints.projects);
export const useRecentProjectsQuery = omitFetchStatus(endpoints.recentProjects);
export const useResourcesQuery = omitFetchStatus(endpoints.resources);
export const useSearchQuery = omitFetchStatus(endpoints.search);
export const useSessionsQuery = omitFetchStatus(endpoints.sessions);
export const useStepsQuery = omitFetchStatus(endpoints.steps);
export const useStreaksQuery = omitFetchStatus(endpoints.streaks);
export const useTodoQuery = omitFetchStatus(endpoints.todo);
export const useTodosQuery = omitFetchStatus(endpoints.todos);
export const { useTemplatesQuery } = recordsApi;
