import type { SourceTask } from './shape';

/**
 * Sorts tasks into top ones and those below them, without recursion, so that
 * depth costs nothing. Abandoned tasks are passed over, and a circle of parents
 * is opened at one of its tasks.
 */
export class TaskTree {
  private readonly children = new Map<SourceTask, SourceTask[]>();
  private readonly descendants = new Map<SourceTask, SourceTask[]>();
  private readonly placed = new Set<SourceTask>();

  constructor(tasks: SourceTask[]) {
    for (const task of tasks) {
      if (task.parent) {
        const siblings = this.children.get(task.parent) ?? [];
        siblings.push(task);
        this.children.set(task.parent, siblings);
      }
    }
    for (const task of tasks) {
      if (!this.placed.has(task)) {
        this.placeFrom(highestAbove(task));
      }
    }
  }

  isTop(task: SourceTask): boolean {
    return this.descendants.has(task);
  }

  /** Everything under a top task, each parent just before its children. */
  below(task: SourceTask): SourceTask[] {
    return this.descendants.get(task) ?? [];
  }

  private placeFrom(root: SourceTask): void {
    const waiting: [SourceTask, SourceTask[] | null][] = [[root, null]];
    for (let next = waiting.pop(); next; next = waiting.pop()) {
      const [task, inherited] = next;
      if (this.placed.has(task)) {
        continue;
      }
      this.placed.add(task);
      let list = inherited;
      if (task.state !== 'abandoned') {
        if (list) {
          list.push(task);
        } else {
          list = [];
          this.descendants.set(task, list);
        }
      }
      for (const child of this.children.get(task)?.reverse() ?? []) {
        waiting.push([child, list]);
      }
    }
  }
}

function highestAbove(start: SourceTask): SourceTask {
  const passed = new Set<SourceTask>();
  let task = start;
  while (task.parent && !passed.has(task)) {
    passed.add(task);
    task = task.parent;
  }
  return task;
}
