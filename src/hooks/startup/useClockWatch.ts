import { useCallback, useEffect } from 'react';
import { MINUTE_MS } from '../../domain/days';
import { useAction } from '../useAction';
import { useOnForeground } from '../useAppState';
import { useAppSelector, useServices } from '../useStore';
import { TIMER_FAILURE } from '../useTimer';

/** Ends phases on time and rolls the day over, also after a suspension or a changed clock. */
export function useClockWatch(): void {
  const { timer, calendar, ports } = useServices();
  const { clock } = ports;
  const run = useAction();
  const endsAt = useAppSelector(state =>
    state.timer.status === 'running' ? state.timer.endsAt : null,
  );

  const catchUp = useCallback(() => {
    calendar.catchUp();
    run(() => timer.catchUp(), TIMER_FAILURE);
  }, [calendar, run, timer]);
  useOnForeground(catchUp);
  useEffect(() => clock.onJump(catchUp), [catchUp, clock]);

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const wait = (): void => {
      const now = clock.now();
      // Short waits, because a long one drifts from the clock while the device sleeps.
      const delay = Math.min(
        MINUTE_MS - (now % MINUTE_MS),
        (endsAt ?? Infinity) - now,
      );
      timeout = setTimeout(
        () => {
          calendar.catchUp();
          run(() => timer.send({ type: 'settle' }), TIMER_FAILURE);
          wait();
        },
        delay > 0 ? delay : 1000,
      );
    };
    wait();
    return () => clearTimeout(timeout);
  }, [calendar, clock, endsAt, run, timer]);
}
