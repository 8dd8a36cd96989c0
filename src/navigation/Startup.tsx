import { useClockWatch } from '../hooks/startup/useClockWatch';
import { useEntitlementCheck } from '../hooks/startup/useEntitlementCheck';
import { useLiveActivity } from '../hooks/startup/useLiveActivity';
import { useSync } from '../hooks/startup/useSync';
import { useTimerUpkeep } from '../hooks/startup/useTimerUpkeep';
import { useWidgets } from '../hooks/startup/useWidgets';

/** Runs what lasts as long as the app does, apart from the screens so that it redraws none of them. */
export function Startup(): null {
  useClockWatch();
  useTimerUpkeep();
  useEntitlementCheck();
  useSync();
  useWidgets();
  useLiveActivity();
  return null;
}
