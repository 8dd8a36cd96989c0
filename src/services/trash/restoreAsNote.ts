import { and, eq } from 'drizzle-orm';
import { compact, sortBy } from 'es-toolkit/array';
import type { Writer } from '../../db/Writer';
import { recordKinds, type RecordOf } from '../../db/recordKinds';
import { findRecords } from '../../db/repositories/recordRepository';
import { steps } from '../../db/schema/records';
import { draftNote } from '../../domain/drafts';
import { derivedId } from '../../domain/ids';
import { splitNote } from '../../domain/notes';
import type { DeletableKind } from '../../types/views';
import { discardFormerContents } from './cascade';

async function getNoteBody<K extends DeletableKind>(
  { db }: Writer,
  kind: K,
  record: RecordOf<K>,
): Promise<string> {
  const text = recordKinds[kind].searchText?.(record);
  const childSteps = await findRecords(
    db,
    'step',
    and(eq(steps.todoId, record.id), eq(steps.deletedWith, record.id)),
  );
  const stepLines = sortBy(childSteps, ['sortIndex']).map(
    step => `- ${step.title}`,
  );
  return compact([text?.title, text?.body, ...stepLines]).join('\n');
}

/** Copies the text of a deleted `record` that has no parent to return to into a quick note. */
export async function restoreAsNote<K extends DeletableKind>(
  writer: Writer,
  kind: K,
  record: RecordOf<K>,
): Promise<void> {
  const body = await getNoteBody(writer, kind, record);
  // With derived ids, two devices that restore the same text make one note.
  const drafts = splitNote({ title: '', body }).map((part, index) =>
    draftNote({
      ...part,
      id: derivedId('restored', record.id, body, index),
      projectId: null,
      editedAt: writer.now,
    }),
  );
  await writer.saveDerived('note', drafts);
  await discardFormerContents(writer, record.id);
  // With `deletedWith` set to its own id, it leaves Recently Deleted.
  await writer.save(kind, [{ ...record, deletedWith: record.id }]);
}
