import FileCheck from 'lucide-react-native/icons/file-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { Button } from '../Button';
import { Facts } from '../Facts';
import { Sheet } from '../Sheet/Sheet';
import { useCurrentSheet } from '../Sheet/SheetStack';
import { Text } from '../Text';
import { examineFile, type ExaminedFile } from './examineFile';
import { FilePreview } from './FilePreview';
import { useLongTask } from './useLongTask';

const WORDING = {
  import: {
    title: 'Import',
    action: 'Import',
    label: 'Importing',
    whenFailed:
      'Couldn’t import that, and nothing was added. Check that this device has free space, then try again.',
    facts: [
      {
        glyph: FolderArchive,
        title: 'Todoist',
        detail: 'A backup (ZIP), or one project exported as CSV',
      },
      {
        glyph: FileSpreadsheet,
        title: 'TickTick',
        detail: 'A backup (CSV) from its web app’s settings',
      },
      {
        glyph: Timer,
        title: 'Super Productivity',
        detail: 'Its exported data (JSON), with your tracked time',
      },
      {
        glyph: FileCheck,
        title: 'Markdown or text',
        detail: 'A checklist, or a todo on each line',
      },
    ],
  },
  restore: {
    title: 'Restore a backup',
    action: 'Restore',
    label: 'Restoring',
    whenFailed:
      'Couldn’t finish restoring. Nothing is lost. Check that this device has free space, then try again.',
    facts: [
      {
        glyph: RotateCcw,
        title: 'What is missing comes back',
        detail: 'Even if you have deleted it since the backup',
      },
      {
        glyph: Pencil,
        title: 'Newer work stays',
        detail: 'Nothing is deleted, and later edits are kept',
      },
    ],
  },
};

/** Imports or restores, whichever the chosen file calls for, after a preview. */
export function OpenFileSheet({
  purpose,
}: Pick<ExaminedFile, 'purpose'>): ReactElement {
  const { close } = useCurrentSheet();
  const task = useLongTask();
  const [file, setFile] = useState<ExaminedFile | null>(null);
  const wording = WORDING[file?.purpose ?? purpose];

  const choose = (): Promise<void> =>
    task.start(
      {
        label: 'Reading the file',
        whenFailed: 'Couldn’t read that file. Try choosing it again.',
      },
      async (services, progress) => {
        const picked = await services.ports.files.pick();
        if (picked) {
          setFile(null);
          progress(0);
          setFile(await examineFile(services, picked, progress));
        }
      },
    );

  const apply = (): Promise<void> =>
    task.start(wording, async (_, progress) => {
      progress(0);
      await file?.apply(progress);
      close();
    });

  const nextStep = file?.writes ? (
    <Button label={wording.action} onPress={apply} />
  ) : (
    <Button
      label={file ? 'Choose another file' : 'Choose a file'}
      onPress={choose}
    />
  );

  return (
    <Sheet title={wording.title} footer={task.progress ?? nextStep}>
      {file ? (
        <FilePreview file={file} />
      ) : (
        <>
          <Facts facts={wording.facts} />
          <Text variant="detail" tone="muted">
            The file is read on this device. You see what is in it before
            anything changes.
          </Text>
        </>
      )}
    </Sheet>
  );
}
