import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Form/Field';
import { Input } from '../../components/Form/Input';
import { layout } from '../../components/layout';
import { ProjectChip } from '../../components/Project/ProjectChip';
import { AbsentScreen } from '../../components/Screen/AbsentScreen';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';
import { RowGroup } from '../../components/Settings/RowGroup';
import { ActionRow, InfoRow } from '../../components/Settings/Rows';
import { useOpenSheet } from '../../components/Sheet/SheetStack';
import { useScreenDiscardGuard } from '../../components/Sheet/useDiscardGuard';
import { Checkbox } from '../../components/Todo/Checkbox';
import { describeRepeat } from '../../domain/repeatWording';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDelete } from '../../hooks/useDelete';
import { useInlineEdit } from '../../hooks/useInlineEdit';
import { useProject } from '../../hooks/useProject';
import { useTick } from '../../hooks/useTick';
import { useFocusOn } from '../../hooks/useTimer';
import { useTodoQuery } from '../../redux/recordsApi';
import { fields } from '../../types/fields';
import type { Todo } from '../../types/records';
import type { ScreenProps } from '../../types/routes';
import { DueDateRow } from './components/DueDateRow';
import { RepeatSheet } from './components/RepeatSheet';
import { Steps } from './components/Steps';
import { TodoNote } from './components/TodoNote';
import { styles } from './TodoScreen.styles';

function TodoPage({ todo }: { todo: Todo }): ReactElement {
  const { id, projectId } = todo;
  const { goBack } = useAppNavigation();
  const run = useAction();
  const remove = useDelete();
  const focusOn = useFocusOn();
  const openSheet = useOpenSheet();
  const project = useProject(projectId);
  const title = useInlineEdit(
    todo.title,
    fields.todoTitle,
    ({ todos }, typed) => todos.rename(id, typed),
    id,
  );
  const [done, toggle] = useTick(todo.done, ({ todos }, next) =>
    todos.setDone(id, next),
  );
  useScreenDiscardGuard(
    title.isInvalid && 'The new title can’t be saved as it is.',
    title.reset,
  );

  const deleteTodo = async (): Promise<void> => {
    await title.commit();
    title.reset();
    if (await remove('todo', id)) {
      goBack();
    }
  };

  return (
    <Screen
      narrow
      eyebrow={project?.name ?? ''}
      title="Todo"
      onBack={goBack}
      actions={[
        ...(done || project?.status === 'archived'
          ? []
          : [
              {
                label: 'Start focus',
                glyph: Play,
                onPress: () => focusOn({ projectId, todoId: id }),
              },
            ]),
        {
          label: 'Save',
          glyph: Check,
          onPress: async () => (await title.commit()) && goBack(),
        },
      ]}
    >
      <ScreenScroll>
        <Card flush style={styles.rows}>
          <View style={layout.tightRow}>
            <Checkbox label={todo.title} checked={done} onToggle={toggle} />
            <Input
              label="Title"
              placeholder="Title"
              multiline
              enterKeyHint="done"
              value={title.text}
              onChangeText={title.setText}
              onBlur={title.commit}
              onReturn={title.commit}
              style={[styles.title, done && layout.struck]}
            />
          </View>
          <FieldError message={title.error} style={styles.error} />
        </Card>
        <RowGroup>
          <DueDateRow
            value={todo.dueDate}
            onChange={day => run(({ todos }) => todos.setDueDate(id, day))}
          />
          <ActionRow
            label="Repeat"
            glyph={Repeat}
            value={todo.repeat ? describeRepeat(todo.repeat) : 'Never'}
            onPress={() => openSheet(<RepeatSheet todo={todo} />)}
          />
          <InfoRow label="Project" glyph={Folder}>
            <ProjectChip
              title="Move to project"
              selectedId={projectId}
              onPick={to => run(({ todos }) => todos.move(id, to))}
            />
          </InfoRow>
        </RowGroup>
        <Steps todoId={id} />
        <TodoNote todo={todo} />
        <Button
          label="Delete todo"
          kind="plainDanger"
          glyph={Trash}
          onPress={deleteTodo}
        />
      </ScreenScroll>
    </Screen>
  );
}

export function TodoScreen({ route }: ScreenProps<'Todo'>): ReactElement {
  const query = useTodoQuery(route.params.id);
  return query.data ? (
    <TodoPage key={query.data.id} todo={query.data} />
  ) : (
    <AbsentScreen noun="todo" query={query} />
  );
}
