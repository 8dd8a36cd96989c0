import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useNewProject } from '../../../components/Project/useNewProject';

export function Welcome(): ReactElement {
  const newProject = useNewProject();
  return (
    <EmptyState
      glyph={Sprout}
      title="One project at a time"
      message="Keep its todos, notes and links together, then give it 25 minutes."
    >
      <Button label="Create your first project" onPress={newProject} />
    </EmptyState>
  );
}
