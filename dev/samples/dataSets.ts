export interface DataSet {
  projects: number;
  todos: number;
  /** How many of the todos are in the largest project, all open. */
  largest: number;
  notes: number;
  /** With eight focus sessions each. */
  days: number;
  overdue?: number;
  /** Notes of nearly 100,000 characters, in several scripts. */
  longNotes?: number;
}

const heavy = {
  projects: 500,
  todos: 20_000,
  largest: 2000,
  notes: 5000,
  days: 5 * 365,
};

export const DATA_SETS = {
  small: { projects: 5, todos: 100, largest: 40, notes: 20, days: 30 },
  usual: { projects: 50, todos: 2000, largest: 200, notes: 500, days: 365 },
  heavy,
  awkward: { ...heavy, overdue: 1000, longNotes: 20 },
} satisfies Record<string, DataSet>;

export type DataSetName = keyof typeof DATA_SETS;

export const LARGEST_PROJECT = 'Backlog';
export const DUE_TODAY = 10;
export const SESSIONS_A_DAY = 8;
