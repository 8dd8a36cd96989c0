import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls a stable callback at launch and each time the app comes to the front. */
export function useOnForeground(callback: () => unknown): void {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && callback(),
    );
    return () => subscription.remove();
  }, [callback]);
}

/** Calls a stable callback as the app leaves the front, after which it may be killed. */
export function useOnBackground(callback: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state !== 'active' && callback(),
    );
    return () => subscription.remove();
  }, [callback]);
}
