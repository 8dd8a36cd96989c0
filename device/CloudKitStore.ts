import { newId } from '../src/domain/ids';
import {
  SyncStoreError,
  type PullPage,
  type PushResult,
  type SyncRecord,
  type SyncStore,
} from '../src/ports/SyncStore';
import { causeOf, toPushResult, toSyncError } from './cloudFailures';
import type {
  CloudAccount,
  CloudChanges,
  CloudRecord,
  CloudSave,
} from './messages';
import { NativeError, replyTo } from './reply';
import NativeFurrowCloud from './specs/NativeFurrowCloud';

/** The record whose payload is the zone's random id. */
const ZONE_ID_KEY = 'zone-id';
const NOT_THERE = ['unknownItem', 'zoneNotFound', 'userDeletedZone'];

async function currentUserId(): Promise<string> {
  const { status, userId } = await replyTo<CloudAccount>(
    NativeFurrowCloud.account(),
  );
  if (!userId) {
    throw new SyncStoreError(
      status === 'couldNotDetermine' ? 'offline' : 'signedOut',
    );
  }
  return userId;
}

async function save(records: SyncRecord[]): Promise<PushResult[]> {
  const saves = await replyTo<CloudSave[]>(
    NativeFurrowCloud.saveRecords(JSON.stringify(records)),
  );
  const byKey = new Map(saves.map(saved => [saved.key, saved]));
  return records.map(({ key }) => toPushResult(byKey.get(key) ?? { key }));
}

async function findZoneId(): Promise<string | undefined> {
  try {
    const record = await replyTo<CloudRecord>(
      NativeFurrowCloud.fetchRecord(ZONE_ID_KEY),
    );
    return record.payload;
  } catch (error) {
    if (
      error instanceof NativeError &&
      NOT_THERE.includes(causeOf(error.failure).code)
    ) {
      return undefined;
    }
    throw error;
  }
}

/** Returns the zone's id: ours, or that of a device that got there first. */
async function createZone(): Promise<string> {
  await replyTo(NativeFurrowCloud.createZone());
  const payload = newId();
  const [result] = await save([{ key: ZONE_ID_KEY, payload, tag: null }]);
  switch (result?.outcome) {
    case 'saved':
      return payload;
    case 'conflict':
      return result.current.payload;
    case 'failed':
      throw new SyncStoreError(result.reason, result.retryAfterMs);
    default:
      throw new SyncStoreError('rejected');
  }
}

/** Asked anew for each call, since the account or the zone can be replaced at any time. */
async function identify(
  userId: string,
  boundTo: string | null,
): Promise<string> {
  const zoneId = await findZoneId();
  if (boundTo === null) {
    return `${userId}/${zoneId ?? (await createZone())}`;
  }
  if (boundTo !== `${userId}/${zoneId}`) {
    throw new SyncStoreError('storeChanged');
  }
  return boundTo;
}

export class CloudKitStore implements SyncStore {
  private subscribedTo: string | null = null;

  async push(records: SyncRecord[], boundTo: string): Promise<PushResult[]> {
    try {
      await identify(await currentUserId(), boundTo);
      return await save(records);
    } catch (error) {
      throw toSyncError(error);
    }
  }

  async pull(since: string | null, boundTo: string | null): Promise<PullPage> {
    try {
      const userId = await currentUserId();
      const storeId = await identify(userId, boundTo);
      await this.subscribe(storeId);
      const changes = await replyTo<CloudChanges>(
        NativeFurrowCloud.fetchChanges(since ?? ''),
      );
      if ((await currentUserId()) !== userId) {
        throw new SyncStoreError('storeChanged');
      }
      const records = changes.records
        .filter(({ key }) => key !== ZONE_ID_KEY)
        .map(({ key, payload = '', tag }) => ({ key, payload, tag }));
      return { ...changes, storeId, records };
    } catch (error) {
      throw toSyncError(error);
    }
  }

  private async subscribe(storeId: string): Promise<void> {
    try {
      if (this.subscribedTo !== storeId) {
        await replyTo(NativeFurrowCloud.subscribe());
        this.subscribedTo = storeId;
      }
    } catch {
      // Sync works without silent pushes, and the next pull asks again.
    }
  }
}
