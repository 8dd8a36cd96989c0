import type { ReactElement } from 'react';
import { Card, CardLink } from '../../../components/Card';
import { NotePreview } from '../../../components/Note/NotePreview';
import { Pending } from '../../../components/Pending';
import { Text } from '../../../components/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { DASHBOARD_READS } from '../../../redux/dashboard';
import { useNotesQuery } from '../../../redux/recordsApi';
import { CARD_TITLES } from '../cardTitles';

export function QuickNoteCard(): ReactElement {
  const { navigate } = useAppNavigation();
  const notes = useNotesQuery(DASHBOARD_READS.quickNote);
  const newest = notes.data?.items[0];
  return (
    <Card>
      <CardLink
        title={CARD_TITLES.quickNote}
        onPress={() => navigate('QuickNotes')}
      >
        {newest && <NotePreview note={newest} />}
        {notes.data && !newest && (
          <Text tone="muted">Jot down a thought that has no project yet.</Text>
        )}
      </CardLink>
      {!notes.data && <Pending query={notes} />}
    </Card>
  );
}
