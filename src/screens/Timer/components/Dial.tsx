import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Digits } from '../../../components/Digits';
import { Text } from '../../../components/Text';
import { PHASE_NAMES } from '../../../constants/timer';
import { clockTime, spokenCountdown } from '../../../domain/wording';
import { useCountdown } from '../../../hooks/useCountdown';
import { useIsWide, usePaneWidth } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useStore';
import { useColors } from '../../../hooks/useTheme';
import type { TimeZone } from '../../../ports/Clock';
import type { TimerState } from '../../../types/timer';
import { styles } from '../TimerScreen.styles';

const STROKE = 12;
/** The ring is redrawn only when it has shortened by this many points. */
const RING_STEP = 2;
const MARGINS = 88;

function Ring({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const steps = Math.ceil((Math.PI * (size - STROKE)) / RING_STEP);
  const length = useCountdown(
    useIsFocused(),
    (leftSec, plannedSec) =>
      RING_STEP * Math.ceil((steps * leftSec) / plannedSec),
  );
  const middle = size / 2;
  const circle = {
    cx: middle,
    cy: middle,
    r: middle - STROKE / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        <Circle
          {...circle}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[length, size * 4]}
          transform={`rotate(-90 ${middle} ${middle})`}
        />
      </Svg>
    </View>
  );
}

function Countdown({ size }: { size: number }): ReactElement {
  const isShown = useIsFocused();
  const fontSize = Math.round(size * 0.22);
  const box = { width: size, height: Math.round(fontSize * 1.25) };
  // Out of the flow and of a fixed size, so that a tick lays out nothing else.
  return (
    <View style={box}>
      <Text
        role="timer"
        aria-label={useCountdown(isShown, spokenCountdown)}
        allowFontScaling={false}
        style={[styles.digits, box, { fontSize, lineHeight: box.height }]}
      >
        <Digits isShown={isShown} />
      </Text>
    </View>
  );
}

function describeStatus(timer: TimerState, zone: TimeZone): string {
  switch (timer.status) {
    case 'running':
      return `Ends at ${clockTime(timer.endsAt, zone.utcOffsetMin(timer.endsAt))}`;
    case 'paused':
      return 'Paused';
    case 'idle':
      return timer.finished === 'focus'
        ? 'Well done. Rest a little.'
        : 'Ready when you are';
  }
}

export function Dial({ timer }: { timer: TimerState }): ReactElement {
  const { clock } = useServices().ports;
  const size = Math.min(useIsWide() ? 380 : 256, usePaneWidth() - MARGINS);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Ring size={size} />
      <Text variant="row" tone="accent" maxFontSizeMultiplier={1.5}>
        {PHASE_NAMES[timer.phase]}
      </Text>
      <Countdown size={size} />
      <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.2}>
        {describeStatus(timer, clock)}
      </Text>
    </View>
  );
}
