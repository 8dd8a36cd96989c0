import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens';
import { relativeDate } from '../../domain/wording';
import { useToday } from '../../hooks/useStore';
import type { ProjectDetail } from '../../types/views';
import { Card } from '../Card';
import { layout } from '../layout';
import { Text } from '../Text';

export function LeftOffCard({
  note,
  day,
}: NonNullable<ProjectDetail['leftOff']>): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Text variant="section" tone="muted" style={layout.fill}>
          Where you left off
        </Text>
        <Text variant="caption" tone="muted">
          {relativeDate(day, useToday())}
        </Text>
      </View>
      <Text>{note}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
