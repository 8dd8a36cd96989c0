import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useNewProject } from '../../../components/Project/useNewProject';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { OpenFileSheet } from '../../../components/Transfer/OpenFileSheet';

export function Welcome(): ReactElement {
  const newProject = useNewProject();
  const openSheet = useOpenSheet();
  return (
    <EmptyState
      glyph={Sprout}
      title="One project at a time"
      message="Keep its todos, notes and links together, then give it 25 minutes."
    >
      <Button label="Create your first project" onPress={newProject} />
      <Button
        label="Import from another app"
        kind="plain"
        onPress={() => openSheet(<OpenFileSheet purpose="import" />)}
      />
    </EmptyState>
  );
}
