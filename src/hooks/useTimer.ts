import { useEffect, useReducer } from 'react';
import { phaseLengthSec, secondsLeft } from '../domain/timer';
import type { FocusTarget, TimerAction } from '../types/timer';
import { useAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useAppSelector, useServices } from './useStore';

export const TIMER_FAILURE = 'Couldn’t save the timer. Furrow will try again.';

export function useTimerControls(): (action: TimerAction) => void {
  const run = useAction();
  return action =>
    run(({ timer, ports }) => {
      ports.haptics.play('tap');
      return timer.send(action);
    }, TIMER_FAILURE);
}

/** Starts focusing on a project or todo, and shows the timer. */
export function useFocusOn(): (target: FocusTarget) => void {
  const send = useTimerControls();
  const { openTab } = useAppNavigation();
  return target => {
    send({ type: 'focusOn', target });
    openTab('Timer');
  };
}

/** Redraws its component each second while the timer runs and `isShown`. */
export function useCountdown(isShown: boolean): {
  leftSec: number;
  plannedSec: number;
} {
  const { clock } = useServices().ports;
  const run = useAction();
  const timer = useAppSelector(state => state.timer);
  const offeredSec = useAppSelector(state =>
    phaseLengthSec(timer.phase, state.settings),
  );
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const endsAt = isShown && timer.status === 'running' ? timer.endsAt : null;

  useEffect(() => {
    if (endsAt === null) {
      return;
    }
    let timeout: ReturnType<typeof setTimeout>;
    const waitForNextSecond = (): void => {
      timeout = setTimeout(
        () => {
          if (clock.now() >= endsAt) {
            run(
              services => services.timer.send({ type: 'settle' }),
              TIMER_FAILURE,
            );
          }
          redraw();
          waitForNextSecond();
        },
        Math.max(0, endsAt - clock.now()) % 1000 || 1000,
      );
    };
    waitForNextSecond();
    const unsubscribe = clock.onJump(() => redraw());
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, endsAt, run]);

  return timer.status === 'idle'
    ? { leftSec: offeredSec, plannedSec: offeredSec }
    : {
        leftSec: secondsLeft(timer, clock.now()),
        plannedSec: timer.plannedSec,
      };
}
