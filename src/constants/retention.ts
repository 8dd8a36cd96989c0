/** How long a deleted record can be restored before it is purged. */
export const RETENTION_DAYS = 30;
