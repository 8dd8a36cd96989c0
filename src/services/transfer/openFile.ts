import { dayAt } from '../../domain/days';
import { refuseTooLarge } from '../../domain/import/limits';
import { readFile } from '../../domain/import/readFile';
import type { Imported } from '../../domain/import/shape';
import type { Clock } from '../../ports/Clock';
import type { PickedFile } from '../../ports/Files';
import { readBackup, type Backup } from './readBackup';

export type OpenedFile = { imported: Imported } | { backup: Backup };

/** Reads a backup or another app's file, and changes nothing. */
export async function openFile(
  file: PickedFile,
  clock: Omit<Clock, 'onJump'>,
): Promise<OpenedFile> {
  refuseTooLarge(file.size);
  const content = readFile(file.name, await file.read(), {
    today: dayAt(clock.now(), clock),
    zone: clock,
  });
  return 'backup' in content
    ? { backup: readBackup(content.backup) }
    : { imported: content };
}
