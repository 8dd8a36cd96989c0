import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/Form/TextField';
import { layout } from '../../../components/layout';
import { useInlineEdit } from '../../../hooks/useInlineEdit';
import { fields } from '../../../types/fields';

/** One optional line after a focus session, shown when the user comes back to the project. */
export function NextStepOffer({
  sessionId,
  onValidityChange,
  onClose,
}: {
  sessionId: string;
  onValidityChange(isValid: boolean): void;
  onClose(): void;
}): ReactElement {
  const line = useInlineEdit('', fields.sessionNote, ({ sessions }, note) =>
    sessions.setNote(sessionId, note),
  );
  const save = async (): Promise<unknown> => (await line.commit()) && onClose();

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
        onChangeText={text => {
          line.setText(text);
          onValidityChange(fields.sessionNote.safeParse(text).success);
        }}
        onReturn={save}
      />
      <View style={layout.wrap}>
        <Chip label="Save" onPress={save} />
        <Chip
          label="Not now"
          onPress={() => {
            line.reset();
            onClose();
          }}
        />
      </View>
    </Card>
  );
}
