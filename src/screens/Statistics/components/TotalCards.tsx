import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, CardHeading } from '../../../components/Card';
import type { Glyph } from '../../../components/Icon';
import { Stat } from '../../../components/Stat';
import { countOf, wholeMinutes } from '../../../domain/wording';
import type { FocusTotal, Streaks } from '../../../types/views';
import { styles } from '../StatisticsScreen.styles';

export function TotalCard({
  title,
  glyph,
  total,
}: {
  title: string;
  glyph: Glyph;
  total: FocusTotal;
}): ReactElement {
  return (
    <Card role="group" aria-label={title}>
      <CardHeading>{title}</CardHeading>
      <Stat
        glyph={glyph}
        value={`${wholeMinutes(total.focusSec)} min`}
        label={countOf(total.sessionCount, 'session')}
      />
    </Card>
  );
}

export function StreaksCard({ streaks }: { streaks: Streaks }): ReactElement {
  return (
    <Card role="group" aria-label="Streaks">
      <CardHeading>Streaks</CardHeading>
      <View style={styles.stats}>
        <Stat
          glyph={Flame}
          value={countOf(streaks.current, 'day')}
          label="Current"
        />
        <Stat
          glyph={Trophy}
          value={countOf(streaks.longest, 'day')}
          label="Longest"
        />
      </View>
    </Card>
  );
}
