import type * as z from 'zod';
import type { KeyValueStore } from '../ports/KeyValueStore';

/** Null when the value is missing or damaged. A store that can't be read still rejects. */
export async function readStored<T>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | null> {
  const text = await storage.getItem(key);
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export const writeStored = (
  storage: KeyValueStore,
  key: string,
  value: unknown,
): Promise<void> => storage.setItem(key, JSON.stringify(value));
