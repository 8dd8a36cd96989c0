import type { Subscribe } from '../src/types/subscription';
import type { Signal } from './messages';
import NativeFurrowSystem from './specs/NativeFurrowSystem';

export const onSignal =
  (signal: Signal): Subscribe =>
  listener => {
    const subscription = NativeFurrowSystem.onSignal(name => {
      if (name === signal) {
        listener();
      }
    });
    return () => subscription.remove();
  };
