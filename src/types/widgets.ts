import type { Instant } from './fields';

// ios/FurrowNative/Shared/WidgetSnapshot.swift mirrors these. A change that
// older snapshots would not fit needs a new storage key there.

export interface WidgetProject {
  id: string;
  name: string;
  /** Null for a project with no todos. */
  percent: number | null;
}

/** The figures that hold from `at` until the next entry, while the app stays closed. */
export interface WidgetEntry {
  at: Instant;
  todayFocusMin: number;
  weekFocusMin: number;
  /** From completed sessions only. */
  towardGoalMin: number;
  goalPercent: number;
  /** Whether to show `generatedAt`. */
  isStale: boolean;
}

export interface WidgetSnapshot {
  todayFocusMin: number;
  weekFocusMin: number;
  weeklyGoalMin: number;
  topProjects: WidgetProject[];
  quickNote: string;
  generatedAt: Instant;
  premium: boolean;
  /** In order. The first is at `generatedAt`. */
  entries: WidgetEntry[];
}
