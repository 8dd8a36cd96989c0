import { useEffect } from 'react';
import { useServices } from '../useStore';

/** Marks the end of a phase with a haptic, and keeps the timer's project and todo current. */
export function useTimerUpkeep(): void {
  const { timer, records, ports } = useServices();

  useEffect(() => {
    // A stale target is harmless, and the next change tries again.
    const dropStaleTarget = (): Promise<void> =>
      timer.dropStaleTarget().catch(() => undefined);
    let { status } = timer.state.get();
    const subscriptions = [
      records.onChange(
        ({ kinds }) =>
          (kinds.has('project') || kinds.has('todo')) && dropStaleTarget(),
      ),
      timer.state.subscribe(state => {
        if (state.status === 'idle' && status !== 'idle') {
          dropStaleTarget();
          if (state.finished) {
            ports.haptics.play('success');
          }
        }
        status = state.status;
      }),
    ];
    dropStaleTarget();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [ports, records, timer]);
}
