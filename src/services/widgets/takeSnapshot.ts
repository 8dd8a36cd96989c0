import { totalsByDay } from '../../db/repositories/sessionRepository';
import { addDays, dayAt, startOfWeek } from '../../domain/days';
import { percentDone } from '../../domain/progress';
import { widgetNote } from '../../domain/widgetNote';
import { widgetTimeline } from '../../domain/widgetTimeline';
import type { WidgetSnapshot } from '../../types/widgets';
import type { Services } from '../createServices';

const TOP_PROJECTS = 3;

export async function takeSnapshot(
  services: Services,
): Promise<WidgetSnapshot> {
  const { clock } = services.ports;
  const now = clock.now();
  const settings = services.settings.state.get();
  const firstDay = startOfWeek(dayAt(now, clock), settings.weekStart);

  // One after another, so that a screen never waits behind more than one of them.
  const projects = await services.projects.recent(TOP_PROJECTS);
  const [note] = (await services.notes.list(null, 1)).items;
  const totals = await services.records.read(db =>
    totalsByDay(db, firstDay, addDays(firstDay, 7)),
  );

  // Read after the totals: a session that is still running can't be among them.
  const timer = services.timer.state.get();
  const entries = widgetTimeline({ now, zone: clock, settings, totals, timer });
  return {
    todayFocusMin: entries[0].todayFocusMin,
    weekFocusMin: entries[0].weekFocusMin,
    weeklyGoalMin: settings.weeklyGoalMin,
    topProjects: projects.map(({ id, name, ...counts }) => ({
      id,
      name,
      percent: percentDone(counts),
    })),
    quickNote: note ? widgetNote(note) : '',
    generatedAt: now,
    premium: services.premium.state.get().premium,
    entries,
  };
}
