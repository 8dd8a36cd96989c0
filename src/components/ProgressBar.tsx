import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useColors } from '../hooks/useTheme';

/** Decoration for a figure that is always written beside it. */
export function ProgressBar({
  percent,
  height = 6,
}: {
  percent: number;
  height?: number;
}): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height}>
        <Rect
          width="100%"
          height={height}
          rx={height / 2}
          fill={colors.track}
        />
        <Rect
          width={`${percent}%`}
          height={height}
          rx={height / 2}
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}
