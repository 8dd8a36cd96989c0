import {
  getLiveRecord,
  getRecords,
} from '../../db/repositories/recordRepository';
import { getVersions } from '../../db/repositories/versionRepository';
import type { Writer } from '../../db/Writer';
import { LIVE } from '../../domain/drafts';
import { UserError } from '../../types/errors';
import { planOrphanDeletion, planRestoreCascade } from '../trash/cascade';
import { getParent, type ParentReference } from '../trash/parents';

// A pull can delete a record while its text is being typed. These functions give
// the result that sync gives when the edit is saved just before that pull.

/** If the parent is deleted, deletes its live children with it, so that its restore includes them. */
export async function deleteChildrenIfOrphaned(
  writer: Writer,
  [parentKind, parentId]: ParentReference,
): Promise<void> {
  const version = (await getVersions(writer.db, parentKind, [parentId])).get(
    parentId,
  );
  if (!version) {
    throw new UserError(`This ${parentKind} has been deleted.`);
  }
  if (version.deletedAt !== null) {
    await writer.revise(planOrphanDeletion(parentKind, [parentId], writer.now));
  }
}

/** Sets the record's `title`. As the later write, it also undoes a deletion. */
export async function saveTitle<K extends 'todo' | 'step'>(
  writer: Writer,
  kind: K,
  id: string,
  title: string,
): Promise<void> {
  const [record] = await getRecords(writer.db, kind, [id]);
  if (!record) {
    throw new UserError(`This ${kind} has been deleted.`);
  }
  await writer.save(kind, [{ ...record, title, ...LIVE }]);
  const parent = getParent(kind, record);
  if (!parent || record.deletedAt === null) {
    return;
  }
  await deleteChildrenIfOrphaned(writer, parent);
  if (await getLiveRecord(writer.db, kind, id)) {
    await writer.revise(planRestoreCascade(kind, [id]));
  }
}
