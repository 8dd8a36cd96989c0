import { groupBy, uniqBy } from 'es-toolkit/array';
import type { Db } from '../../db/database';
import type { RecordStore } from '../../db/recordStore';
import {
  addSetAside,
  dropSetAside,
  listSetAside,
} from '../../db/repositories/syncRepository';
import type { ChangedKind } from '../../db/Writer';
import type { SettingRecord, SettingsService } from '../SettingsService';
import { merge } from './merge';
import { decode, type DecodedRecord } from './wireFormat';

const PAGE_SIZE = 200;

/** Takes in the store's records, whether pulled or returned by a refused push. */
export class Inbox {
  constructor(
    private readonly records: RecordStore,
    private readonly settings: SettingsService,
  ) {}

  /** Returns how many could be read. `alongWith` is committed together with them. */
  async receive(
    records: DecodedRecord[],
    alongWith?: (db: Db) => Promise<void>,
  ): Promise<number> {
    const decoded = uniqBy([...records].reverse(), item =>
      'stored' in item ? item.stored.key : item.key,
    ).reverse();
    const readable = decoded.filter(item => 'record' in item);
    const unreadable = decoded.filter(item => 'stored' in item);
    const byKind = groupBy(readable, ({ entry }) => entry.kind);

    for (const { record } of byKind.setting ?? []) {
      await this.settings.merge(record as SettingRecord, 'remote');
    }
    await this.records.write(async writer => {
      for (const [kind, pulled] of Object.entries(byKind)) {
        await merge(writer, kind as ChangedKind, pulled);
        await dropSetAside(
          writer.db,
          pulled.map(({ key }) => key),
        );
      }
      await addSetAside(
        writer.db,
        unreadable.map(item => item.stored),
      );
      await alongWith?.(writer.db);
    });
    return readable.length;
  }

  /** An updated app may be able to read what it once set aside. */
  async retrySetAside(afterKey = ''): Promise<void> {
    const page = await this.records.read(db =>
      listSetAside(db, afterKey, PAGE_SIZE),
    );
    const readable = page.map(decode).filter(item => 'record' in item);
    if (readable.length > 0) {
      await this.receive(readable);
    }
    const last = page[PAGE_SIZE - 1];
    if (last) {
      await this.retrySetAside(last.key);
    }
  }
}
