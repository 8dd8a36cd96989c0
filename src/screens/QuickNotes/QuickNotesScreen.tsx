import type { ReactElement } from 'react';
import { AddCard } from '../../components/AddCard';
import { useNoteList } from '../../components/Note/useNoteList';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/Screen/ScreenList';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function QuickNotesScreen(): ReactElement {
  const { goBack, newNote } = useAppNavigation();
  return (
    <Screen
      narrow
      eyebrow="Without a project"
      title="Quick notes"
      onBack={goBack}
    >
      <ScreenList
        {...useNoteList(null)}
        top={<AddCard label="New note" onPress={() => newNote(null)} />}
      />
    </Screen>
  );
}
