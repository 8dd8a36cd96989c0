import { debounce } from 'es-toolkit/function';
import { useEffect, useMemo } from 'react';
import { useOnBackground, useOnForeground } from '../useAppState';
import { useServices } from '../useStore';

/** Sync shares the database with the screens, so they get to read and draw first. */
const SCREENS_FIRST_MS = 500;

export function useSync(): void {
  const { sync } = useServices();
  const syncShortly = useMemo(
    () => debounce(() => sync.syncNow(), SCREENS_FIRST_MS),
    [sync],
  );

  useEffect(() => sync.start(), [sync]);
  useEffect(() => syncShortly.cancel, [syncShortly]);
  useOnForeground(syncShortly);
  // Open editors save as the app leaves, and iOS allows a few seconds to send that.
  useOnBackground(syncShortly);
}
