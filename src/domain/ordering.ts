/** The room left between neighbours, so that a move writes one row. */
export const SORT_GAP = 2 ** 24;

export interface Placed {
  id: string;
  sortIndex: number;
}

function indexBetween(before?: Placed, after?: Placed): number | null {
  if (!before) {
    return (after?.sortIndex ?? 0) - SORT_GAP;
  }
  if (!after) {
    return before.sortIndex + SORT_GAP;
  }
  const middle = Math.floor((before.sortIndex + after.sortIndex) / 2);
  return middle > before.sortIndex ? middle : null;
}

/**
 * The places to write so that `id` follows `afterId`, or leads when that is
 * null. `siblings` is the list in its present order.
 */
export function placeAfter(
  siblings: Placed[],
  id: string,
  afterId: string | null,
): Placed[] {
  const others = siblings.filter(sibling => sibling.id !== id);
  const at = others.findIndex(sibling => sibling.id === afterId) + 1;
  const sortIndex = indexBetween(others[at - 1], others[at]);
  if (sortIndex !== null) {
    return [{ id, sortIndex }];
  }
  return [...others.slice(0, at), { id }, ...others.slice(at)].map(
    (item, index) => ({
      id: item.id,
      sortIndex: index * SORT_GAP,
    }),
  );
}

/** The id of what will come just before the item that moves from one index to another. */
export const idBefore = (
  items: readonly { id: string }[],
  from: number,
  to: number,
): string | null =>
  items
    .filter((_, index) => index !== from)
    .slice(0, to)
    .at(-1)?.id ?? null;
