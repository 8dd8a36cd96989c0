import { useCallback, useSyncExternalStore } from 'react';
import { phaseLengthSec, secondsLeft } from '../domain/timer';
import { useAppSelector, useServices } from './useStore';

/**
 * Follows the seconds left while `isShown`, and redraws its component only when
 * the text or number that `derive` makes of them changes.
 */
export function useCountdown<T extends string | number>(
  isShown: boolean,
  derive: (leftSec: number, plannedSec: number) => T,
): T {
  const {
    timer,
    ports: { clock },
  } = useServices();
  const subscribe = useCallback(
    (listener: () => void) =>
      isShown ? timer.onSecond(listener) : () => undefined,
    [isShown, timer],
  );
  const state = useAppSelector(root => root.timer);
  const offeredSec = useAppSelector(root =>
    phaseLengthSec(state.phase, root.settings),
  );
  return useSyncExternalStore(subscribe, () =>
    state.status === 'idle'
      ? derive(offeredSec, offeredSec)
      : derive(secondsLeft(state, clock.now()), state.plannedSec),
  );
}
