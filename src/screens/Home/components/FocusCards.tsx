import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Card, CardLink } from '../../../components/Card';
import { Pending } from '../../../components/Pending';
import { GoalProgress } from '../../../components/Session/GoalProgress';
import { Stat } from '../../../components/Stat';
import { countOf, formatMinutes, wholeMinutes } from '../../../domain/wording';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useFocusSummary } from '../../../hooks/useFocusSummary';
import { CARD_TITLES } from '../cardTitles';

export function FocusTodayCard(): ReactElement {
  const { openTab } = useAppNavigation();
  const summary = useFocusSummary();
  const today = summary.data?.today;
  return (
    <Card>
      <CardLink title={CARD_TITLES.focusToday} onPress={() => openTab('Timer')}>
        {today && (
          <Stat
            glyph={Timer}
            value={formatMinutes(wholeMinutes(today.focusSec))}
            label={
              today.sessionCount > 0
                ? countOf(today.sessionCount, 'session')
                : 'Start the first session'
            }
          />
        )}
      </CardLink>
      {!today && <Pending query={summary} />}
    </Card>
  );
}

export function WeeklyGoalCard(): ReactElement {
  const { openTab } = useAppNavigation();
  const summary = useFocusSummary();
  return (
    <Card>
      <CardLink
        title={CARD_TITLES.weeklyGoal}
        onPress={() => openTab('Statistics')}
      >
        {summary.data && <GoalProgress week={summary.data.week} />}
      </CardLink>
      {!summary.data && <Pending query={summary} />}
    </Card>
  );
}
