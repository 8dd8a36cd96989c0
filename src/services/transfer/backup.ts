import { utf8ToBytes } from '@noble/hashes/utils.js';
import { RECORD_KINDS } from '../../db/recordKinds';
import {
  countRows,
  recordsAfter,
} from '../../db/repositories/transferRepository';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../../domain/backupForm';
import { dayAt } from '../../domain/days';
import { MAX_FILE_BYTES } from '../../domain/import/limits';
import type { SharedFile } from '../../ports/Files';
import { LIMITS } from '../../types/limits';
import type { Services } from '../createServices';
import {
  BATCH_RECORDS,
  progressThrough,
  unwatched,
  type Progress,
} from './batches';

export interface BackupFile extends SharedFile {
  /** It holds everything, but is more than Furrow reads back. */
  isPastLimits: boolean;
}

const oneALine = (items: unknown[]): string =>
  items.map(item => `\n${JSON.stringify(item)}`).join(',');

/** Every record and changed setting as JSON. The entitlement and the timer belong to the device. */
export const makeBackup = (
  { records, settings, ports: { clock } }: Services,
  progress: Progress = unwatched,
): Promise<BackupFile> =>
  // As one job, so that no write lands between its pages.
  records.read(async db => {
    const parts: string[] = [];
    let bytes = 0;
    const write = (text: string): void => {
      parts.push(text);
      bytes += utf8ToBytes(text).length;
    };
    const stored = settings.storedRecords();
    const total = await countRows(db);
    const advance = progressThrough(total, progress);

    const createdAt = new Date(clock.now()).toISOString();
    write(
      `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"createdAt":"${createdAt}",`,
    );
    write(`\n"settings":[${oneALine(stored)}\n],\n"records":{`);
    for (const [index, kind] of RECORD_KINDS.entries()) {
      write(`${index > 0 ? ',' : ''}\n"${kind}":[`);
      for (let lastId: string | undefined = ''; lastId !== undefined;) {
        const page: { id: string }[] = await recordsAfter(
          db,
          kind,
          lastId,
          BATCH_RECORDS,
        );
        write(`${lastId && page.length > 0 ? ',' : ''}${oneALine(page)}`);
        advance(page.length);
        lastId = page[BATCH_RECORDS - 1]?.id;
      }
      write('\n]');
    }
    write('\n}}\n');

    return {
      name: `Furrow backup ${dayAt(clock.now(), clock)}.json`,
      mimeType: 'application/json',
      parts,
      isPastLimits:
        bytes > MAX_FILE_BYTES || total + stored.length > LIMITS.fileRecords,
    };
  });
