import type { ReactElement } from 'react';
import { useDraftSelector } from '../../hooks/useNoteDraft';
import type { DraftState, NoteDraft } from '../../services/notes/NoteDraft';
import { formatLimit, LIMITS } from '../../types/limits';
import { Chip } from '../Chip';
import { Notice } from '../Notice';

function getEventMessage(event: NonNullable<DraftState['event']>): string {
  switch (event) {
    case 'continued':
      return `A note holds ${formatLimit(LIMITS.noteBody)} characters, so your text goes on in this second note. Nothing was cut.`;
    case 'keptCopy':
      return 'This note also changed on another device. The version not shown here is kept in the notes list as a conflict copy.';
    case 'deleted':
      return 'This note has been deleted. Type in it to bring it back.';
  }
}

/** What the user should know about the note they are typing. */
export function DraftNotices({ draft }: { draft: NoteDraft }): ReactElement {
  const status = useDraftSelector(draft, state => state.status);
  const event = useDraftSelector(draft, state => state.event);
  return (
    <>
      {status === 'unreadable' && (
        <Notice tone="error" message="This note didn’t load. Nothing is lost.">
          <Chip label="Try again" onPress={() => draft.refresh()} />
        </Notice>
      )}
      {status === 'failed' && (
        <Notice
          tone="error"
          message="Couldn’t save this note. Your text is still here, and Furrow keeps trying."
        >
          <Chip label="Try again" onPress={() => draft.flush()} />
        </Notice>
      )}
      {event && <Notice message={getEventMessage(event)} />}
    </>
  );
}
