import { recordsApi } from './recordsApi';
import type { AppThunk } from './store';

/** What the cards ask for. The launch asks the same, so that they find it cached. */
export const DASHBOARD_READS = {
  agenda: { withUpcoming: false, limit: 10 },
  projectCount: 4,
  quickNote: { projectId: null, limit: 1 },
} as const;

/** Lets the first screen draw once, whole. A read that fails shows on its own card. */
export const readDashboard: AppThunk = async (dispatch, getState) => {
  const {
    calendar: { today },
    settings: { weekStart },
  } = getState();
  const { agenda, focusSummary, notes, projectCounts, recentProjects } =
    recordsApi.endpoints;
  const once = { subscribe: false };
  await Promise.all([
    dispatch(projectCounts.initiate(undefined, once)),
    dispatch(agenda.initiate({ today, ...DASHBOARD_READS.agenda }, once)),
    dispatch(recentProjects.initiate(DASHBOARD_READS.projectCount, once)),
    dispatch(focusSummary.initiate({ today, weekStart }, once)),
    dispatch(notes.initiate(DASHBOARD_READS.quickNote, once)),
  ]);
};
