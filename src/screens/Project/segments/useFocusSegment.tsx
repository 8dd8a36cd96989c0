import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { layout } from '../../../components/layout';
import { Pending } from '../../../components/Pending';
import type { ScreenListProps } from '../../../components/Screen/ScreenList';
import { SectionHeading } from '../../../components/SectionHeading';
import {
  NoSessions,
  SessionCard,
} from '../../../components/Session/SessionCard';
import { SessionSheet } from '../../../components/Session/SessionSheet';
import { useOpenSheet } from '../../../components/Sheet/SheetStack';
import { Stat } from '../../../components/Stat';
import { relativeDate, wholeMinutes } from '../../../domain/wording';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useStore';
import { useSessionsQuery } from '../../../redux/recordsApi';

const LAST_SESSIONS = 10;

export function useFocusSegment(
  projectId: string,
  isShown: boolean,
  focusSec: number,
): ScreenListProps {
  const { navigate } = useAppNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const query = useSessionsQuery(
    { projectId, limit: LAST_SESSIONS },
    { skip: !isShown },
  );
  const sessions = query.data?.items ?? [];

  return {
    top: (
      <>
        <Card>
          <Stat
            glyph={Timer}
            value={`${wholeMinutes(focusSec)} min`}
            label="Total focus"
          />
          <View style={layout.wrap}>
            <Chip
              label="Add time"
              glyph={Plus}
              onPress={() => openSheet(<SessionSheet into={projectId} />)}
            />
            <Chip
              label="Session log"
              glyph={History}
              onPress={() => navigate('SessionLog', { projectId })}
            />
          </View>
        </Card>
        {sessions.length > 0 && <SectionHeading>Last sessions</SectionHeading>}
      </>
    ),
    rows: sessions.map(session => (
      <SessionCard
        key={session.id}
        session={session}
        title={relativeDate(session.day, today)}
      />
    )),
    placeholder: query.data ? <NoSessions /> : <Pending query={query} />,
  };
}
