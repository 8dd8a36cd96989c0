import { AddCard } from '../../../components/AddCard';
import { useNoteList } from '../../../components/Note/useNoteList';
import type { ScreenListProps } from '../../../components/Screen/ScreenList';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function useNoteSegment(
  projectId: string,
  isShown: boolean,
): ScreenListProps {
  const { newNote } = useAppNavigation();
  return {
    ...useNoteList(projectId, isShown),
    top: <AddCard label="New note" onPress={() => newNote(projectId)} />,
  };
}
