import type { Ports } from '../../src/ports/Ports';
import { SyncStoreError } from '../../src/ports/SyncStore';

const refuse = (): Promise<never> =>
  Promise.reject(new SyncStoreError('signedOut'));

export const syncPorts: Pick<Ports, 'syncStore' | 'onSyncHint'> = {
  syncStore: { push: refuse, pull: refuse },
  onSyncHint: () => () => undefined,
};
