import { uniqBy } from 'es-toolkit/array';
import * as z from 'zod';
import {
  RECORD_KINDS,
  recordKinds,
  type RecordKind,
  type RecordOf,
} from '../../db/recordKinds';
import { BACKUP_VERSION } from '../../domain/backupForm';
import { fieldsOf } from '../../domain/import/fileText';
import { Warnings } from '../../domain/import/Warnings';
import { UserError } from '../../types/errors';
import type { Instant } from '../../types/fields';
import { SETTING_NAMES } from '../../types/settings';
import { settingRecordSchema, type SettingRecord } from '../SettingsService';

export interface Backup {
  /** Only for show, so null if it can't be read. */
  createdAt: Instant | null;
  settings: SettingRecord[];
  records: { [K in RecordKind]: RecordOf<K>[] };
  warnings: string[];
}

const envelopeSchema = z.object({
  version: z.int().positive(),
  createdAt: z.iso
    .datetime({ offset: true })
    .transform(Date.parse)
    .nullable()
    .catch(null),
  settings: z.array(z.unknown()),
  records: z.record(z.string(), z.array(z.unknown())),
});

const fromNewerVersion = (): UserError =>
  new UserError(
    'This backup was made by a newer version of Furrow. Update the app, then try again.',
  );

const damaged = (): UserError =>
  new UserError(
    'This backup is damaged or has been edited, so Furrow can’t read it. Try another copy.',
  );

/** Checks a backup's JSON by the records' own rules. A damaged record is listed and costs no other. */
export function readBackup(json: Record<string, unknown>): Backup {
  if (Number(json.version) > BACKUP_VERSION) {
    throw fromNewerVersion();
  }
  const envelope = envelopeSchema.safeParse(json).data;
  if (!envelope) {
    throw damaged();
  }
  if (
    Object.entries(envelope.records).some(
      ([kind, list]) => list.length > 0 && !(kind in recordKinds),
    )
  ) {
    throw fromNewerVersion();
  }

  const warnings = new Warnings();
  let soundCount = 0;
  const sound = <T extends { id: string }>(
    kind: string,
    schema: z.ZodType<T>,
    items: unknown[] = [],
  ): T[] => {
    const valid = items.flatMap(item => {
      const { data } = schema.safeParse(item);
      if (!data) {
        const { name, title, body, day } = fieldsOf(item);
        const label = [name, title, body, day].find(
          text => text && typeof text === 'string',
        );
        warnings.add(
          'Items that are damaged or from a newer Furrow are left out',
          String(label ?? kind),
        );
      }
      return data ? [data] : [];
    });
    soundCount += valid.length;
    return uniqBy(valid, record => record.id);
  };

  const settings = sound(
    'setting',
    z.union(SETTING_NAMES.map(settingRecordSchema)),
    envelope.settings,
  );
  const soundRecords = <K extends RecordKind>(kind: K): [K, RecordOf<K>[]] => [
    kind,
    sound(kind, recordKinds[kind].schema, envelope.records[kind]),
  ];
  const records = Object.fromEntries(
    RECORD_KINDS.map(soundRecords),
  ) as Backup['records'];
  if (soundCount === 0 && warnings.list().length > 0) {
    throw damaged();
  }
  return {
    createdAt: envelope.createdAt,
    settings,
    records,
    warnings: warnings.list(),
  };
}
