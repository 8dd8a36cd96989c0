import type { Instant } from './fields';

export interface WidgetSnapshot {
  todayFocusMin: number;
  weekFocusMin: number;
  weeklyGoalMin: number;
  topProjects: { name: string; percent: number | null }[];
  quickNote: string;
  generatedAt: Instant;
}
