import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/Form/Field';
import { Input, type InputRef } from '../../components/Form/Input';
import { layout } from '../../components/layout';
import { DraftNotices } from '../../components/Note/DraftNotices';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Pending';
import { Apron } from '../../components/Screen/Apron';
import { Screen, useGutters } from '../../components/Screen/Screen';
import { useScreenDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDelete } from '../../hooks/useDelete';
import { useDraftState, useNoteDraft } from '../../hooks/useNoteDraft';
import { NoteDraft } from '../../services/notes/NoteDraft';
import { fields } from '../../types/fields';
import type { ScreenProps } from '../../types/routes';
import { HideKeyboardButton } from './components/HideKeyboardButton';
import { NoteHome } from './components/NoteHome';
import { useStyles } from './NoteScreen.styles';

interface EditorProps {
  draft: NoteDraft;
  isNew?: boolean;
}

function Editor({ draft, isNew }: EditorProps): ReactElement {
  const state = useDraftState(draft);
  const styles = useStyles();
  const gutters = useGutters();
  const run = useAction();
  const body = useRef<InputRef>(null);
  const { address, text, stored, status } = state;
  const titleError = fields.noteTitle.safeParse(text.title).error?.issues[0]
    ?.message;
  useScreenDiscardGuard(
    titleError !== undefined &&
      'The title is too long to save. The note’s text is saved.',
  );

  const canType = isNew || status === 'ready' || status === 'failed';

  return (
    <View style={[styles.page, gutters]}>
      <DraftNotices state={state} draft={draft} />
      {stored?.conflictOf && (
        <Notice
          title="Conflict copy"
          message="This note was edited on two devices at once, so both versions were kept."
        >
          <Chip
            label="Keep as an ordinary note"
            onPress={() => run(({ notes }) => notes.keepCopy(address.id))}
          />
        </Notice>
      )}
      {canType ? (
        <Card flush style={styles.paper}>
          <Input
            label="Title"
            placeholder="Title"
            multiline
            scrollEnabled
            enterKeyHint="next"
            value={text.title}
            onChangeText={title => draft.edit({ title })}
            onReturn={() => body.current?.focus()}
            style={[styles.inset, styles.title]}
          />
          <FieldError message={titleError} style={styles.inset} />
          <Input
            ref={body}
            label="Note text"
            placeholder="Start writing"
            multiline
            scrollEnabled
            autoFocus={isNew}
            value={text.body}
            onChangeText={typed => draft.edit({ body: typed })}
            style={[styles.inset, styles.body]}
          />
          <View style={[layout.row, styles.inset, styles.footer]}>
            <NoteHome draft={draft} projectId={address.projectId} />
            {stored && status === 'ready' && (
              <Text variant="caption" tone="muted">
                {draft.isSaved ? 'Saved' : 'Saving…'}
              </Text>
            )}
            <HideKeyboardButton />
          </View>
        </Card>
      ) : (
        status === 'loading' && <Spinner />
      )}
    </View>
  );
}

export function NoteScreen({
  route: { params },
}: ScreenProps<'Note'>): ReactElement {
  const { goBack } = useAppNavigation();
  const remove = useDelete();
  const draft = useNoteDraft({
    id: params.id,
    projectId: params.projectId,
    todoId: null,
  });

  const deleteNote = async (): Promise<void> => {
    // Saved first, so that Undo brings back every character.
    const isSaved = await draft.flush();
    const { stored } = draft.state.get();
    if (isSaved && (!stored || (await remove('note', stored.id)))) {
      goBack();
    }
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen
        narrow
        eyebrow="Saves as you type"
        title="Note"
        onBack={goBack}
        actions={[{ label: 'Delete note', glyph: Trash, onPress: deleteNote }]}
      >
        <Apron />
        <Editor draft={draft} isNew={params.isNew} />
      </Screen>
    </KeyboardAvoidingView>
  );
}
