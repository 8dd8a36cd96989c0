export const SyncSection = (): null => null;
