import { useEffect, useState, type ReactElement } from 'react';
import { layout } from '../components/layout';
import { LiveText } from '../components/LiveText';
import { PHASE_NAMES } from '../constants/timer';
import { showToast } from '../hooks/toast';
import { useLatest } from '../hooks/useLatest';
import { useServices } from '../hooks/useStore';
import { useTimerControls } from '../hooks/useTimer';
import type { TimerState } from '../types/timer';

function describe(timer: TimerState): string {
  if (timer.status === 'idle') {
    return timer.finished ? `${PHASE_NAMES[timer.finished]} has ended` : '';
  }
  return `${PHASE_NAMES[timer.phase]} is ${timer.status === 'running' ? 'under way' : 'on hold'}`;
}

/** Tells a screen reader of each start, pause and end, and offers the next phase away from the Timer. */
export function TimerAnnouncer({
  isOnTimer,
}: {
  isOnTimer: boolean;
}): ReactElement {
  const send = useTimerControls();
  const { timer } = useServices();
  const [message, setMessage] = useState('');
  const announce = useLatest((state: TimerState) => {
    const news = describe(state);
    if (
      news !== message &&
      state.status === 'idle' &&
      state.finished &&
      !isOnTimer
    ) {
      showToast(`${PHASE_NAMES[state.phase]} is next`, {
        label: 'Start',
        onPress: () => send({ type: 'start' }),
      });
    }
    setMessage(news);
  });
  useEffect(() => timer.state.subscribe(announce), [announce, timer]);
  return <LiveText style={layout.unseen}>{message}</LiveText>;
}
