import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaging } from '../../hooks/usePaging';
import { useNotesQuery } from '../../redux/recordsApi';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { pagedList } from '../Screen/pagedList';
import type { ScreenListProps } from '../Screen/ScreenList';
import { Touchable } from '../Touchable';
import { NotePreview } from './NotePreview';

/** A project's notes or, given null, those without a project. */
export function useNoteList(
  projectId: string | null,
  isShown = true,
): ScreenListProps {
  const { navigate } = useAppNavigation();
  const paging = usePaging();
  const notes = useNotesQuery(
    { projectId, limit: paging.limit },
    { skip: !isShown },
  );
  return pagedList(
    notes,
    paging,
    note => (
      <Touchable
        key={note.id}
        onPress={() => navigate('Note', { id: note.id, projectId })}
      >
        <Card>
          <NotePreview note={note} />
        </Card>
      </Touchable>
    ),
    <EmptyState
      glyph={NotebookPen}
      title="No notes yet"
      message="Start one for ideas, decisions or drafts. It saves as you type."
    />,
  );
}
