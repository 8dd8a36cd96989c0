import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/tokens';
import { Card } from './Card';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  glyph: Glyph;
  title: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  glyph,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile glyph={glyph} size={72} />
      <View style={styles.block}>
        <Text variant="heading" role="heading" aria-level={2} centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {message}
        </Text>
      </View>
      {children && <View style={styles.block}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACE.gutter,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.xxl,
  },
  block: { width: '100%', maxWidth: 360, gap: SPACE.sm },
});
