import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { pagedList, underHeadings } from '../../components/Screen/pagedList';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/Screen/ScreenList';
import { Stat } from '../../components/Stat';
import { TodoCard } from '../../components/Todo/TodoRow';
import { formatDay } from '../../domain/days';
import { countOf } from '../../domain/wording';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { isListedAsDone, useLingering } from '../../hooks/useLingering';
import { usePaging } from '../../hooks/usePaging';
import { useToday } from '../../hooks/useStore';
import { useAgendaQuery } from '../../redux/recordsApi';
import type { DatedTodo } from '../../types/views';

export function TodayScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  const run = useAction();
  const today = useToday();
  const paging = usePaging();
  const agenda = useAgendaQuery({
    today,
    withUpcoming: true,
    limit: paging.limit,
  });
  const [items, onTicked] = useLingering(agenda.data?.items);
  const { dueCount = 0, overdueCount = 0 } = agenda.data ?? {};

  const groupOf = (todo: DatedTodo): string => {
    const { dueDate } = todo;
    if (isListedAsDone(todo) || dueDate === null || dueDate === today) {
      return 'Due today';
    }
    return dueDate < today ? 'Overdue' : 'Upcoming';
  };
  const moveOverdue = (): Promise<boolean> =>
    run(async ({ todos }) => {
      const before = await todos.moveOverdueToToday();
      showToast(`${countOf(before.size, 'todo')} moved to today`, {
        label: 'Undo',
        onPress: () => run(() => todos.restoreDueDates(before)),
      });
    });

  return (
    <Screen
      narrow
      eyebrow={formatDay(today, 'dddd D MMMM')}
      title="Today"
      onBack={goBack}
    >
      <ScreenList
        top={
          items.length > 0 && (
            <Card>
              <Stat
                glyph={CalendarCheck}
                value={dueCount > 0 ? `${dueCount} to do` : 'All clear'}
                label={
                  overdueCount > 0
                    ? `${overdueCount} from earlier days`
                    : 'Nothing is late'
                }
              />
              {overdueCount > 0 && (
                <Button
                  label="Move overdue to today"
                  kind="tinted"
                  onPress={moveOverdue}
                />
              )}
            </Card>
          )
        }
        {...pagedList(
          { ...agenda, data: agenda.data && { ...agenda.data, items } },
          paging,
          underHeadings(groupOf, todo => (
            <TodoCard key={todo.id} todo={todo} onTicked={onTicked} />
          )),
          <EmptyState
            glyph={CalendarCheck}
            title="Nothing is due"
            message="End a new todo with a day, such as “friday”, and it shows up here."
          />,
        )}
      />
    </Screen>
  );
}
