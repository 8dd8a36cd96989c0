import {
  SyncStoreError,
  type PushResult,
  type SyncFailure,
} from '../src/ports/SyncStore';
import type { CloudSave, FailureCode, NativeFailure } from './messages';
import { NativeError } from './reply';

const REASONS: Partial<Record<FailureCode, SyncFailure>> = {
  networkUnavailable: 'offline',
  networkFailure: 'offline',
  serverResponseLost: 'offline',
  serviceUnavailable: 'offline',
  requestRateLimited: 'offline',
  zoneBusy: 'offline',
  quotaExceeded: 'full',
  notAuthenticated: 'signedOut',
  accountTemporarilyUnavailable: 'signedOut',
  zoneNotFound: 'storeChanged',
  userDeletedZone: 'storeChanged',
  changeTokenExpired: 'cursorExpired',
  limitExceeded: 'tooLarge',
};

/** Inside a partial failure, the error that was not merely caused by another. */
export const causeOf = (failure: NativeFailure): NativeFailure =>
  failure.parts.find(part => part.code !== 'batchRequestFailed') ?? failure;

function errorFor(failure: NativeFailure): SyncStoreError {
  const { code, retryAfterSec = failure.retryAfterSec } = causeOf(failure);
  return new SyncStoreError(
    REASONS[code] ?? 'rejected',
    retryAfterSec && Math.ceil(retryAfterSec * 1000),
  );
}

export function toSyncError(error: unknown): SyncStoreError {
  if (error instanceof NativeError) {
    return errorFor(error.failure);
  }
  return error instanceof SyncStoreError
    ? error
    : new SyncStoreError('rejected');
}

export function toPushResult({ key, tag, failure }: CloudSave): PushResult {
  if (!failure) {
    return tag
      ? { key, outcome: 'saved', tag }
      : { key, outcome: 'failed', reason: 'rejected' };
  }
  const { code, serverRecord } = failure;
  if (code === 'unknownItem') {
    return { key, outcome: 'unknownItem' };
  }
  // Taking the tag without the content would overwrite a version unseen.
  if (code === 'serverRecordChanged' && serverRecord?.payload !== undefined) {
    const current = { ...serverRecord, payload: serverRecord.payload };
    return { key, outcome: 'conflict', current };
  }
  const { reason, retryAfterMs } = errorFor(failure);
  return { key, outcome: 'failed', reason, retryAfterMs };
}
