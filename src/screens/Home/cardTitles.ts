import type { DashboardCard } from '../../types/settings';

export const CARD_TITLES: Record<DashboardCard['type'], string> = {
  todayTodos: 'Today’s todos',
  activeProjects: 'Active projects',
  focusToday: 'Focus today',
  weeklyGoal: 'Weekly goal',
  quickNote: 'Quick note',
};
