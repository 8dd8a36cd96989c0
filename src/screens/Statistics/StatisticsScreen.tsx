import Calendar from 'lucide-react-native/icons/calendar';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { Card, CardHeading } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen/Screen';
import { ScreenScroll } from '../../components/Screen/ScreenScroll';
import { Segments } from '../../components/Segments';
import { GoalProgress } from '../../components/Session/GoalProgress';
import { RowGroup } from '../../components/Settings/RowGroup';
import { ActionRow } from '../../components/Settings/Rows';
import { useOpenSheet } from '../../components/Sheet/SheetStack';
import { TimesheetSheet } from '../../components/Transfer/TimesheetSheet';
import { formatDay, startOfWeek } from '../../domain/days';
import { wholeMinutes } from '../../domain/wording';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFocusSummary } from '../../hooks/useFocusSummary';
import { useIsPremium, useSetting, useToday } from '../../hooks/useStore';
import {
  useFocusBreakdownQuery,
  useStreaksQuery,
} from '../../redux/recordsApi';
import { DayChart } from './components/DayChart';
import { PremiumOffer } from './components/PremiumOffer';
import { ProjectChart } from './components/ProjectChart';
import { StreaksCard, TotalCard } from './components/TotalCards';

const RANGES = [7, 30].map(value => ({ value, label: `${value} days` }));

export function StatisticsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const openSheet = useOpenSheet();
  const today = useToday();
  const isPremium = useIsPremium();
  const weekStart = useSetting('weekStart');
  const hasGoal = useSetting('weeklyGoalMin') > 0;
  const [dayCount, setDayCount] = useState(7);
  const summary = useFocusSummary();
  const breakdown = useFocusBreakdownQuery(
    { today, dayCount },
    { skip: !isPremium },
  );
  const streaks = useStreaksQuery(today, { skip: !isPremium });
  const totals = summary.data;
  const waitingFor = [summary, ...(isPremium ? [breakdown, streaks] : [])].find(
    query => !query.data,
  );

  return (
    <Screen
      eyebrow={`Week of ${formatDay(startOfWeek(today, weekStart), 'D MMMM')}`}
      title="Statistics"
      actions={[
        {
          label: 'Export timesheet',
          glyph: Share,
          onPress: () => openSheet(<TimesheetSheet />),
        },
      ]}
      figures={[
        {
          label: 'Min today',
          value: totals && wholeMinutes(totals.today.focusSec),
        },
        {
          label: 'Min this week',
          value: totals && wholeMinutes(totals.week.focusSec),
        },
        isPremium
          ? { label: 'Day streak', value: streaks.data?.current }
          : { label: 'Sessions', value: totals?.week.sessionCount },
      ]}
    >
      <ScreenScroll>
        {isPremium && (
          <Segments
            label="Range"
            options={RANGES}
            value={dayCount}
            onChange={setDayCount}
          />
        )}
        {waitingFor && <Pending query={waitingFor} />}
        {!waitingFor && totals && (
          <Columns>
            {isPremium && breakdown.data && (
              <DayChart days={breakdown.data.days} />
            )}
            {isPremium && breakdown.data && (
              <ProjectChart projects={breakdown.data.projects} />
            )}
            <TotalCard title="Today" glyph={Timer} total={totals.today} />
            <TotalCard title="This week" glyph={Calendar} total={totals.week} />
            {hasGoal && (
              <Card>
                <CardHeading>Weekly goal</CardHeading>
                <GoalProgress week={totals.week} />
              </Card>
            )}
            {isPremium && streaks.data ? (
              <StreaksCard streaks={streaks.data} />
            ) : (
              <PremiumOffer />
            )}
          </Columns>
        )}
        {!waitingFor && (
          <RowGroup>
            <ActionRow
              label="Session log"
              detail="Add, correct or delete time"
              glyph={History}
              onPress={() => navigate('SessionLog', { projectId: null })}
            />
          </RowGroup>
        )}
      </ScreenScroll>
    </Screen>
  );
}
