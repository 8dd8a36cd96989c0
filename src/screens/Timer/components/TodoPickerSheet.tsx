import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { layout } from '../../../components/layout';
import { Pending } from '../../../components/Pending';
import { Sheet } from '../../../components/Sheet/Sheet';
import { useCurrentSheet } from '../../../components/Sheet/SheetStack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePaging } from '../../../hooks/usePaging';
import { useTodosQuery } from '../../../redux/recordsApi';
import { styles } from '../TimerScreen.styles';

interface TodoPickerProps {
  projectId: string;
  selectedId: string | null;
  onPick(id: string | null): void;
}

export function TodoPickerSheet({
  projectId,
  selectedId,
  onPick,
}: TodoPickerProps): ReactElement {
  const { close } = useCurrentSheet();
  const { limit, extend } = usePaging();
  const query = useTodosQuery({ projectId, limit });
  const open = query.data?.items.filter(todo => !todo.done) ?? [];

  return (
    <Sheet title="Choose a todo">
      <View>
        {[{ id: null, title: 'The whole project' }, ...open].map(
          ({ id, title }) => (
            <Touchable
              key={id}
              aria-label={id === selectedId ? `${title}, selected` : title}
              onPress={() => {
                close();
                onPick(id);
              }}
              style={[layout.row, styles.choice]}
            >
              <Text variant="row" style={layout.fill}>
                {title}
              </Text>
              {id === selectedId && <Icon glyph={Check} tone="accent" />}
            </Touchable>
          ),
        )}
        {!query.data && <Pending query={query} />}
        {query.data?.hasMore && open.length === query.data.items.length && (
          <Button
            label="Show more"
            kind="plain"
            onPress={() => extend(query.data)}
          />
        )}
      </View>
    </Sheet>
  );
}
