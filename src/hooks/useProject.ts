import { skipToken } from '@reduxjs/toolkit/query/react';
import { useProjectQuery, useRecentProjectsQuery } from '../redux/recordsApi';
import type { ProjectDetail } from '../types/views';

/** Null for no project or a deleted one, and undefined while it loads. */
export function useProject(
  id: string | null,
): ProjectDetail | null | undefined {
  const { currentData } = useProjectQuery(id ?? skipToken);
  return id === null ? null : currentData;
}

/** The active project most recently added to, edited or focused on. */
export const useLastProjectId = (): string | null =>
  useRecentProjectsQuery(1).data?.[0]?.id ?? null;
