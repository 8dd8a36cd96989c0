import * as z from 'zod';

/** A failure whose message is written for the person using the app. */
export class UserError extends Error {}

export function describeError(
  error: unknown,
  fallback = 'Couldn’t save that. Please try again.',
): string {
  if (error instanceof z.ZodError) {
    return error.issues[0]?.message ?? fallback;
  }
  return error instanceof UserError ? error.message : fallback;
}
