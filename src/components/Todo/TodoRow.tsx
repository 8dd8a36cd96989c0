import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { SPACE, TOUCH_TARGET } from '../../constants/tokens';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTick } from '../../hooks/useTick';
import { useFocusOn } from '../../hooks/useTimer';
import type { TodoItem } from '../../types/views';
import { Card } from '../Card';
import { DragHandle } from '../DragHandle';
import { IconButton } from '../IconButton';
import { layout } from '../layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Checkbox } from './Checkbox';
import { TodoDetails, type ListedTodo } from './TodoDetails';

interface TodoRowProps {
  todo: ListedTodo;
  /** An archived project's todos have no focus button. */
  isArchived?: boolean;
  onTicked?(id: string, done: boolean): void;
  /** Gives an open todo a drag handle, which calls this when tapped. */
  onHandlePress?(todo: TodoItem): void;
}

export function TodoRow({
  todo,
  isArchived,
  onTicked,
  onHandlePress,
}: TodoRowProps): ReactElement {
  const { id, projectId, title } = todo;
  const { navigate } = useAppNavigation();
  const focusOn = useFocusOn();
  const [done, toggle] = useTick(todo.done, async ({ todos }, next) => {
    await todos.setDone(id, next);
    onTicked?.(id, next);
  });

  return (
    <View style={layout.tightRow}>
      <Checkbox label={title} checked={done} onToggle={toggle} />
      <Touchable onPress={() => navigate('Todo', { id })} style={styles.body}>
        <Text
          variant="row"
          tone={done ? 'muted' : 'text'}
          style={done && layout.struck}
        >
          {title}
        </Text>
        <TodoDetails todo={todo} done={done} />
      </Touchable>
      {!done && !isArchived && (
        <IconButton
          label={`Focus on ${title}`}
          glyph={Play}
          tone="accent"
          onPress={() => focusOn({ projectId, todoId: id })}
        />
      )}
      {!done && onHandlePress && (
        <DragHandle name={title} onPress={() => onHandlePress(todo)} />
      )}
    </View>
  );
}

/** Each read of a list makes new objects, so rows compare their todos by value. Callbacks must be stable. */
export const TodoCard = memo(
  function CardedTodo(props: TodoRowProps): ReactElement {
    return (
      <Card flush style={styles.card}>
        <TodoRow {...props} />
      </Card>
    );
  },
  (before, after) =>
    before.isArchived === after.isArchived &&
    shallowEqual(before.todo, after.todo),
);

const styles = StyleSheet.create({
  card: { padding: 6 },
  body: {
    flex: 1,
    minHeight: TOUCH_TARGET + SPACE.xs,
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    paddingLeft: 2,
  },
});
