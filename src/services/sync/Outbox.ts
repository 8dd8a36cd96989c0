import { chunk, groupBy, partition } from 'es-toolkit/array';
import type { Db } from '../../db/database';
import {
  RECORD_KINDS,
  recordKinds,
  type RecordKind,
} from '../../db/recordKinds';
import type { RecordStore } from '../../db/recordStore';
import { getRecords } from '../../db/repositories/recordRepository';
import {
  listSendable,
  markSent,
  setTag,
  type Entry,
  type QueuedEntry,
} from '../../db/repositories/versionRepository';
import { isNewer } from '../../domain/versions';
import {
  SyncStoreError,
  type PushResult,
  type SyncRecord,
  type SyncStore,
} from '../../ports/SyncStore';
import type { Version } from '../../types/records';
import type { SettingsService } from '../SettingsService';
import { isFailure } from './GuardedStore';
import type { Inbox } from './Inbox';
import { decode, encode, keyOf } from './wireFormat';

const MOST_RECORDS = 200;
/** Stays within 1 MB, since a UTF-16 unit takes at most three bytes of UTF-8. */
const MOST_CHARACTERS = 333_000;
/** Someone who keeps typing always has more to send, and must not keep the next pull waiting. */
const MOST_PASSES = 5;

interface QueuePage {
  entries: QueuedEntry[];
  /** By key. */
  contents: Map<string, Version>;
}

interface Outgoing {
  entry: Entry;
  stored: SyncRecord;
}

export interface Tally {
  saved: number;
  /** Records that can be sent again, now that the store's answer is merged. */
  resolved: number;
  refused: number;
}

/** Encodes each batch only when its turn comes, so that long notes hold up no frame. */
function* batchesOf({ entries, contents }: QueuePage): Generator<Outgoing[]> {
  let batch: Outgoing[] = [];
  let characters = 0;
  for (const entry of entries) {
    const stored = encode(entry, contents.get(keyOf(entry)));
    if (
      batch.length > 0 &&
      characters + stored.payload.length > MOST_CHARACTERS
    ) {
      yield batch;
      batch = [];
      characters = 0;
    }
    batch.push({ entry, stored });
    characters += stored.payload.length;
  }
  if (batch.length > 0) {
    yield batch;
  }
}

/** Whether ours may replace a record that can't be read. A newer app's note is never replaced. */
function mayReplace(ours: Entry, current: SyncRecord): boolean {
  const theirs = decode(current);
  if ('record' in theirs || theirs.isNewerFormat) {
    return false;
  }
  const keepsLosers = RECORD_KINDS.some(
    kind => kind === ours.kind && recordKinds[kind].copyOfLoser,
  );
  return !theirs.entry || (isNewer(ours, theirs.entry) && !keepsLosers);
}

/** Sends the queue of unsent changes. */
export class Outbox {
  constructor(
    private readonly records: RecordStore,
    private readonly settings: SettingsService,
    private readonly inbox: Inbox,
    private readonly store: SyncStore,
  ) {}

  /** Rejects when the store can take no more for now. A refused record holds up no other. */
  async send(
    storeId: string,
    onSaved: (count: number) => void,
  ): Promise<Tally> {
    const tally = { saved: 0, resolved: 0, refused: 0 };
    const progress = (): number => tally.saved + tally.resolved;
    // A later pass takes what had to wait for another record, or met a conflict.
    for (
      let pass = 0, before = -1;
      pass < MOST_PASSES && progress() > before;
      pass++
    ) {
      before = progress();
      tally.refused = 0;
      let turn: number | undefined = 0;
      while (turn !== undefined) {
        const page = await this.readPage(turn);
        for (const batch of batchesOf(page)) {
          const savedBefore = tally.saved;
          await this.sendBatch(batch, storeId, tally);
          onSaved(tally.saved - savedBefore);
        }
        turn = page.entries[MOST_RECORDS - 1]?.turn;
      }
    }
    return tally;
  }

  private readPage(afterTurn: number): Promise<QueuePage> {
    return this.records.read(async db => {
      const entries = await listSendable(db, afterTurn, MOST_RECORDS);
      return { entries, contents: await this.readContents(db, entries) };
    });
  }

  private async readContents(
    db: Db,
    entries: Entry[],
  ): Promise<Map<string, Version>> {
    const contents = new Map<string, Version>();
    for (const [kind, group] of Object.entries(
      groupBy(entries, entry => entry.kind),
    )) {
      const found =
        kind === 'setting'
          ? this.settings.storedRecords()
          : await getRecords(
              db,
              kind as RecordKind,
              group.map(({ id }) => id),
            );
      found.forEach(record =>
        contents.set(keyOf({ kind, id: record.id }), record),
      );
    }
    return contents;
  }

  private async sendBatch(
    batch: Outgoing[],
    storeId: string,
    tally: Tally,
  ): Promise<void> {
    const records = batch.map(({ stored }) => stored);
    const results = await this.store.push(records, storeId).catch(error => {
      if (!isFailure(error, 'tooLarge')) {
        throw error;
      }
      return records.map(({ key }): PushResult => ({
        key,
        outcome: 'failed',
        reason: 'tooLarge',
      }));
    });
    const [tooLarge, answered] = partition(
      results,
      result =>
        batch.length > 1 &&
        result.outcome === 'failed' &&
        result.reason === 'tooLarge',
    );
    await this.takeAnswers(batch, answered, tally);

    const left = batch.filter(({ stored }) =>
      tooLarge.some(({ key }) => key === stored.key),
    );
    for (const half of chunk(left, Math.ceil(batch.length / 2))) {
      await this.sendBatch(half, storeId, tally);
    }
  }

  private async takeAnswers(
    batch: Outgoing[],
    results: PushResult[],
    tally: Tally,
  ): Promise<void> {
    const entries = new Map(
      batch.map(({ entry, stored }) => [stored.key, entry]),
    );
    const entryOf = ({ key }: PushResult): Entry => entries.get(key) as Entry;
    const saved = results.filter(result => result.outcome === 'saved');
    const conflicts = results.filter(result => result.outcome === 'conflict');
    const failures = results.filter(result => result.outcome === 'failed');
    const retagged = [
      ...results
        .filter(result => result.outcome === 'unknownItem')
        .map(result => ({ ...entryOf(result), tag: null })),
      ...conflicts
        .filter(result => mayReplace(entryOf(result), result.current))
        .map(result => ({ ...entryOf(result), tag: result.current.tag })),
    ];

    await this.records.write(async ({ db }) => {
      await markSent(
        db,
        saved.map(result => ({ ...entryOf(result), tag: result.tag })),
      );
      for (const entry of retagged) {
        await setTag(db, entry);
      }
    });
    const merged =
      conflicts.length > 0
        ? await this.inbox.receive(
            conflicts.map(({ current }) => decode(current)),
          )
        : 0;
    const resolved = merged + retagged.length;
    tally.saved += saved.length;
    tally.resolved += resolved;
    tally.refused += results.length - saved.length - resolved;

    const pause = failures.find(
      ({ reason }) => reason !== 'rejected' && reason !== 'tooLarge',
    );
    if (pause) {
      throw new SyncStoreError(pause.reason, pause.retryAfterMs);
    }
  }
}
