import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { RecordOf } from '../../db/recordKinds';
import { firstProjectIndex } from '../../db/repositories/projectRepository';
import { getRecords } from '../../db/repositories/recordRepository';
import { idsInUse } from '../../db/repositories/transferRepository';
import { getVersions } from '../../db/repositories/versionRepository';
import type { DraftOf, Writer } from '../../db/Writer';
import { recordCount, type Imported } from '../../domain/import/shape';
import { isSameVersion } from '../../domain/versions';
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
import { cascadeOf, revive } from './revive';

/** Deleted as of then, an undone import stays out of Recently Deleted and goes at the next purge. */
const LONG_AGO = Date.UTC(2000, 0);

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

/** Returns how many of its records stay. */
async function undoBatch<K extends ImportedKind>(
  writer: Writer,
  { kind, stamps, fromTrash }: WrittenBatch<K>,
): Promise<number> {
  const current = await getRecords(writer.db, kind, [...stamps.keys()]);
  const live = current.filter(record => record.deletedAt === null);
  const untouched = new Map(
    live
      .filter(record => isSameVersion(record, stamps.get(record.id) as Stamp))
      .map(record => [record.id, record]),
  );

  const returning = fromTrash.filter(record => untouched.delete(record.id));
  if (returning.length > 0) {
    await writer.save(kind, returning);
    await cascadeOf(kind)?.remove?.(writer, idsOf(returning));
  }

  const inUse = await idsInUse(writer.db, kind, [...untouched.keys()]);
  const leaving = [...untouched.values()].filter(({ id }) => !inUse.has(id));
  await writer.save(
    kind,
    leaving.map(record => ({ ...record, deletedAt: LONG_AGO })),
  );
  return live.length - returning.length - leaving.length;
}

/**
 * Takes back what an import added. Whatever has been changed or added to since
 * stays, in its todo and project. Tells whether anything did.
 */
export const undoImport = (
  { records }: Services,
  receipt: Receipt,
  progress: Progress = unwatched,
): Promise<{ keptChanges: boolean }> =>
  records.write(async writer => {
    const advance = progressThrough(
      sumBy(receipt, batch => batch.stamps.size),
      progress,
    );
    let kept = 0;
    for (const batch of [...receipt].reverse()) {
      kept += await undoBatch(writer, batch);
      advance(batch.stamps.size);
    }
    return { keptChanges: kept > 0 };
  });
