import { useResourceActions } from '../../components/Resource/useResourceActions';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLatest } from '../../hooks/useLatest';
import type { SearchResult } from '../../types/views';

export function useOpenResult(): (result: SearchResult) => void {
  const { navigate } = useAppNavigation();
  const { showMenu } = useResourceActions();
  const run = useAction();

  return useLatest(({ kind, id, projectId, todoId }) => {
    if (todoId) {
      navigate('Todo', { id: todoId });
    } else if (kind === 'note' || projectId === null) {
      navigate('Note', { id, projectId });
    } else if (kind === 'project') {
      navigate('Project', { id });
    } else {
      navigate('Project', { id: projectId, segment: 'resources' });
      run(
        ({ resources }) =>
          resources.get(id).then(resource => resource && showMenu(resource)),
        'Couldn’t open that.',
      );
    }
  });
}
