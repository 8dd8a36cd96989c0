import type { RecordStore } from '../../db/recordStore';
import {
  listRuns,
  totalsByDay,
  totalsByProject,
} from '../../db/repositories/sessionRepository';
import { addDays } from '../../domain/days';
import { weekOf } from '../../domain/periods';
import { everyDay, streaksOf, sumTotals } from '../../domain/statistics';
import type { Day } from '../../types/fields';
import type { Settings } from '../../types/settings';
import type { FocusBreakdown, FocusSummary, Streaks } from '../../types/views';

export class StatisticsService {
  constructor(private readonly records: RecordStore) {}

  async summary(
    today: Day,
    weekStart: Settings['weekStart'],
  ): Promise<FocusSummary> {
    const { from, to } = weekOf(today, weekStart);
    const days = await this.records.read(db => totalsByDay(db, from, to));
    return {
      today: sumTotals(days.filter(total => total.day === today)),
      week: sumTotals(days),
    };
  }

  /** The last `dayCount` days, today included. */
  breakdown(today: Day, dayCount: number): Promise<FocusBreakdown> {
    const first = addDays(today, 1 - dayCount);
    return this.records.read(async db => ({
      days: everyDay(await totalsByDay(db, first, today), first, dayCount),
      projects: await totalsByProject(db, first, today),
    }));
  }

  async streaks(today: Day): Promise<Streaks> {
    return streaksOf(await this.records.read(db => listRuns(db, today)), today);
  }
}
