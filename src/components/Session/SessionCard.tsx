import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { endOffsetMin } from '../../domain/sessionEntries';
import {
  clockTime,
  formatMinutes,
  joinDetails,
  wholeMinutes,
} from '../../domain/wording';
import { useServices } from '../../hooks/useStore';
import type { SessionItem } from '../../types/views';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { layout } from '../layout';
import { useOpenSheet } from '../Sheet/SheetStack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { SessionSheet } from './SessionSheet';

export const SessionCard = memo(function PressableSession({
  session,
  title,
}: {
  session: SessionItem;
  title: string;
}): ReactElement {
  const openSheet = useOpenSheet();
  const { clock } = useServices().ports;
  const { source, startedAt, endedAt, utcOffsetMin } = session;
  const when =
    source === 'import'
      ? 'Imported'
      : `${clockTime(startedAt, utcOffsetMin)} – ${clockTime(endedAt, endOffsetMin(session, clock))}`;

  return (
    <Touchable onPress={() => openSheet(<SessionSheet session={session} />)}>
      <Card style={layout.row}>
        <View style={layout.lines}>
          <Text variant="row">{title}</Text>
          <Text variant="detail" tone="muted">
            {joinDetails(
              when,
              session.todoTitle,
              !session.completed && 'Stopped early',
              source === 'manual' && 'Added later',
            )}
          </Text>
          {session.note !== '' && <Text variant="detail">{session.note}</Text>}
          {session.overlaps && (
            <View style={layout.wrap}>
              <Icon glyph={TriangleAlert} tone="warning" size={14} />
              <Text variant="label" tone="warning" style={layout.shrink}>
                Overlaps another session
              </Text>
            </View>
          )}
        </View>
        <Text variant="row">
          {formatMinutes(wholeMinutes(session.actualSec))}
        </Text>
      </Card>
    </Touchable>
  );
});

export function NoSessions(): ReactElement {
  return (
    <EmptyState
      glyph={Timer}
      title="No sessions yet"
      message="Start the timer, or add time that you have already spent."
    />
  );
}
