import {
  listSiblings,
  type MovableKind,
} from '../db/repositories/orderRepository';
import type { Writer } from '../db/Writer';
import { placeAfter } from '../domain/ordering';

/** Puts the record after `afterId` in its list, or first when that is null. */
export async function reorder(
  writer: Writer,
  kind: MovableKind,
  id: string,
  afterId: string | null,
): Promise<void> {
  await writer.place(
    placeAfter(await listSiblings(writer.db, kind, id, afterId), id, afterId),
  );
}
