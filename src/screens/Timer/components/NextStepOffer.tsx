import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/Form/TextField';
import { layout } from '../../../components/layout';
import { useInlineEdit } from '../../../hooks/useInlineEdit';
import { useTimerControls } from '../../../hooks/useTimer';
import { fields } from '../../../types/fields';

/** One optional line after a focus session, shown when the user comes back to the project. */
export function NextStepOffer({
  sessionId,
}: {
  sessionId: string;
}): ReactElement {
  const send = useTimerControls();
  const line = useInlineEdit('', fields.sessionNote, ({ sessions }, note) =>
    sessions.setNote(sessionId, note),
  );
  const close = (): void => send({ type: 'closeNoteOffer' });
  const save = async (): Promise<unknown> => (await line.commit()) && close();

  return (
    <Card>
      <TextField
        label="Where you left off"
        placeholder="What’s the next step?"
        multiline
        enterKeyHint="done"
        value={line.text}
        error={
          fields.sessionNote.safeParse(line.text).error?.issues[0]?.message ??
          line.error
        }
        onChangeText={line.setText}
        onReturn={save}
      />
      <View style={layout.wrap}>
        <Chip label="Save" onPress={save} />
        <Chip
          label="Not now"
          onPress={() => {
            line.reset();
            close();
          }}
        />
      </View>
    </Card>
  );
}
