import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import { changedFields } from '../../domain/changes';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import type { Resource } from '../../types/records';
import { useMoveAndDelete } from '../Project/useMoveAndDelete';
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
  const moveAndDelete = useMoveAndDelete('resource');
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
      const { id, title } = resource;
      const editor = (
        <ResourceSheet
          resource={resource}
          onSave={(input, { resources }) =>
            resources.update(id, changedFields(resource, input))
          }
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
            ...moveAndDelete(resource),
          ]}
        />,
      );
    },
  };
}
