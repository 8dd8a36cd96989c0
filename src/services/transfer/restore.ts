import { groupBy, keyBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { pick } from 'es-toolkit/object';
import type { Db } from '../../db/database';
import {
  RECORD_KINDS,
  type RecordKind,
  type RecordOf,
} from '../../db/recordKinds';
import { getRecords } from '../../db/repositories/recordRepository';
import { getVersions } from '../../db/repositories/versionRepository';
import type { Writer } from '../../db/Writer';
import { LIVE } from '../../domain/drafts';
import { isNewer, isSameVersion } from '../../domain/versions';
import type { Version } from '../../types/records';
import type { Services } from '../createServices';
import { planRestoreCascade } from '../trash/cascade';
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
import { revive, reviveContents } from './revive';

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

type Owned = Version &
  Partial<
    Record<'projectId' | 'deletedProjectId' | 'deletedWith', string | null>
  >;

/** A row in Recently Deleted has the edits made since the backup, unless the app itself discarded it. */
function laterOf<T extends Owned>(backedUp: T, deleted?: T): T {
  return !deleted ||
    deleted.deletedWith === deleted.id ||
    isNewer(backedUp, deleted)
    ? backedUp
    : // Only the backup's project is sure to be there.
      {
        ...deleted,
        ...LIVE,
        ...pick(backedUp, ['projectId', 'deletedProjectId']),
      };
}

async function reviveLatest<K extends RecordKind>(
  writer: Writer,
  kind: K,
  backedUp: RecordOf<K>[],
): Promise<void> {
  const rows = keyBy(
    await getRecords(writer.db, kind, idsOf(backedUp)),
    row => row.id as string,
  );
  const contests = backedUp.map(loser => ({
    loser,
    winner: laterOf(loser, rows[loser.id]),
  }));
  await writer.keepLosers(kind, contests);
  await revive(
    writer,
    kind,
    contests.map(({ winner }) => winner),
  );
}

/** Returns the ids of those that were deleted here. */
async function restoreBatch<K extends RecordKind>(
  writer: Writer,
  kind: K,
  batch: RecordOf<K>[],
): Promise<string[]> {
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
  if (deletedHere.length > 0) {
    await reviveLatest(writer, kind, deletedHere);
  }
  if (kind === 'session') {
    // Their project may be deleted in the backup and live here.
    await writer.revise(planRestoreCascade('session', idsOf(batch)));
  }
  return idsOf(deletedHere);
}

/** Merges a backup in. Its records keep their own stamps, so that they never beat a newer edit. */
export async function restoreBackup(
  { records, settings }: Services,
  backup: Backup,
  progress: Progress = unwatched,
): Promise<void> {
  await records.write(async writer => {
    const revived: [RecordKind, string[]][] = [];
    await forEachBatch(backup, progress, async (kind, batch) => {
      revived.push([kind, await restoreBatch(writer, kind, batch)]);
    });
    // Last, or the fresh stamps of the contents would hide newer versions in the backup.
    for (const [kind, ids] of revived) {
      await reviveContents(writer, kind, ids);
    }
  });
  for (const setting of backup.settings) {
    await settings.merge(setting, 'local');
  }
}
