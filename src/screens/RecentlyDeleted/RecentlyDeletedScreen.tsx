import { capitalize } from 'es-toolkit/string';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { layout } from '../../components/layout';
import { pagedList } from '../../components/Screen/pagedList';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/Screen/ScreenList';
import { Text } from '../../components/Text';
import { RETENTION_DAYS } from '../../constants/retention';
import { DAY_MS } from '../../domain/days';
import { countOf, joinDetails } from '../../domain/wording';
import { showToast } from '../../hooks/toast';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaging } from '../../hooks/usePaging';
import { useServices } from '../../hooks/useStore';
import { useDeletedQuery } from '../../redux/recordsApi';
import type { DeletedItem } from '../../types/views';

function DeletedCard({
  item: { kind, id, title, deletedAt },
}: {
  item: DeletedItem;
}): ReactElement {
  const run = useAction();
  const { clock } = useServices().ports;
  const daysLeft =
    RETENTION_DAYS -
    Math.max(0, Math.floor((clock.now() - deletedAt) / DAY_MS));
  const restore = (): Promise<boolean> =>
    run(async ({ trash }) => {
      const restoredKind = await trash.restore(kind, id);
      showToast(
        restoredKind === kind
          ? `${capitalize(kind)} restored`
          : 'Restored as a quick note, since its project or todo is gone',
      );
    }, 'Couldn’t restore that. Please try again.');

  return (
    <Card style={layout.row}>
      <View style={layout.lines}>
        <Text variant="row">{title}</Text>
        <Text variant="detail" tone="muted">
          {joinDetails(capitalize(kind), `${countOf(daysLeft, 'day')} left`)}
        </Text>
      </View>
      <Chip
        label="Restore"
        aria-label={`Restore ${title}`}
        glyph={Undo2}
        onPress={restore}
      />
    </Card>
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { goBack } = useAppNavigation();
  const paging = usePaging();
  const deleted = useDeletedQuery(paging.limit, {
    refetchOnMountOrArgChange: true,
  });

  return (
    <Screen
      narrow
      eyebrow={`Kept for ${RETENTION_DAYS} days`}
      title="Recently Deleted"
      onBack={goBack}
    >
      <ScreenList
        {...pagedList(
          deleted,
          paging,
          item => <DeletedCard key={item.id} item={item} />,
          <EmptyState
            glyph={Trash}
            title="Nothing here"
            message="Whatever you delete waits here, in case you want it back."
          />,
        )}
      />
    </Screen>
  );
}
