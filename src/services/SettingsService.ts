import * as z from 'zod';
import type { RecordStore } from '../db/recordStore';
import { getVersions } from '../db/repositories/versionRepository';
import { forgetVersions } from '../db/repositories/syncRepository';
import type { Origin } from '../db/Writer';
import { Watched } from '../domain/emitter';
import { createQueue } from '../domain/queue';
import { isNewer, isSameVersion, nextStamp } from '../domain/versions';
import type { Ports } from '../ports/Ports';
import { versionSchema, type Version } from '../types/records';
import {
  DEFAULT_SETTINGS,
  SETTING_NAMES,
  settingsSchema,
  type SettingName,
  type Settings,
} from '../types/settings';
import { readStored, writeStored } from './storedValue';

/** A setting that the user has changed. Defaults have no record, so they overwrite nothing. */
export interface SettingRecord extends Version {
  id: SettingName;
  value: Settings[SettingName];
}

export const settingRecordSchema = (
  name: SettingName,
): z.ZodType<SettingRecord> =>
  versionSchema.extend({
    id: z.literal(name),
    deletedAt: z.null(),
    value: settingsSchema.shape[name],
  });

const storageKey = (name: SettingName): string => `setting:${name}`;

export class SettingsService {
  readonly state = new Watched<Settings>(DEFAULT_SETTINGS);
  private readonly stored = new Map<SettingName, SettingRecord>();
  /** Changes that show already but are not stored yet. */
  private readonly pending = new Set<Pick<SettingRecord, 'id' | 'value'>>();
  private readonly enqueue = createQueue();

  constructor(
    private readonly records: RecordStore,
    private readonly ports: Pick<Ports, 'storage' | 'clock'>,
  ) {}

  async load(): Promise<void> {
    const found = await Promise.all(
      SETTING_NAMES.map(name =>
        readStored(
          this.ports.storage,
          storageKey(name),
          z.lazy(() => settingRecordSchema(name)),
        ),
      ),
    );
    found.forEach(record => record && this.stored.set(record.id, record));
    this.publish();
  }

  storedRecords(): SettingRecord[] {
    return [...this.stored.values()];
  }

  /** Shows the value at once, and takes it back if it can't be stored. */
  async set<N extends SettingName>(id: N, value: Settings[N]): Promise<void> {
    const change = { id, value: settingsSchema.shape[id].parse(value) };
    this.pending.add(change);
    this.publish();
    try {
      await this.enqueue(() => {
        const updatedAt = nextStamp(
          this.ports.clock.now(),
          this.stored.get(id),
        );
        return this.store(
          {
            ...change,
            updatedAt,
            writerId: this.records.writerId,
            deletedAt: null,
          },
          'local',
        );
      });
    } finally {
      this.pending.delete(change);
      this.publish();
    }
  }

  /** Takes a record from iCloud or a backup if it is newer. Never call it inside a transaction. */
  merge(record: SettingRecord, origin: Origin): Promise<boolean> {
    return this.enqueue(async () => {
      const current = this.stored.get(record.id);
      if (current && !isNewer(record, current)) {
        return false;
      }
      await this.store(record, origin);
      return true;
    });
  }

  /**
   * Values and the sync queue are in two stores, and a kill can fall between
   * them. This queues what was stored but never queued, and has a value that
   * can no longer be read pulled again.
   */
  checkQueue(): Promise<void> {
    return this.enqueue(async () => {
      const known = await this.records.read(db =>
        getVersions(db, 'setting', SETTING_NAMES),
      );
      const missed = this.storedRecords().filter(record => {
        const version = known.get(record.id);
        return !version || !isSameVersion(version, record);
      });
      const lost = SETTING_NAMES.filter(
        name => known.has(name) && !this.stored.has(name),
      );
      if (missed.length > 0) {
        await this.records.write(writer =>
          writer.track('setting', missed, 'local'),
        );
      }
      if (lost.length > 0) {
        await this.records.write(({ db }) =>
          forgetVersions(db, 'setting', lost),
        );
      }
    });
  }

  private async store(record: SettingRecord, origin: Origin): Promise<void> {
    await writeStored(this.ports.storage, storageKey(record.id), record);
    this.stored.set(record.id, record);
    this.publish();
    await this.records.write(writer =>
      writer.track('setting', [record], origin),
    );
  }

  private publish(): void {
    const changed = [...this.stored.values(), ...this.pending].map(
      ({ id, value }) => [id, value],
    );
    this.state.set({ ...DEFAULT_SETTINGS, ...Object.fromEntries(changed) });
  }
}
