import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { shortDate } from '../../domain/wording';
import { useToday } from '../../hooks/useStore';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { FieldError } from '../Form/Field';
import { Input, type InputRef } from '../Form/Input';
import { useFocusRing } from '../Form/useFocusRing';
import { Icon } from '../Icon';
import { layout } from '../layout';
import type { TodoEntry } from './useTodoEntry';

export function TodoEntryField({
  entry,
  inSheet,
}: {
  entry: TodoEntry;
  inSheet?: boolean;
}): ReactElement {
  const today = useToday();
  const [focusRing, setFocused] = useFocusRing();
  const input = useRef<InputRef>(null);
  const date = entry.dueDate && shortDate(entry.dueDate, today);

  const thenKeepTyping = (action: () => void) => () => {
    action();
    input.current?.focus();
  };

  return (
    <Card flush inset={inSheet} style={[styles.card, inSheet && focusRing]}>
      <View style={layout.row}>
        <Icon glyph={Plus} tone="accent" size={24} />
        {/* It has several lines so that a pasted list keeps its line breaks. */}
        <Input
          ref={input}
          label="Add a todo"
          placeholder="Add a todo"
          multiline
          scrollEnabled
          autoFocus={inSheet}
          enterKeyHint="done"
          value={entry.text}
          onChangeText={entry.setText}
          onFocus={() => {
            setFocused(true);
            entry.prepare();
          }}
          onBlur={() => setFocused(false)}
          onReturn={entry.submit}
          style={styles.input}
        />
        {date && (
          <Chip
            label={date}
            aria-label={`Remove due date, ${date}`}
            glyph={Calendar}
            trailingGlyph={X}
            onPress={thenKeepTyping(entry.dismissDate)}
          />
        )}
      </View>
      {entry.lineCount > 1 && (
        <View style={layout.wrap}>
          <Chip
            label={`Add ${entry.lineCount} todos`}
            onPress={thenKeepTyping(entry.submit)}
          />
          <Chip
            label="Add as one"
            onPress={thenKeepTyping(entry.submitAsOne)}
          />
        </View>
      )}
      <FieldError message={entry.error} style={styles.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.md,
    paddingVertical: SPACE.xs,
  },
  input: { flex: 1, maxHeight: 200 },
  error: { paddingBottom: SPACE.sm },
});
