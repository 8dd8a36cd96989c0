import type { ReactElement } from 'react';
import { Text } from '../../../components/Text';
import { useDraftSelector } from '../../../hooks/useNoteDraft';
import type { NoteDraft } from '../../../services/notes/NoteDraft';

export function SaveStatus({ draft }: { draft: NoteDraft }): ReactElement {
  const isSaved = useDraftSelector(draft, () => draft.isSaved);
  return (
    <Text variant="caption" tone="muted">
      {isSaved ? 'Saved' : 'Saving…'}
    </Text>
  );
}
