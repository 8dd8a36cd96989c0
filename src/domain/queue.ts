export type Queue = <T>(job: () => PromiseLike<T>) => Promise<T>;

/** Runs jobs one at a time, in order. A job that awaits a later job deadlocks. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return job => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** As a queue, except that shared jobs in a row run together. */
export function createSharedQueue(): Record<'shared' | 'alone', Queue> {
  const ignore = (): void => undefined;
  let lastAlone = Promise.resolve();
  let everything = lastAlone;
  return {
    shared(job) {
      const result = lastAlone.then(job);
      everything = Promise.allSettled([everything, result]).then(ignore);
      return result;
    },
    alone(job) {
      const result = everything.then(job);
      everything = lastAlone = result.then(ignore, ignore);
      return result;
    },
  };
}

/** Runs the job once for all the calls made before it starts, and never twice at a time. */
export function coalesced(
  job: () => Promise<void>,
  enqueue: Queue = createQueue(),
): () => Promise<void> {
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= enqueue(() => {
      waiting = null;
      return job();
    }));
}

/** As `coalesced`, for a job whose failure is only logged, since the next call does it again. */
export const bestEffort = (
  job: () => Promise<void>,
  failure: string,
): (() => Promise<void>) =>
  coalesced(() => job().catch(error => console.warn(failure, error)));
