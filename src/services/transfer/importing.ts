import { partition } from 'es-toolkit/array';
import type { RecordOf } from '../../db/recordKinds';
import { firstProjectIndex } from '../../db/repositories/projectRepository';
import { getVersions } from '../../db/repositories/versionRepository';
import type { DraftOf, Writer } from '../../db/Writer';
import { recordCount, type Imported } from '../../domain/import/shape';
import type { Stamp } from '../../types/records';
import type { Services } from '../createServices';
import {
  idsOf,
  inBatches,
  progressThrough,
  tally,
  unwatched,
  type Preview,
  type Progress,
} from './batches';
import {
  importDrafts,
  IMPORTED_KINDS,
  type ImportedKind,
} from './importDrafts';
import { revive, reviveContents } from './revive';

/** Deleted as of then, what an undone import added stays out of Recently Deleted and goes at the next purge. */
export const LONG_AGO = Date.UTC(2000, 0);

interface WrittenBatch<K extends ImportedKind = ImportedKind> {
  kind: K;
  stamps: Map<string, Stamp>;
  /** What the import took out of Recently Deleted, as it lay there. */
  fromTrash: RecordOf<K>[];
}

/** What an import wrote, in order, so that it can be undone. */
export type Receipt = WrittenBatch[];

export async function previewImport(
  { records, ports }: Services,
  imported: Imported,
  progress: Progress = unwatched,
): Promise<Preview> {
  const drafts = importDrafts(imported, ports.clock, 0);
  const advance = progressThrough(recordCount(imported), progress);
  const preview: Preview = { added: {}, writes: 0, kept: 0, updated: 0 };
  for (const kind of IMPORTED_KINDS) {
    for (const batch of inBatches<{ id: string }>(drafts[kind]())) {
      const known = await records.read(db =>
        getVersions(db, kind, idsOf(batch)),
      );
      const added = batch.filter(({ id }) => known.get(id)?.deletedAt !== null);
      tally(preview.added, kind, added);
      preview.writes += added.length;
      preview.kept += batch.length - added.length;
      advance(batch.length);
    }
  }
  return preview;
}

async function importBatch<K extends ImportedKind>(
  writer: Writer,
  kind: K,
  batch: DraftOf<K>[],
): Promise<WrittenBatch<K>> {
  const known = await getVersions(writer.db, kind, idsOf(batch));
  const [deleted, missing] = partition(
    batch.filter(({ id }) => known.get(id)?.deletedAt !== null),
    ({ id }) => known.has(id),
  );
  const { written, replaced } = await revive(writer, kind, deleted);
  await reviveContents(writer, kind, idsOf(deleted));
  written.push(...(await writer.saveDerived(kind, missing)));
  return {
    kind,
    stamps: new Map(
      written.map(({ id, updatedAt, writerId }) => [
        id,
        { updatedAt, writerId },
      ]),
    ),
    fromTrash: replaced.filter(record => record.deletedAt !== LONG_AGO),
  };
}

/** Adds what is missing or deleted, all or nothing, and leaves what is here alone. */
export const importRecords = (
  { records, ports }: Services,
  imported: Imported,
  progress: Progress = unwatched,
): Promise<Receipt> =>
  records.write(async writer => {
    const drafts = importDrafts(
      imported,
      ports.clock,
      await firstProjectIndex(writer.db),
    );
    const advance = progressThrough(recordCount(imported), progress);
    const receipt: Receipt = [];
    for (const kind of IMPORTED_KINDS) {
      for (const batch of inBatches<DraftOf<ImportedKind>>(drafts[kind]())) {
        receipt.push(await importBatch(writer, kind, batch));
        advance(batch.length);
      }
    }
    return receipt;
  });
