import { utcDay, wallTime } from '../domain/days';
import { Watched } from '../domain/emitter';
import type { Clock } from '../ports/Clock';
import type { Day } from '../types/fields';

export interface LocalHour {
  today: Day;
  hour: number;
}

function localHour(clock: Clock): LocalHour {
  const now = clock.now();
  const wall = wallTime(now, clock.utcOffsetMin(now));
  return { today: utcDay(wall), hour: new Date(wall).getUTCHours() };
}

/** One "today" for every screen, so that they all roll over together. */
export class CalendarService {
  readonly state: Watched<LocalHour>;

  constructor(private readonly clock: Clock) {
    this.state = new Watched(localHour(clock));
  }

  catchUp(): void {
    const shown = this.state.get();
    const actual = localHour(this.clock);
    if (actual.today !== shown.today || actual.hour !== shown.hour) {
      this.state.set(actual);
    }
  }
}
