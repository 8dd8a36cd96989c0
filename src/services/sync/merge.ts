import { compact, uniq } from 'es-toolkit/array';
import {
  recordKinds,
  type RecordKind,
  type RecordOf,
} from '../../db/recordKinds';
import { getRecords } from '../../db/repositories/recordRepository';
import { addUnchecked } from '../../db/repositories/syncRepository';
import {
  getVersions,
  setEntries,
  type Entry,
} from '../../db/repositories/versionRepository';
import type { ChangedKind, Contest, Writer } from '../../db/Writer';
import { isNewer } from '../../domain/versions';
import type { Version } from '../../types/records';
import type { Readable } from './wireFormat';

interface Meeting {
  theirs: Entry;
  record: Version;
  ours?: Entry;
}

const theirsWins = ({ theirs, ours }: Meeting): boolean =>
  !ours || isNewer(theirs, ours);

const oursWins = ({ theirs, ours }: Meeting): boolean =>
  !!ours && isNewer(ours, theirs);

/** The entry after the meeting, or null if it stays as it is. */
function entryAfter({ theirs, ours }: Meeting): Entry | null {
  if (!ours || isNewer(theirs, ours)) {
    // A marker deletes a row but leaves dropping it to this device's own purge.
    return { ...theirs, purged: theirs.purged && (ours?.purged ?? true) };
  }
  const needsStripping =
    ours.purged && ours.deletedAt !== null && !theirs.purged;
  const unsent = isNewer(ours, theirs) || needsStripping || theirs.unsent;
  if (ours.tag === theirs.tag && ours.unsent === unsent) {
    return null;
  }
  const { extra } = ours.purged || theirs.purged ? ours : theirs;
  return { ...ours, tag: theirs.tag, unsent, extra };
}

async function mergeRows<K extends RecordKind>(
  writer: Writer,
  kind: K,
  meetings: Meeting[],
): Promise<void> {
  const contested = meetings
    .filter(m => m.ours && (m.ours.unsent || m.theirs.purged || oursWins(m)))
    .map(({ theirs }) => theirs.id);
  const rows =
    contested.length > 0 ? await getRecords(writer.db, kind, contested) : [];
  const ourRows = new Map(rows.map(row => [row.id, row]));
  const winners: RecordOf<K>[] = [];
  const contests: Contest<K>[] = [];
  const relatives: (string | null)[] = [];

  for (const meeting of meetings) {
    const { theirs, ours } = meeting;
    const record = meeting.record as RecordOf<K>;
    const row = ourRows.get(theirs.id);
    if (theirsWins(meeting)) {
      // Once ours has been in the store, whoever replaced it there has made any copy.
      if (row && ours?.unsent) {
        contests.push({ loser: row, winner: record });
      }
      if (row || !theirs.purged) {
        winners.push({ ...row, ...record });
      }
    } else if (oursWins(meeting) && !theirs.purged) {
      const winner = row ?? ({ ...ours?.extra } as Partial<RecordOf<K>>);
      contests.push({ loser: record, winner });
    }
    relatives.push(
      theirs.deletedWith,
      ...(theirs.purged
        ? [theirs.id]
        : (recordKinds[kind].relatives?.(record) ?? [])),
    );
  }

  await writer.putMerged(kind, winners, compact(meetings.map(entryAfter)));
  await writer.keepLosers(kind, contests);
  await addUnchecked(writer.db, uniq(compact(relatives)));
}

/** Merges the store's versions of one kind: the later wins, and ours is queued if the store needs it. */
export async function merge(
  writer: Writer,
  kind: ChangedKind,
  pulled: Readable[],
): Promise<void> {
  const known = await getVersions(
    writer.db,
    kind,
    pulled.map(({ entry }) => entry.id),
  );
  const meetings = pulled.map(({ entry, record }) => ({
    theirs: entry,
    record,
    ours: known.get(entry.id),
  }));
  await (kind === 'setting'
    ? setEntries(writer.db, compact(meetings.map(entryAfter)))
    : mergeRows(writer, kind, meetings));
}
