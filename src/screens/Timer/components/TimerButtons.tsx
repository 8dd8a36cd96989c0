import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { layout } from '../../../components/layout';
import { EXTENSION_MIN } from '../../../constants/timer';
import { usePaneWidth } from '../../../hooks/useLayout';
import { useTimerControls } from '../../../hooks/useTimer';
import type { TimerState } from '../../../types/timer';
import { styles } from '../TimerScreen.styles';

const MAIN_ACTIONS = {
  idle: { type: 'start', label: 'Start', glyph: Play },
  running: { type: 'pause', label: 'Pause', glyph: Pause },
  paused: { type: 'resume', label: 'Resume', glyph: Play },
} as const;

const SMALL_PHONE = 370;

export function TimerButtons({
  timer: { status, phase },
}: {
  timer: TimerState;
}): ReactElement {
  const send = useTimerControls();
  const padding = usePaneWidth() > SMALL_PHONE && styles.roomy;
  const { type, ...main } = MAIN_ACTIONS[status];
  return (
    <>
      <View style={styles.controls}>
        <Button
          label="Stop"
          kind="outline"
          disabled={status === 'idle' && phase === 'focus'}
          onPress={() => send({ type: 'stop' })}
          style={[styles.sideButton, padding]}
        />
        <Button
          {...main}
          onPress={() => send({ type })}
          style={[styles.mainButton, padding]}
        />
        <Button
          label="Skip"
          kind="outline"
          onPress={() => send({ type: 'skip' })}
          style={[styles.sideButton, padding]}
        />
      </View>
      {status !== 'idle' && (
        <View style={[layout.wrap, styles.extras]}>
          <Chip
            label={`Add ${EXTENSION_MIN} minutes`}
            glyph={Plus}
            onPress={() => send({ type: 'extend' })}
          />
        </View>
      )}
    </>
  );
}
