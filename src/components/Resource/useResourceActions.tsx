import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useDelete } from '../../hooks/useDelete';
import type { Resource } from '../../types/records';
import { ProjectPickerSheet } from '../Project/ProjectPickerSheet';
import { MenuSheet } from '../Sheet/MenuSheet';
import { useOpenSheet } from '../Sheet/SheetStack';
import { ResourceSheet } from './ResourceSheet';

export const RESOURCE_GLYPHS = { link: Link, text: Copy };

interface ResourceActions {
  /** Opens a link, or copies text. */
  activate(resource: Resource): void;
  showMenu(resource: Resource): void;
}

export function useResourceActions(): ResourceActions {
  const run = useAction();
  const remove = useDelete();
  const openSheet = useOpenSheet();

  const open = ({ value }: Resource): Promise<boolean> =>
    run(({ ports }) => ports.links.open(value), 'Couldn’t open that link.');
  const copy = ({ value }: Resource): Promise<boolean> =>
    run(async ({ ports }) => {
      await ports.clipboard.copy(value);
      showToast('Copied');
    }, 'Couldn’t copy that.');

  return {
    activate: resource => (resource.kind === 'link' ? open : copy)(resource),
    showMenu(resource) {
      const { id, title, projectId } = resource;
      const editor = (
        <ResourceSheet
          resource={resource}
          onSave={(input, { resources }) => resources.update(id, input)}
        />
      );
      const mover = (
        <ProjectPickerSheet
          title="Move to project"
          selectedId={projectId}
          onPick={to => run(({ resources }) => resources.move(id, to))}
        />
      );
      openSheet(
        <MenuSheet
          title={title}
          items={[
            ...(resource.kind === 'link'
              ? [
                  {
                    label: 'Open link',
                    glyph: ExternalLink,
                    onPress: () => open(resource),
                  },
                ]
              : []),
            { label: 'Copy', glyph: Copy, onPress: () => copy(resource) },
            { label: 'Edit', glyph: Pencil, onPress: () => openSheet(editor) },
            {
              label: 'Move to project',
              glyph: FolderInput,
              onPress: () => openSheet(mover),
            },
            {
              label: 'Delete',
              glyph: Trash,
              destructive: true,
              onPress: () => remove('resource', id),
            },
          ]}
        />,
      );
    },
  };
}
