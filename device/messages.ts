// What crosses to and from Swift as JSON. `npm run check:ios` compares each
// interface with the Swift struct of the same name. Swift leaves out a nil field.

export interface Reply<Value> {
  value?: Value;
  failure?: NativeFailure;
}

/** CloudKit's and StoreKit's own names for their errors. */
export type FailureCode =
  | 'accountTemporarilyUnavailable'
  | 'batchRequestFailed'
  | 'changeTokenExpired'
  | 'limitExceeded'
  | 'networkFailure'
  | 'networkUnavailable'
  | 'notAuthenticated'
  | 'partialFailure'
  | 'quotaExceeded'
  | 'requestRateLimited'
  | 'serverRecordChanged'
  | 'serverResponseLost'
  | 'serviceUnavailable'
  | 'unknownItem'
  | 'userCancelled'
  | 'userDeletedZone'
  | 'zoneBusy'
  | 'zoneNotFound'
  | 'other';

export interface NativeFailure {
  code: FailureCode;
  message: string;
  retryAfterSec?: number;
  serverRecord?: CloudRecord;
  /** The errors inside a `partialFailure`. */
  parts: NativeFailure[];
}

export type AccountStatus =
  | 'available'
  | 'noAccount'
  | 'restricted'
  | 'temporarilyUnavailable'
  | 'couldNotDetermine';

export interface CloudAccount {
  status: AccountStatus;
  userId?: string;
}

export interface CloudRecord {
  key: string;
  payload?: string;
  tag: string;
}

export interface CloudChanges {
  records: CloudRecord[];
  cursor: string;
  more: boolean;
}

export interface CloudSave {
  key: string;
  tag?: string;
  failure?: NativeFailure;
}

export type PurchaseOutcome =
  'verified' | 'unverified' | 'pending' | 'userCancelled';

export type Signal = 'cloud' | 'purchase' | 'clock';
