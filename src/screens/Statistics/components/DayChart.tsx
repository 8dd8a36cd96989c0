import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Card, CardHeading } from '../../../components/Card';
import { useColumnWidth } from '../../../components/Columns';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/tokens';
import { formatDay } from '../../../domain/days';
import { sumTotals } from '../../../domain/statistics';
import { countOf, formatMinutes, wholeMinutes } from '../../../domain/wording';
import { useColors } from '../../../hooks/useTheme';
import type { DayTotal } from '../../../types/views';
import { styles } from '../StatisticsScreen.styles';

/** Room for a three-digit value. */
const NARROWEST_BAR = 24;
const EMPTY_HEIGHT = 3;

/** When the days don't fit side by side, they wrap into rows on one scale, so that each keeps its label. */
export function DayChart({ days }: { days: DayTotal[] }): ReactElement {
  const colors = useColors();
  const room = useColumnWidth() - 2 * SPACE.lg;
  const mostInRow = Math.floor(
    room / (NARROWEST_BAR * useWindowDimensions().fontScale),
  );
  const rowCount = Math.ceil(days.length / mostInRow);
  const inRow = Math.ceil(days.length / rowCount);
  const slot = room / inRow;
  const width = Math.min(48, Math.floor(slot * 0.8));
  const tallest = rowCount === 1 ? 120 : 56;
  const most = Math.max(1, ...days.map(total => total.focusSec));
  const isWeek = days.length <= 7;
  const totalMin = wholeMinutes(sumTotals(days).focusSec);

  const bar = ({ day, focusSec }: DayTotal): ReactElement => {
    const minutes = wholeMinutes(focusSec);
    const height = Math.max(
      EMPTY_HEIGHT,
      Math.round((tallest * focusSec) / most),
    );
    return (
      <View
        key={day}
        accessible
        role="img"
        aria-label={`${formatDay(day, 'dddd D MMMM')}: ${countOf(minutes, 'minute')}`}
        style={[styles.bar, { width: slot }]}
      >
        <Text
          variant="label"
          tone={minutes > 0 ? 'text' : 'muted'}
          style={!isWeek && styles.denseText}
        >
          {minutes}
        </Text>
        <Svg width={width} height={height}>
          <Rect
            width={width}
            height={height}
            rx={Math.min(width / 4, height / 2)}
            fill={minutes > 0 ? colors.accent : colors.track}
          />
        </Svg>
        <Text
          variant="caption"
          tone="muted"
          style={!isWeek && styles.denseText}
        >
          {formatDay(day, isWeek ? 'ddd' : 'D')}
        </Text>
      </View>
    );
  };

  return (
    <Card role="group" aria-label="Focus minutes">
      <View>
        <CardHeading>Focus minutes</CardHeading>
        <Text
          variant="detail"
          tone="muted"
        >{`${formatMinutes(totalMin)} in ${days.length} days, about ${Math.round(totalMin / days.length)} min a day`}</Text>
      </View>
      {chunk(days, inRow).map((row, index) => (
        <View key={index} style={styles.bars}>
          {row.map(bar)}
        </View>
      ))}
    </Card>
  );
}
