import type { Page } from '../types/views';

/** Reads one row past the limit to learn whether there are more. */
export async function readPage<T>(
  limit: number,
  read: (count: number) => PromiseLike<T[]>,
): Promise<Page<T>> {
  const rows = await read(limit + 1);
  return { items: rows.slice(0, limit), hasMore: rows.length > limit };
}
