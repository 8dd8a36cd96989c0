import { useEffect, useState, type ReactElement } from 'react';
import { layout } from '../components/layout';
import { LiveText } from '../components/LiveText';
import { PHASE_NAMES } from '../constants/timer';
import { useServices } from '../hooks/useStore';
import type { TimerState } from '../types/timer';

function describe(timer: TimerState): string {
  if (timer.status === 'idle') {
    return timer.finished ? `${PHASE_NAMES[timer.finished]} has ended` : '';
  }
  return `${PHASE_NAMES[timer.phase]} is ${timer.status === 'running' ? 'under way' : 'on hold'}`;
}

/** Tells a screen reader of each start, pause and end, whichever screen is showing. */
export function TimerAnnouncer(): ReactElement {
  const { timer } = useServices();
  const [message, setMessage] = useState('');
  useEffect(
    () => timer.state.subscribe(state => setMessage(describe(state))),
    [timer],
  );
  return <LiveText style={layout.unseen}>{message}</LiveText>;
}
