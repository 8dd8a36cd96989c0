import { Emitter, Watched } from '../../domain/emitter';
import type { Clock } from '../../ports/Clock';
import type { Subscribe } from '../../types/subscription';
import type { TimerState } from '../../types/timer';

/** Fires as each second of a running phase goes by. It keeps one timeout, and only while someone listens. */
export function secondTicks(
  timer: Watched<TimerState>,
  clock: Clock,
  onZero: () => void,
): Subscribe {
  const ticks = new Emitter();
  let listenerCount = 0;
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function schedule(): void {
    clearTimeout(timeout);
    const state = timer.get();
    if (listenerCount > 0 && state.status === 'running') {
      const leftMs = state.endsAt - clock.now();
      timeout =
        leftMs > 0
          ? setTimeout(tick, leftMs % 1000 || 1000)
          : setTimeout(onZero);
    }
  }

  function tick(): void {
    ticks.emit();
    schedule();
  }

  timer.subscribe(schedule);
  clock.onJump(tick);

  return listener => {
    const unsubscribe = ticks.subscribe(listener);
    listenerCount += 1;
    schedule();
    return () => {
      unsubscribe();
      listenerCount -= 1;
    };
  };
}
