import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/tokens';
import { useIsWide, usePaneWidth } from '../hooks/useLayout';

export function useColumnWidth(): number {
  const width = usePaneWidth() - 2 * SPACE.gutter;
  return useIsWide() ? (width - SPACE.md) / 2 : width;
}

/** Cards in one column, or dealt into two on a wide window. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const count = useIsWide() ? 2 : 1;
  const cards = Children.toArray(children);
  return (
    <View style={styles.columns}>
      {Array.from({ length: count }, (_, column) => (
        <View key={column} style={styles.column}>
          {cards.filter((_card, index) => index % count === column)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1, gap: SPACE.md },
});
