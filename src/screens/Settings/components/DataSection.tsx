import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Import from 'lucide-react-native/icons/import';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { RowGroup } from '../../../components/Settings/RowGroup';
import { ActionRow } from '../../../components/Settings/Rows';
import { ConfirmSheet } from '../../../components/Sheet/ConfirmSheet';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { BackupSheet } from '../../../components/Transfer/BackupSheet';
import { OpenFileSheet } from '../../../components/Transfer/OpenFileSheet';
import { TimesheetSheet } from '../../../components/Transfer/TimesheetSheet';
import { useLastImport } from '../../../components/Transfer/useLastImport';

export function DataSection(): ReactElement {
  const openSheet = useOpenSheet();
  const lastImport = useLastImport();
  return (
    <RowGroup title="Your data">
      <ActionRow
        label="Import from another app"
        glyph={Import}
        onPress={() => openSheet(<OpenFileSheet purpose="import" />)}
      />
      {lastImport && (
        <ActionRow
          label="Undo last import"
          detail={lastImport.description}
          glyph={Undo}
          onPress={() =>
            openSheet(
              <ConfirmSheet
                title="Undo the last import?"
                message={`This takes back ${lastImport.description}. Anything that you have changed or added since stays.`}
                confirmLabel="Undo import"
                onConfirm={lastImport.undo}
              />,
            )
          }
        />
      )}
      <ActionRow
        label="Back up"
        glyph={Archive}
        onPress={() => openSheet(<BackupSheet />)}
      />
      <ActionRow
        label="Restore a backup"
        glyph={ArchiveRestore}
        onPress={() => openSheet(<OpenFileSheet purpose="restore" />)}
      />
      <ActionRow
        label="Export timesheet"
        glyph={FileSpreadsheet}
        onPress={() => openSheet(<TimesheetSheet />)}
      />
    </RowGroup>
  );
}
