import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash from 'lucide-react-native/icons/trash';
import { useAction } from '../../hooks/useAction';
import { useDelete } from '../../hooks/useDelete';
import type { MenuItem } from '../Sheet/MenuSheet';
import { useOpenSheet } from '../Sheet/SheetStack';
import { ProjectPickerSheet } from './ProjectPickerSheet';

/** The last two items in the menu of a project's todo or resource. */
export function useMoveAndDelete(
  kind: 'todo' | 'resource',
): (record: { id: string; projectId: string }) => MenuItem[] {
  const openSheet = useOpenSheet();
  const run = useAction();
  const remove = useDelete();

  return ({ id, projectId }) => [
    {
      label: 'Move to project',
      glyph: FolderInput,
      onPress: () =>
        openSheet(
          <ProjectPickerSheet
            title="Move to project"
            selectedId={projectId}
            onPick={to => run(services => services[`${kind}s`].move(id, to))}
          />,
        ),
    },
    {
      label: 'Delete',
      glyph: Trash,
      destructive: true,
      onPress: () => remove(kind, id),
    },
  ];
}
