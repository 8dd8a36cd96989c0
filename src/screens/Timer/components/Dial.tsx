import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Digits } from '../../../components/Digits';
import { Text } from '../../../components/Text';
import { PHASE_NAMES } from '../../../constants/timer';
import { clockTime, spokenCountdown } from '../../../domain/wording';
import { useCountdown } from '../../../hooks/useCountdown';
import { useIsWide, usePaneWidth } from '../../../hooks/useLayout';
import { useServices } from '../../../hooks/useStore';
import type { TimeZone } from '../../../ports/Clock';
import type { TimerState } from '../../../types/timer';
import { styles } from '../TimerScreen.styles';
import { Ring } from './Ring';

const MARGINS = 88;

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
