import { newId } from '../../../src/domain/ids';
import { TestDevice } from '../../support/TestDevice';
import { Connection } from './Connection';
import { MemoryZone } from './MemoryZone';

/** A device that syncs when told to. */
export async function startDevice(zone: MemoryZone, time?: string) {
  const link = new Connection(zone);
  const device = await TestDevice.start({
    time,
    ports: { syncStore: link, onSyncHint: link.hints.subscribe },
  });
  return Object.assign(device, {
    link,
    sync: () => device.app.sync.syncNow(),
    status: () => device.app.sync.state.get(),
    /** Saves as an editor that is showing the current version would. */
    async write(body: string, id = newId(), projectId = null) {
      const { notes } = device.app;
      await notes.save(
        { id, projectId, todoId: null },
        { title: '', body },
        await notes.get(id),
      );
      return id;
    },
    bodies: async () =>
      (await device.live('note')).map(note => note.body).sort(),
    titles: async (projectId: string) =>
      (await device.app.todos.list(projectId, 1000)).items.map(
        todo => todo.title,
      ),
  });
}

export type SyncedDevice = Awaited<ReturnType<typeof startDevice>>;

export async function startPair() {
  const zone = new MemoryZone('zone');
  return {
    zone,
    phone: await startDevice(zone),
    ipad: await startDevice(zone),
  };
}

/** Syncs in turn, often enough for changes and their consequences to go all the way round. */
export async function syncAll(...devices: SyncedDevice[]) {
  for (const device of [...devices, ...devices, ...devices]) {
    await device.sync();
  }
  for (const device of devices) {
    expect(device.status()).toMatchObject({ problem: null, waiting: 0 });
  }
}

export const payloadIn = (zone: MemoryZone, key: string) =>
  JSON.parse(zone.records.get(key).payload);
