import { omit } from 'es-toolkit/object';
import { attempt } from 'es-toolkit/util';
import * as z from 'zod';
import { RECORD_KINDS, recordKinds } from '../../db/recordKinds';
import {
  versionColumnsOf,
  type Entry,
} from '../../db/repositories/versionRepository';
import type { SyncRecord } from '../../ports/SyncStore';
import { markerSchema, versionSchema, type Version } from '../../types/records';
import { SETTING_NAMES } from '../../types/settings';
import { settingRecordSchema } from '../SettingsService';

/** Raised only for a change that older versions would misread. New fields and kinds need none. */
const FORMAT = 1;

const newerFormatSchema = z.object({ format: z.int().gt(FORMAT) });

const envelopeSchema = z.object({
  format: z.literal(FORMAT),
  kind: z.string(),
  purged: z.boolean(),
  record: versionSchema.loose(),
});
type Envelope = z.infer<typeof envelopeSchema>;

export interface Readable {
  key: string;
  /** The store's version, as this device would note it. */
  entry: Entry;
  /** Valid for its kind or, if the entry is purged, as a marker. */
  record: Version;
}

export interface Unreadable {
  stored: SyncRecord;
  /** Its stamps, if they can be read. */
  entry?: Entry;
  isNewerFormat?: boolean;
}

export type DecodedRecord = Readable | Unreadable;

export const keyOf = ({ kind, id }: Pick<Entry, 'kind' | 'id'>): string =>
  `${kind}:${id}`;

/** A purged entry has no content. */
export function encode(entry: Entry, content?: Version): SyncRecord {
  const envelope: Envelope = {
    format: FORMAT,
    kind: entry.kind,
    purged: entry.purged && entry.deletedAt !== null,
    record: { ...entry.extra, ...(content ?? versionColumnsOf(entry)) },
  };
  return {
    key: keyOf(entry),
    payload: JSON.stringify(envelope),
    tag: entry.tag,
  };
}

function schemaFor({
  kind,
  purged,
  record,
}: Envelope): z.ZodType<Version> | undefined {
  if (kind === 'setting') {
    const name = SETTING_NAMES.find(known => known === record.id);
    return name && !purged ? settingRecordSchema(name) : undefined;
  }
  const name = RECORD_KINDS.find(known => known === kind);
  return name && (purged ? markerSchema : recordKinds[name].schema);
}

export function decode(stored: SyncRecord): DecodedRecord {
  const [, json] = attempt((): unknown => JSON.parse(stored.payload));
  const envelope = envelopeSchema.safeParse(json).data;
  if (
    !envelope ||
    keyOf({ kind: envelope.kind, id: envelope.record.id }) !== stored.key
  ) {
    return { stored, isNewerFormat: newerFormatSchema.safeParse(json).success };
  }

  const { kind, purged } = envelope;
  const { key, tag } = stored;
  const record = schemaFor(envelope)?.safeParse(envelope.record).data;
  const columns = versionColumnsOf(record ?? envelope.record);
  const extra = omit(
    envelope.record,
    Object.keys(record && !purged ? record : columns),
  );
  const entry = {
    kind,
    ...columns,
    purged,
    tag,
    // Only a record set aside from a former store has no tag, and this store lacks it.
    unsent: tag === null,
    extra: Object.keys(extra).length > 0 ? extra : null,
  };
  return record ? { key, entry, record } : { stored, entry };
}
