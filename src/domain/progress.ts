export interface TodoCounts {
  openCount: number;
  doneCount: number;
}

/** Whole percent done, rounded down. Null for a project with no todos. */
export function percentDone({
  openCount,
  doneCount,
}: TodoCounts): number | null {
  const total = openCount + doneCount;
  // Multiplying first keeps 29 of 50 from becoming 57.99999.
  return total === 0 ? null : Math.floor((doneCount * 100) / total);
}

export function progressLabel(counts: TodoCounts): string {
  const percent = percentDone(counts);
  return percent === null ? 'No tasks' : `${percent}%`;
}
