/** Lengths are in characters (Unicode code points). */
export const LIMITS = {
  projectName: 60,
  templateName: 60,
  todoTitle: 200,
  noteTitle: 120,
  noteBody: 100_000,
  resourceTitle: 120,
  resourceValue: 2_000,
  sessionNote: 500,
  repeatInterval: 999,
  templateBytes: 700_000,
  fileMegabytes: 100,
  fileRecords: 500_000,
} as const;

export const formatLimit = (limit: number): string =>
  limit.toLocaleString('en');
