import { skipToken } from '@reduxjs/toolkit/query/react';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { ProjectPickerSheet } from '../../../components/Project/ProjectPickerSheet';
import { ProjectTile } from '../../../components/Project/ProjectTile';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { Text } from '../../../components/Text';
import { Checkbox } from '../../../components/Todo/Checkbox';
import { Touchable } from '../../../components/Touchable';
import { useTick } from '../../../hooks/useTick';
import { useTimerControls } from '../../../hooks/useTimer';
import { useTodoQuery } from '../../../redux/recordsApi';
import type { Todo } from '../../../types/records';
import type { ProjectDetail } from '../../../types/views';
import { styles } from '../TimerScreen.styles';
import { TodoPickerSheet } from './TodoPickerSheet';

function TodoCheckbox({ todo }: { todo: Todo }): ReactElement {
  const [done, toggle] = useTick(todo.done, ({ todos }, next) =>
    todos.setDone(todo.id, next),
  );
  return <Checkbox label={todo.title} checked={done} onToggle={toggle} />;
}

interface TargetCardProps {
  project: ProjectDetail | null | undefined;
  todoId: string | null;
}

/** The project and todo that the minutes count toward. */
export function TargetCard({ project, todoId }: TargetCardProps): ReactElement {
  const openSheet = useOpenSheet();
  const send = useTimerControls();
  const todo = useTodoQuery(todoId ?? skipToken).currentData;
  const name = project === undefined ? '…' : (project?.name ?? 'No project');
  const choose = (
    projectId: string | null,
    chosenTodoId: string | null = null,
  ): void =>
    send({ type: 'choose', target: { projectId, todoId: chosenTodoId } });

  return (
    <Card flush>
      <Touchable
        aria-label={project ? `Choose project, now ${name}` : 'Choose project'}
        onPress={() =>
          openSheet(
            <ProjectPickerSheet
              selectedId={project?.id ?? null}
              onPick={id => choose(id)}
              none={{ label: 'No project', onPick: () => choose(null) }}
            />,
          )
        }
        style={[layout.row, styles.project]}
      >
        <ProjectTile project={project} size={40} />
        <View style={layout.lines}>
          <Text variant="row">{name}</Text>
          {project === null && (
            <Text variant="detail" tone="muted">
              Choose where the minutes go
            </Text>
          )}
        </View>
        <Icon glyph={ChevronsUpDown} />
      </Touchable>
      {project && (todo || project.openCount > 0) && (
        <View style={[layout.tightRow, styles.todo]}>
          {todo ? (
            <TodoCheckbox key={todo.id} todo={todo} />
          ) : (
            <View style={layout.target}>
              <Icon glyph={ListChecks} />
            </View>
          )}
          <Touchable
            aria-label={todo ? `Choose a todo, now ${todo.title}` : undefined}
            onPress={() =>
              openSheet(
                <TodoPickerSheet
                  projectId={project.id}
                  selectedId={todoId}
                  onPick={id => choose(project.id, id)}
                />,
              )
            }
            style={[layout.row, styles.todoName]}
          >
            <Text
              tone={todo && !todo.done ? 'text' : 'muted'}
              style={[layout.fill, todo?.done && layout.struck]}
            >
              {todo?.title ?? 'Choose a todo'}
            </Text>
            <Icon glyph={ChevronsUpDown} />
          </Touchable>
        </View>
      )}
    </Card>
  );
}
