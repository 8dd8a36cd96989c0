import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, CardLink } from '../../../components/Card';
import { Pending } from '../../../components/Pending';
import { Text } from '../../../components/Text';
import { TodoRow } from '../../../components/Todo/TodoRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLingering } from '../../../hooks/useLingering';
import { useToday } from '../../../hooks/useStore';
import { DASHBOARD_READS } from '../../../redux/dashboard';
import { useAgendaQuery } from '../../../redux/recordsApi';
import type { Loadable } from '../../../types/loadable';
import type { Agenda } from '../../../types/views';
import { CARD_TITLES } from '../cardTitles';
import { styles } from '../HomeScreen.styles';

export const useTodayAgenda = (): Loadable<Agenda> =>
  useAgendaQuery({ today: useToday(), ...DASHBOARD_READS.agenda });

export function TodayCard(): ReactElement {
  const { navigate } = useAppNavigation();
  const agenda = useTodayAgenda();
  const { data } = agenda;
  const [shown, onTicked] = useLingering(data?.items);
  return (
    <Card>
      <CardLink
        title={CARD_TITLES.todayTodos}
        onPress={() => navigate('Today')}
      >
        {data?.items.length === 0 && (
          <Text tone="muted">
            Nothing is due. Give a todo a date and it shows up here.
          </Text>
        )}
      </CardLink>
      {!data && <Pending query={agenda} />}
      {data && data.items.length > 0 && (
        <View style={styles.todos}>
          {shown.map(todo => (
            <TodoRow key={todo.id} todo={todo} onTicked={onTicked} />
          ))}
          {data.hasMore && (
            <Button
              label="See them all"
              kind="plain"
              onPress={() => navigate('Today')}
            />
          )}
        </View>
      )}
    </Card>
  );
}
