import type { ReactElement } from 'react';
import { useDraftSelector } from '../../hooks/useNoteDraft';
import type { NoteDraft } from '../../services/notes/NoteDraft';
import { Input, type InputProps } from '../Form/Input';

/** The only component that a keystroke in a note's text re-renders. */
export function NoteBodyInput({
  draft,
  ...props
}: { draft: NoteDraft } & Omit<InputProps, 'label'>): ReactElement {
  const body = useDraftSelector(draft, state => state.text.body);
  return (
    <Input
      {...props}
      label="Note text"
      multiline
      value={body}
      onChangeText={text => draft.edit({ body: text })}
    />
  );
}
