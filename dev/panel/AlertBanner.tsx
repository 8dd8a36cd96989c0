import type { ReactElement } from 'react';
import { shownAlert } from '../standIns/notifier';
import { aboveTheApp, useWatched } from './controls';

/** Stands in for the system's notification banner. */
export function AlertBanner(): ReactElement | null {
  const text = useWatched(shownAlert);
  return text === null ? null : (
    <div
      {...aboveTheApp}
      className="alert"
      role="status"
      aria-label="Notification"
    >
      {text}
    </div>
  );
}
