import Copy from 'lucide-react-native/icons/copy';
import FileCheck from 'lucide-react-native/icons/file-check';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { showToast } from '../../hooks/toast';
import type { SharedFile } from '../../ports/Files';
import type { Ports } from '../../ports/Ports';
import type { ProjectLabel } from '../../types/views';
import { Button } from '../Button';
import { Facts } from '../Facts';
import { Sheet } from '../Sheet/Sheet';
import { useCurrentSheet } from '../Sheet/SheetStack';
import { useLongTask } from './useLongTask';

const WORDING = {
  label: 'Writing the project',
  whenFailed: 'Couldn’t share the project. Please try again.',
};

/** It stays open under the share sheet, which iOS can't present while a sheet is leaving. */
export function MarkdownSheet({
  project,
}: {
  project: ProjectLabel;
}): ReactElement {
  const { close } = useCurrentSheet();
  const task = useLongTask();

  const withFile =
    (deliver: (file: SharedFile, ports: Ports) => Promise<void>) => () =>
      task.start(WORDING, async services => {
        const { makeProjectMarkdown } =
          await import('../../services/transfer/projectMarkdown');
        await deliver(
          await makeProjectMarkdown(services, project.id),
          services.ports,
        );
      });

  const share = withFile(async (file, { files }) => {
    if ((await files.share(file)) === 'shared') {
      close();
    }
  });

  const copy = withFile(async ({ parts }, { clipboard }) => {
    await clipboard.copy(parts.join(''));
    close();
    showToast('Copied as Markdown');
  });

  return (
    <Sheet
      title="Share as Markdown"
      footer={
        <>
          <Button label="Share file" glyph={Share} onPress={share} />
          <Button label="Copy text" kind="tinted" glyph={Copy} onPress={copy} />
        </>
      }
    >
      <Facts
        facts={[
          {
            glyph: FileCheck,
            title: project.name,
            detail:
              'Its todos as a checklist, then its notes and resources. Any text editor opens it, and Furrow can import it again.',
          },
        ]}
      />
    </Sheet>
  );
}
