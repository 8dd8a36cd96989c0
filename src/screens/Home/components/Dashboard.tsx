import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ComponentType, type ReactElement } from 'react';
import { Columns } from '../../../components/Columns';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScroll } from '../../../components/Screen/ScreenScroll';
import { useSetting } from '../../../hooks/useStore';
import type { DashboardCard } from '../../../types/settings';
import { ActiveProjectsCard } from './ActiveProjectsCard';
import { FocusTodayCard, WeeklyGoalCard } from './FocusCards';
import { QuickActions } from './QuickActions';
import { QuickNoteCard } from './QuickNoteCard';
import { TodayCard } from './TodayCard';

const CARDS: Record<DashboardCard['type'], ComponentType> = {
  todayTodos: TodayCard,
  activeProjects: ActiveProjectsCard,
  focusToday: FocusTodayCard,
  weeklyGoal: WeeklyGoalCard,
  quickNote: QuickNoteCard,
};

export const Dashboard = memo(function DashboardCards(): ReactElement {
  const hasGoal = useSetting('weeklyGoalMin') > 0;
  const shown = useSetting('dashboardCards').filter(
    card => card.visible && (hasGoal || card.type !== 'weeklyGoal'),
  );
  return (
    <ScreenScroll>
      <QuickActions />
      {shown.length === 0 && (
        <EmptyState
          glyph={SlidersHorizontal}
          title="Every card is hidden"
          message="Edit the dashboard to show some again."
        />
      )}
      <Columns>
        {shown.map(({ type }) => {
          const Shown = CARDS[type];
          return <Shown key={type} />;
        })}
      </Columns>
    </ScreenScroll>
  );
});
