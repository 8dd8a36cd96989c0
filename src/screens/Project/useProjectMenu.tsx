import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { usePremiumGate } from '../../components/Premium/usePremiumGate';
import { ProjectSheet } from '../../components/Project/ProjectSheet';
import { ConfirmSheet } from '../../components/Sheet/ConfirmSheet';
import { MenuSheet } from '../../components/Sheet/MenuSheet';
import { useOpenSheet } from '../../components/Sheet/SheetStack';
import { MarkdownSheet } from '../../components/Transfer/MarkdownSheet';
import { TimesheetSheet } from '../../components/Transfer/TimesheetSheet';
import { RETENTION_DAYS } from '../../constants/retention';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDelete } from '../../hooks/useDelete';
import { useIsPremium } from '../../hooks/useStore';
import type { ProjectLabel } from '../../types/views';

export function useProjectMenu(): (project: ProjectLabel) => void {
  const { goBack, navigate } = useAppNavigation();
  const openSheet = useOpenSheet();
  const run = useAction();
  const remove = useDelete();
  const withPremium = usePremiumGate();
  const isPremium = useIsPremium();

  return project => {
    const { id, name, status } = project;

    const saveAsTemplate = (): Promise<boolean> =>
      run(async ({ templates }) => {
        const templateId = await templates.saveFromProject(id);
        showToast('Template saved', {
          label: 'View',
          onPress: () =>
            navigate('Settings', {
              screen: 'Template',
              params: { id: templateId },
              initial: false,
            }),
        });
      });

    const setStatus = (next: ProjectLabel['status'], message: string) => () =>
      run(async ({ projects }) => {
        await projects.update(id, { status: next });
        showToast(message);
      });

    const confirmDelete = (): void =>
      openSheet(
        <ConfirmSheet
          title={`Delete “${name}”?`}
          message={`Its todos, notes and resources go with it, and its minutes stay in your statistics. You can restore it for ${RETENTION_DAYS} days.`}
          confirmLabel="Delete"
          onConfirm={() => {
            remove('project', id);
            goBack();
          }}
        />,
      );

    openSheet(
      <MenuSheet
        title={name}
        items={[
          {
            label: 'Edit',
            glyph: Pencil,
            onPress: () => openSheet(<ProjectSheet project={project} />),
          },
          {
            label: 'Save as template',
            glyph: LayoutTemplate,
            badge: !isPremium && 'Premium',
            onPress: () => withPremium(saveAsTemplate),
          },
          {
            label: 'Share as Markdown',
            glyph: Share,
            onPress: () => openSheet(<MarkdownSheet project={project} />),
          },
          {
            label: 'Export timesheet',
            glyph: FileSpreadsheet,
            onPress: () => openSheet(<TimesheetSheet of={id} />),
          },
          status === 'active'
            ? {
                label: 'Archive',
                glyph: Archive,
                onPress: setStatus('archived', 'Project archived'),
              }
            : {
                label: 'Unarchive',
                glyph: ArchiveRestore,
                onPress: setStatus('active', 'Project is active again'),
              },
          {
            label: 'Delete',
            glyph: Trash,
            destructive: true,
            onPress: confirmDelete,
          },
        ]}
      />,
    );
  };
}
