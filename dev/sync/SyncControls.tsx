export const SyncControls = (): null => null;
