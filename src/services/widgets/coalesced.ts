import { createQueue } from '../../domain/queue';

/**
 * Runs the job once for all the calls made before it starts, and never twice at
 * a time. A failure is only logged, since the next call does the job again.
 */
export function coalesced(
  job: () => Promise<void>,
  failure: string,
): () => Promise<void> {
  const enqueue = createQueue();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = null;
      return job().catch(error => console.warn(failure, error));
    }));
}
