import { groupBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { Db } from '../../db/database';
import {
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
} from '../../db/recordKinds';
import { getRecords } from '../../db/repositories/recordRepository';
import { getVersions } from '../../db/repositories/versionRepository';
import type { Writer } from '../../db/Writer';
import { isNewer, isSameVersion } from '../../domain/versions';
import type { Version } from '../../types/records';
import type { Services } from '../createServices';
import { relinkSessions } from '../trash/cascade';
import {
  idsOf,
  inBatches,
  progressThrough,
  tally,
  unwatched,
  type Preview,
  type Progress,
} from './batches';
import type { Backup } from './readBackup';
import { revive } from './revive';

/** How a backup's record stands to this device's version of it. */
type Standing = 'missing' | 'deletedHere' | 'newer' | 'older' | 'settled';

function standingOf(record: Version, here?: Version): Standing {
  if (!here) {
    return 'missing';
  }
  // A backup's own deletions only refill Recently Deleted: restoring never deletes.
  if (record.deletedAt !== null || isSameVersion(record, here)) {
    return 'settled';
  }
  if (here.deletedAt !== null) {
    return 'deletedHere';
  }
  return isNewer(record, here) ? 'newer' : 'older';
}

async function sortOut<T extends Version>(
  db: Db,
  kind: RecordKind,
  batch: T[],
): Promise<Record<Standing, T[]>> {
  const known = await getVersions(db, kind, idsOf(batch));
  const {
    missing = [],
    deletedHere = [],
    newer = [],
    older = [],
    settled = [],
  } = groupBy(batch, record => standingOf(record, known.get(record.id)));
  return { missing, deletedHere, newer, older, settled };
}

async function forEachBatch(
  backup: Backup,
  progress: Progress,
  work: <K extends RecordKind>(kind: K, batch: RecordOf<K>[]) => Promise<void>,
): Promise<void> {
  const advance = progressThrough(
    sumBy(RECORD_KINDS, kind => backup.records[kind].length),
    progress,
  );
  for (const kind of RECORD_KINDS) {
    for (const batch of inBatches<RecordOf<RecordKind>>(backup.records[kind])) {
      await work(kind, batch);
      advance(batch.length);
    }
  }
}

export async function previewRestore(
  { records, settings }: Services,
  backup: Backup,
  progress: Progress = unwatched,
): Promise<Preview> {
  const stored = settings.storedRecords();
  const newerSettings = backup.settings.filter(setting =>
    stored.every(here => here.id !== setting.id || isNewer(setting, here)),
  );
  const preview: Preview = {
    added: {},
    writes: newerSettings.length,
    kept: 0,
    updated: 0,
  };
  await forEachBatch(backup, progress, async (kind, batch) => {
    const { missing, deletedHere, newer, older, settled } = await records.read(
      db => sortOut(db, kind, batch),
    );
    const added = [...missing, ...deletedHere];
    tally(
      preview.added,
      kind,
      added.filter(record => record.deletedAt === null),
    );
    preview.writes += added.length + newer.length;
    preview.updated += newer.length;
    preview.kept += older.length + settled.length;
  });
  tally(preview.added, 'setting', newerSettings);
  return preview;
}

async function restoreBatch<K extends RecordKind>(
  writer: Writer,
  kind: K,
  batch: RecordOf<K>[],
): Promise<void> {
  const { missing, deletedHere, newer, older } = await sortOut(
    writer.db,
    kind,
    batch,
  );
  const rivals = new Map(
    [...newer, ...older].map(record => [record.id, record]),
  );
  if (rivals.size > 0) {
    const contested = await getRecords(writer.db, kind, [...rivals.keys()]);
    await writer.keepLosers(
      kind,
      contested.map(here => {
        const rival = rivals.get(here.id) as RecordOf<K>;
        return isNewer(rival, here)
          ? { winner: rival, loser: here }
          : { winner: here, loser: rival };
      }),
    );
  }
  await writer.put(kind, [...missing, ...newer], 'local');
  await revive(writer, kind, deletedHere);
  if (kind === 'session') {
    // Their project may be deleted in the backup and live here.
    await relinkSessions(writer, idsOf(batch));
  }
}

/** Merges a backup in. Its records keep their own stamps, so that they never beat a newer edit. */
export async function restoreBackup(
  { records, settings }: Services,
  backup: Backup,
  progress: Progress = unwatched,
): Promise<void> {
  await records.write(writer =>
    forEachBatch(backup, progress, (kind, batch) =>
      restoreBatch(writer, kind, batch),
    ),
  );
  for (const setting of backup.settings) {
    await settings.merge(setting, 'local');
  }
}
