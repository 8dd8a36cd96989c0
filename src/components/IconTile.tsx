import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../hooks/useTheme';
import { Icon, type Glyph } from './Icon';

interface IconTileProps {
  glyph: Glyph;
  /** A solid fill with a white icon. Without it the tile is tinted. */
  color?: string;
  size?: number;
}

export function IconTile({
  glyph,
  color,
  size = 44,
}: IconTileProps): ReactElement {
  const { tint } = useColors();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor: color ?? tint,
        },
      ]}
    >
      <Icon glyph={glyph} tone={color ? 'onFill' : 'onTint'} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
