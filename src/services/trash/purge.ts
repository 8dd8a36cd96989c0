import { RETENTION_DAYS } from '../../constants/retention';
import { RECORD_KINDS, type RecordKind } from '../../db/recordKinds';
import type { RecordStore } from '../../db/recordStore';
import { dropRows, getRecords } from '../../db/repositories/recordRepository';
import {
  getVersions,
  listExpired,
  setEntries,
  type Entry,
} from '../../db/repositories/versionRepository';
import type { Writer } from '../../db/Writer';
import { DAY_MS } from '../../domain/days';
import type { Instant } from '../../types/fields';
import {
  markerSchema,
  positionSchema,
  type Version,
} from '../../types/records';

const BATCH_SIZE = 200;

/** Deletions up to this instant have expired. */
export const getRetentionStart = (now: Instant): Instant =>
  now - RETENTION_DAYS * DAY_MS;

/** Drops the rows, and notes in each one's entry what `remains` says of it. */
async function dropToEntries(
  { db }: Writer,
  kind: RecordKind,
  ids: string[],
  remains: (row: Version) => Partial<Entry>,
): Promise<void> {
  const rows = ids.length > 0 ? await getRecords(db, kind, ids) : [];
  if (rows.length > 0) {
    const entries = await getVersions(db, kind, ids);
    await setEntries(
      db,
      rows.map(row => ({
        ...(entries.get(row.id) as Entry),
        purged: true,
        ...remains(row),
      })),
    );
    await dropRows(db, kind, ids);
  }
}

/** The place stays in the bookkeeping, since a later edit elsewhere can bring its record back. */
export const dropPositions = (writer: Writer, ids: string[]): Promise<void> =>
  dropToEntries(writer, 'position', ids, row => ({
    extra: { sortIndex: positionSchema.parse(row).sortIndex },
  }));

export async function revivePositions(
  writer: Writer,
  ids: string[],
): Promise<void> {
  for (const entry of (
    await getVersions(writer.db, 'position', ids)
  ).values()) {
    const position = positionSchema.safeParse({
      ...entry.extra,
      ...entry,
    }).data;
    if (entry.purged && position) {
      await writer.put(
        'position',
        [position],
        entry.unsent ? 'local' : 'remote',
      );
    }
  }
}

async function purgeBatch(writer: Writer): Promise<number> {
  const expired = await listExpired(
    writer.db,
    getRetentionStart(writer.now),
    BATCH_SIZE,
  );
  for (const kind of RECORD_KINDS) {
    const ids = expired
      .filter(entry => entry.kind === kind)
      .map(({ id }) => id);
    // Queued under the same stamps, so that the marker replaces the content in iCloud.
    await dropToEntries(writer, kind, ids, row => ({
      unsent: true,
      extra: { seen: markerSchema.parse(row).seen },
    }));
    await dropPositions(writer, ids);
  }
  return expired.length;
}

/** Reduces what was deleted 30 days ago to markers. It needs no network. */
export async function purgeExpired(records: RecordStore): Promise<void> {
  let purged: number;
  do {
    purged = await records.write(purgeBatch);
  } while (purged === BATCH_SIZE);
}
