import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import type { Watched } from '../../src/domain/emitter';

export const useWatched = <T,>(value: Watched<T>): T =>
  useSyncExternalStore(value.subscribe, value.get);

export function Group({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

interface ChoiceProps<T extends string> {
  of: Watched<T>;
  labels: Record<T, string>;
}

/** A button for each value of a switch. */
export function Choice<T extends string>({
  of,
  labels,
}: ChoiceProps<T>): ReactElement {
  const current = useWatched(of);
  return (
    <>
      {(Object.keys(labels) as T[]).map(value => (
        <button
          key={value}
          aria-pressed={value === current}
          onClick={() => of.set(value)}
        >
          {labels[value]}
        </button>
      ))}
    </>
  );
}

/** Puts an element in the browser's top layer, outside the device's frame. */
export const aboveTheApp = {
  popover: 'manual',
  ref: (element: HTMLElement | null): void => element?.showPopover(),
} as const;
