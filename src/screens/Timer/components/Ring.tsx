import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import { useCountdown } from '../../../hooks/useCountdown';
import { useColors } from '../../../hooks/useTheme';

const STROKE_WIDTH = 12;
/** The arc re-renders only when it has shortened by this many points. */
const ARC_STEP = 4;

function Arc({
  circumference,
  ...props
}: CircleProps & { circumference: number }): ReactElement {
  const length = useCountdown(
    useIsFocused(),
    (remainingSec, plannedSec) =>
      ARC_STEP *
      Math.ceil((circumference * remainingSec) / plannedSec / ARC_STEP),
  );
  return <Circle {...props} strokeDasharray={[length, circumference]} />;
}

export function Ring({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        <Arc
          {...circle}
          circumference={2 * Math.PI * radius}
          stroke={colors.accent}
          strokeLinecap="round"
          transform={`rotate(-90 ${center} ${center})`}
        />
      </Svg>
    </View>
  );
}
