export const BACKUP_FORMAT = 'furrow-backup';

/** Raise it when an older app would misread or drop part of a record, and keep reading the old ones. */
export const BACKUP_VERSION = 1;
