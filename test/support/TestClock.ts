import { Emitter } from '../../src/domain/emitter';
import type { Clock } from '../../src/ports/Clock';

const formats = new Map<string, Intl.DateTimeFormat>();

/** Stands still until it is moved. */
export class TestClock implements Clock {
  private readonly jumps = new Emitter();
  readonly onJump = this.jumps.subscribe;
  private time: number;

  constructor(
    time = '2027-01-07T09:00Z',
    public zone = 'UTC',
  ) {
    this.time = Date.parse(time);
  }

  now() {
    return this.time;
  }

  utcOffsetMin(at: number) {
    if (!formats.has(this.zone)) {
      formats.set(
        this.zone,
        new Intl.DateTimeFormat('en', {
          timeZone: this.zone,
          timeZoneName: 'longOffset',
        }),
      );
    }
    const [, sign = '+', hours = 0, minutes = 0] =
      /GMT([+-])(\d\d):(\d\d)/.exec(formats.get(this.zone).format(at)) ?? [];
    return Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes));
  }

  set(time: string) {
    this.time = Date.parse(time);
    this.jumps.emit();
  }

  advance({ days = 0, minutes = 0, seconds = 0 }) {
    this.time += Math.round(((days * 24 * 60 + minutes) * 60 + seconds) * 1000);
  }
}
