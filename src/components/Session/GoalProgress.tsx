import type { ReactElement } from 'react';
import { View } from 'react-native';
import { goalPercent } from '../../domain/statistics';
import { wholeMinutes } from '../../domain/wording';
import { useSetting } from '../../hooks/useStore';
import type { FocusTotal } from '../../types/views';
import { layout } from '../layout';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

export function GoalProgress({ week }: { week: FocusTotal }): ReactElement {
  const goalMin = useSetting('weeklyGoalMin');
  const percent = goalPercent(week.completedSec, goalMin);
  return (
    <>
      <View style={layout.row}>
        <Text
          variant="row"
          style={layout.fill}
        >{`${wholeMinutes(week.completedSec)} of ${goalMin} min`}</Text>
        <Text variant="label">{`${percent}%`}</Text>
      </View>
      <ProgressBar percent={percent} height={10} />
      <Text
        variant="detail"
        tone="muted"
      >{`${percent === 100 ? 'Goal reached. ' : ''}Only completed sessions count.`}</Text>
    </>
  );
}
