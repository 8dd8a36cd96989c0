import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { PHASE_NAMES } from '../../../constants/timer';
import {
  clockTime,
  countdownText,
  spokenCountdown,
} from '../../../domain/wording';
import { useIsWide, usePaneWidth } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useStore';
import { useColors } from '../../../hooks/useTheme';
import { useCountdown } from '../../../hooks/useTimer';
import type { TimeZone } from '../../../ports/Clock';
import type { TimerState } from '../../../types/timer';
import { styles } from '../TimerScreen.styles';

const STROKE = 12;
const MARGINS = 88;

/** `length` is in whole points, so that the ring is redrawn only when it visibly changes. */
const Ring = memo(function Arc({
  size,
  length,
}: {
  size: number;
  length: number;
}): ReactElement {
  const colors = useColors();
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
});

/** The only part of the screen that a tick redraws. */
function Countdown({ size }: { size: number }): ReactElement {
  const { leftSec, plannedSec } = useCountdown(useIsFocused());
  const fontSize = Math.round(size * 0.22);
  return (
    <>
      <Ring
        size={size}
        length={Math.ceil((Math.PI * (size - STROKE) * leftSec) / plannedSec)}
      />
      <Text
        role="timer"
        aria-label={spokenCountdown(leftSec)}
        allowFontScaling={false}
        style={[styles.digits, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {countdownText(leftSec)}
      </Text>
    </>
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
