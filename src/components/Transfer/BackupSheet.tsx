import Archive from 'lucide-react-native/icons/archive';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { showToast } from '../../hooks/toast';
import { UserError } from '../../types/errors';
import { LIMITS, formatLimit } from '../../types/limits';
import { Button } from '../Button';
import { Facts } from '../Facts';
import { Sheet } from '../Sheet/Sheet';
import { useCurrentSheet } from '../Sheet/SheetStack';
import { useLongTask } from './useLongTask';

const FACTS = [
  {
    glyph: Archive,
    title: 'Everything in one file',
    detail:
      'Projects, todos, notes, resources, sessions, templates and settings',
  },
  {
    glyph: LockOpen,
    title: 'Keep it somewhere private',
    detail: 'It has no password, so whoever has the file can read it',
  },
];

export function BackupSheet(): ReactElement {
  const { close } = useCurrentSheet();
  const task = useLongTask();

  const save = (): Promise<void> =>
    task.start(
      {
        label: 'Backing up',
        whenFailed:
          'Couldn’t make the backup. Check that this device has free space, then try again.',
      },
      async (services, progress) => {
        progress(0);
        const { makeBackup } = await import('../../services/transfer/backup');
        const backup = await makeBackup(services, progress);
        if ((await services.ports.files.share(backup)) === 'cancelled') {
          return;
        }
        if (backup.isPastLimits) {
          throw new UserError(
            `The backup is complete, but Furrow can’t restore a file of over ${LIMITS.fileMegabytes} MB or ${formatLimit(LIMITS.fileRecords)} items. Keep iCloud sync on as well.`,
          );
        }
        close();
        showToast('Backup saved');
      },
    );

  return (
    <Sheet
      title="Back up"
      footer={
        task.progress ?? (
          <Button label="Save backup" glyph={Share} onPress={save} />
        )
      }
    >
      <Facts facts={FACTS} />
    </Sheet>
  );
}
