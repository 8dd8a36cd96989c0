import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { FieldError } from '../../components/Form/Field';
import { Input, type InputRef } from '../../components/Form/Input';
import { layout } from '../../components/layout';
import { DraftNotices } from '../../components/Note/DraftNotices';
import { NoteBodyInput } from '../../components/Note/NoteBodyInput';
import { Notice } from '../../components/Notice';
import { Spinner } from '../../components/Pending';
import { Apron } from '../../components/Screen/Apron';
import { Screen, useGutters } from '../../components/Screen/Screen';
import { useScreenDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDelete } from '../../hooks/useDelete';
import { useDraftSelector, useNoteDraft } from '../../hooks/useNoteDraft';
import { NoteDraft } from '../../services/notes/NoteDraft';
import { fields } from '../../types/fields';
import type { ScreenProps } from '../../types/routes';
import { HideKeyboardButton } from './components/HideKeyboardButton';
import { NoteHome } from './components/NoteHome';
import { SaveStatus } from './components/SaveStatus';
import { useStyles } from './NoteScreen.styles';

interface EditorProps {
  draft: NoteDraft;
  isNew?: boolean;
}

function Editor({ draft, isNew }: EditorProps): ReactElement {
  const address = useDraftSelector(draft, state => state.address);
  const title = useDraftSelector(draft, state => state.text.title);
  const stored = useDraftSelector(draft, state => state.stored);
  const status = useDraftSelector(draft, state => state.status);
  const styles = useStyles();
  const gutters = useGutters();
  const run = useAction();
  const body = useRef<InputRef>(null);
  const titleError =
    fields.noteTitle.safeParse(title).error?.issues[0]?.message;
  useScreenDiscardGuard(
    titleError !== undefined &&
      'The title is too long to save. The note’s text is saved.',
  );

  const canType = isNew || status === 'ready' || status === 'failed';

  return (
    <View style={[styles.page, gutters]}>
      <DraftNotices draft={draft} />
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
            value={title}
            onChangeText={text => draft.edit({ title: text })}
            onReturn={() => body.current?.focus()}
            style={[styles.inset, styles.title]}
          />
          <FieldError message={titleError} style={styles.inset} />
          <NoteBodyInput
            ref={body}
            draft={draft}
            placeholder="Start writing"
            scrollEnabled
            autoFocus={isNew}
            style={[styles.inset, styles.body]}
          />
          <View style={[layout.row, styles.inset, styles.footer]}>
            <NoteHome draft={draft} projectId={address.projectId} />
            {stored && status === 'ready' && <SaveStatus draft={draft} />}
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
