import { dayAt, formatDay } from '../../domain/days';
import { showToast } from '../../hooks/toast';
import type { PickedFile } from '../../ports/Files';
import type { Services } from '../../services/createServices';
import type { Preview, Progress } from '../../services/transfer/batches';
import { describeCounts } from './counts';
import { offerUndo } from './useLastImport';

/** A file that has been read, and waits for the user's go-ahead. */
export interface ExaminedFile extends Preview {
  name: string;
  purpose: 'import' | 'restore';
  origin: string;
  projectNames: string[];
  warnings: string[];
  apply(progress: Progress): Promise<void>;
}

export async function examineFile(
  services: Services,
  file: PickedFile,
  progress: Progress,
): Promise<ExaminedFile> {
  const { clock } = services.ports;
  const { openFile } = await import('../../services/transfer/openFile');
  const opened = await openFile(file, clock);

  if ('backup' in opened) {
    const { backup } = opened;
    const { previewRestore, restoreBackup } =
      await import('../../services/transfer/restore');
    return {
      ...(await previewRestore(services, backup, progress)),
      name: file.name,
      purpose: 'restore',
      origin:
        backup.createdAt === null
          ? 'Backup'
          : `Backup of ${formatDay(dayAt(backup.createdAt, clock), 'D MMMM YYYY')}`,
      projectNames: backup.records.project
        .filter(project => project.deletedAt === null)
        .map(project => project.name),
      warnings: backup.warnings,
      async apply(report) {
        await restoreBackup(services, backup, report);
        showToast('Backup restored');
      },
    };
  }

  const { imported } = opened;
  const { previewImport, importRecords } =
    await import('../../services/transfer/importing');
  const preview = await previewImport(services, imported, progress);
  return {
    ...preview,
    name: file.name,
    purpose: 'import',
    origin: `From ${imported.source}`,
    projectNames: imported.projects.map(project => project.name),
    warnings: imported.warnings,
    async apply(report) {
      offerUndo(services, await importRecords(services, imported, report), {
        added: describeCounts(preview.added),
        source: imported.source,
      });
    },
  };
}
