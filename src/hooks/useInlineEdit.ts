import { useEffect, useRef, useState } from 'react';
import type * as z from 'zod';
import type { Services } from '../services/createServices';
import { describeError } from '../types/errors';
import { showErrorToast } from './toast';
import { useOnBackground } from './useAppState';
import { useLatest } from './useLatest';
import { useServices } from './useStore';

export interface InlineEdit {
  text: string;
  setText(text: string): void;
  /** Drops the typing, and shows the stored value again. */
  reset(): void;
  isInvalid: boolean;
  error: string | undefined;
  /** Saves what was typed, and tells whether the field is now in order. */
  commit(): Promise<boolean>;
}

/** Text that failed validation, by `cacheKey`. It outlives a screen that is closed without asking. */
const invalidTextCache = new Map<string, string>();

/**
 * A stored value edited in place. It follows the store until the user types,
 * and is saved on `commit`, on leaving the screen and on leaving the app.
 * With a `cacheKey`, invalid text is in the field again when it next mounts.
 */
export function useInlineEdit<T extends string | number>(
  stored: T,
  schema: z.ZodType<T>,
  save: (services: Services, value: T) => Promise<unknown>,
  cacheKey?: string,
): InlineEdit {
  const services = useServices();
  const [typed, setTyped] = useState<{ text: string; isSaved: boolean } | null>(
    () => {
      const cachedText = cacheKey && invalidTextCache.get(cacheKey);
      return cachedText ? { text: cachedText, isSaved: false } : null;
    },
  );
  const [error, setError] = useState(() =>
    typed ? describeError(schema.safeParse(typed.text).error) : undefined,
  );
  const isMounted = useRef(true);
  // After a save, `stored` may lag behind it.
  const hasSaved = useRef(false);
  const parsed = typed && schema.safeParse(typed.text);
  if (typed?.isSaved && parsed?.data === stored) {
    setTyped(null);
  }

  const commit: () => Promise<boolean> = useLatest(async () => {
    if (!typed || typed.isSaved) {
      return true;
    }
    try {
      const value = schema.parse(typed.text);
      if (value !== stored || hasSaved.current) {
        await save(services, value);
        hasSaved.current = true;
      }
      setTyped(latest =>
        latest === typed ? { ...typed, isSaved: true } : latest,
      );
      setError(undefined);
      return true;
    } catch (failure) {
      setError(describeError(failure));
      if (!isMounted.current && parsed?.success) {
        showErrorToast(describeError(failure), {
          label: 'Try again',
          onPress: commit,
        });
      }
      return false;
    }
  });

  useOnBackground(commit);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      commit();
    };
  }, [commit]);

  const replace = (next: typeof typed): void => {
    setTyped(next);
    setError(undefined);
    if (cacheKey === undefined) {
      return;
    }
    if (next && !schema.safeParse(next.text).success) {
      invalidTextCache.set(cacheKey, next.text);
    } else {
      invalidTextCache.delete(cacheKey);
    }
  };
  return {
    text: typed?.text ?? String(stored),
    setText: text => replace({ text, isSaved: false }),
    reset: () => replace(null),
    isInvalid: parsed?.success === false,
    error,
    commit,
  };
}
