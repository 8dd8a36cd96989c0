import type { FocusTarget, TimerAction } from '../types/timer';
import { useAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';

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
