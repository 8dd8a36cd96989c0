import type { ReactElement } from 'react';
import { AddCard } from '../../components/AddCard';
import { pagedList, underHeadings } from '../../components/Screen/pagedList';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/Screen/ScreenList';
import { NoSessions, SessionCard } from '../../components/Session/SessionCard';
import { SessionSheet } from '../../components/Session/SessionSheet';
import { useOpenSheet } from '../../components/Sheet/SheetStack';
import { ownerName } from '../../domain/statistics';
import { relativeDate } from '../../domain/wording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePaging } from '../../hooks/usePaging';
import { useProject } from '../../hooks/useProject';
import { useToday } from '../../hooks/useStore';
import { useSessionsQuery } from '../../redux/recordsApi';
import type { ScreenProps } from '../../types/routes';

export function SessionLogScreen({
  route,
}: ScreenProps<'SessionLog'>): ReactElement {
  const { projectId } = route.params;
  const { goBack } = useAppNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const paging = usePaging();
  const sessions = useSessionsQuery({ projectId, limit: paging.limit });
  const project = useProject(projectId);

  return (
    <Screen
      narrow
      eyebrow={projectId ? (project?.name ?? '') : 'All projects'}
      title="Session log"
      onBack={goBack}
    >
      <ScreenList
        top={
          <AddCard
            label="Add time"
            onPress={() => openSheet(<SessionSheet into={projectId} />)}
          />
        }
        {...pagedList(
          sessions,
          paging,
          underHeadings(
            session => relativeDate(session.day, today),
            session => (
              <SessionCard
                key={session.id}
                session={session}
                title={ownerName(session)}
              />
            ),
          ),
          <NoSessions />,
        )}
      />
    </Screen>
  );
}
