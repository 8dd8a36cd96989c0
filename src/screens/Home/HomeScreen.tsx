import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactElement } from 'react';
import { Pending } from '../../components/Pending';
import { Screen, type Figure } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';
import { formatDay } from '../../domain/days';
import { goalPercent } from '../../domain/statistics';
import { wholeMinutes } from '../../domain/wording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusSummary } from '../../hooks/useFocusSummary';
import { useAppSelector, useSetting } from '../../hooks/useStore';
import { DASHBOARD_READS } from '../../redux/dashboard';
import { useNotesQuery, useProjectCountsQuery } from '../../redux/recordsApi';
import { Dashboard } from './components/Dashboard';
import { DashboardEditor } from './components/DashboardEditor';
import { useTodayAgenda } from './components/TodayCard';
import { Welcome } from './components/Welcome';

function greeting(hour: number): string {
  if (hour >= 4 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}

function useFigures(): Figure[] {
  const agenda = useTodayAgenda().data;
  const focus = useFocusSummary().data;
  const goalMin = useSetting('weeklyGoalMin');
  return [
    { label: 'Due today', value: agenda?.dueCount },
    { label: 'Focus min', value: focus && wholeMinutes(focus.today.focusSec) },
    goalMin > 0
      ? {
          label: 'Weekly goal',
          value: focus && `${goalPercent(focus.week.completedSec, goalMin)}%`,
        }
      : { label: 'Sessions', value: focus?.today.sessionCount },
  ];
}

export function HomeScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const { today, hour } = useAppSelector(state => state.calendar);
  const [isEditing, setEditing] = useState(false);
  const counts = useProjectCountsQuery();
  const quickNotes = useNotesQuery(DASHBOARD_READS.quickNote);
  const figures = useFigures();

  if (isEditing) {
    return <DashboardEditor onDone={() => setEditing(false)} />;
  }

  const heading = {
    eyebrow: formatDay(today, 'dddd D MMMM'),
    title: greeting(hour),
  };
  if (
    !counts.data?.active &&
    !counts.data?.archived &&
    !quickNotes.data?.items.length
  ) {
    return (
      <Screen narrow {...heading}>
        <ScreenScroll>
          {counts.data && quickNotes.data ? (
            <Welcome />
          ) : (
            <Pending query={counts.data ? quickNotes : counts} />
          )}
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <Screen
      {...heading}
      figures={figures}
      actions={[
        { label: 'Search', glyph: Search, onPress: () => navigate('Search') },
        {
          label: 'Edit dashboard',
          glyph: SlidersHorizontal,
          onPress: () => setEditing(true),
        },
      ]}
    >
      <Dashboard />
    </Screen>
  );
}
