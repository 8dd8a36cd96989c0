import { pickBy } from 'es-toolkit/object';

/** What a form changed. Saving only that leaves alone what another device changed while it was open. */
export const changedFields = <T extends object>(
  before: NoInfer<T>,
  after: T,
): Partial<T> =>
  pickBy(after, (value, key) => value !== before[key as keyof T]);
