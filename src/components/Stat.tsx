import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';

/** A large value with an icon and a line that says what it counts. */
export function Stat({
  glyph,
  value,
  label,
}: {
  glyph: Glyph;
  value: string;
  label: string;
}): ReactElement {
  return (
    <View accessible style={[layout.row, styles.stat]}>
      <IconTile glyph={glyph} />
      <View style={layout.shrink}>
        <Text variant="figure">{value}</Text>
        <Text variant="detail" tone="muted">
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, maxWidth: '100%', paddingVertical: 2 },
});
