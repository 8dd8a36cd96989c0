import { useState } from 'react';
import type { Services } from '../services/createServices';
import { useAction } from './useAction';

interface Tap {
  done: boolean;
  isWritten: boolean;
}

/** A checkbox's state, which answers a tap at once and goes back if the write fails. */
export function useTick(
  storedDone: boolean,
  write: (services: Services, done: boolean) => Promise<void>,
): [done: boolean, toggle: () => Promise<void>] {
  const run = useAction();
  const [tap, setTap] = useState<Tap | null>(null);
  if (tap?.isWritten && tap.done === storedDone) {
    setTap(null);
  }

  const shown = tap?.done ?? storedDone;
  const toggle = async (): Promise<void> => {
    const thisTap = { done: !shown, isWritten: false };
    setTap(thisTap);
    const worked = await run(services => {
      services.ports.haptics.play(thisTap.done ? 'success' : 'tap');
      return write(services, thisTap.done);
    });
    const settled = worked ? { ...thisTap, isWritten: true } : null;
    setTap(latest => (latest === thisTap ? settled : latest));
  };
  return [shown, toggle];
}
