import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TemplateItem } from '../../types/views';
import { useOpenSheet } from '../Sheet/SheetStack';
import { ProjectSheet } from './ProjectSheet';

/** Opens the New Project sheet, and then the project that it makes. */
export function useNewProject(): (startFrom?: TemplateItem) => void {
  const openSheet = useOpenSheet();
  const { openProject } = useAppNavigation();
  return startFrom =>
    openSheet(<ProjectSheet startFrom={startFrom} onCreated={openProject} />);
}
